import Motorbike from "lucide-react-native/icons/motorbike";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { UserSummary } from "../../../api/generated";
import { Avatar } from "../../../components/Avatar";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { countCharacters } from "../../../core/text";

/** A longer nickname would not fit at the full size on a 360-point screen. */
const MAX_FULL_SIZE_LENGTH = 14;

interface RiderIdentityProps {
  rider: UserSummary;
  /** The line below the bike model. */
  children: ReactNode;
}

export function RiderIdentity({ rider, children }: RiderIdentityProps): ReactNode {
  const isLong = countCharacters(rider.nickname) > MAX_FULL_SIZE_LENGTH;
  return (
    <View className="flex-row items-center gap-4 pb-1">
      <Avatar rider={rider} size={84} />
      <View className="flex-1 gap-1">
        <Text
          role="heading"
          variant={isLong ? "subheading" : "heading"}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {rider.nickname}
        </Text>
        {rider.bikeModel !== null && (
          <View className="flex-row items-center gap-1.5">
            <Icon icon={Motorbike} color="muted" size={18} />
            <Text weight="medium" numberOfLines={2} className="flex-1">
              {rider.bikeModel}
            </Text>
          </View>
        )}
        {children}
      </View>
    </View>
  );
}
