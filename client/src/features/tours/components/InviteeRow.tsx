import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { TourMemberResponse, UserSummary } from "../../../api/generated";
import { Avatar } from "../../../components/Avatar";
import { Badge } from "../../../components/Badge";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { Touchable } from "../../../components/Touchable";
import { BADGE_BY_MEMBER_STATUS } from "../core/badges";
import { MemberActions } from "./MemberActions";

function Checkbox({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <View
      className={`h-7 w-7 items-center justify-center rounded-lg border-2 ${isChecked ? "border-accent bg-accent" : "border-muted"}`}
    >
      {isChecked && <Icon icon={Check} color="on-accent" size={18} strokeWidth={3} />}
    </View>
  );
}

interface InviteeRowProps {
  tourId: string;
  friend: UserSummary;
  member: TourMemberResponse | undefined;
  isSelected: boolean;
  onToggle: () => void;
}

export function InviteeRow({
  tourId,
  friend,
  member,
  isSelected,
  onToggle,
}: InviteeRowProps): ReactNode {
  const rowProps = {
    leading: <Avatar rider={friend} size={44} />,
    title: friend.nickname,
    subtitle: friend.bikeModel,
  };
  if (member?.status === "requested") {
    return (
      <ListRow
        {...rowProps}
        subtitle="Asked to join"
        trailing={<MemberActions key={friend.id} tourId={tourId} member={member} />}
      />
    );
  }
  const badge = member && BADGE_BY_MEMBER_STATUS[member.status];
  if (badge) return <ListRow {...rowProps} trailing={<Badge {...badge} />} />;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={friend.nickname}
      onPress={onToggle}
    >
      <ListRow {...rowProps} trailing={<Checkbox isChecked={isSelected} />} />
    </Touchable>
  );
}
