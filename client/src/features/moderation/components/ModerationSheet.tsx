import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import { type ReactNode, useState } from "react";

import type { UserSummary } from "../../../api/generated";
import { ListRow } from "../../../components/ListRow";
import { Sheet } from "../../../components/overlays/Sheet";
import { BlockSheet } from "./BlockSheet";
import { ReportFormSheet } from "./ReportFormSheet";

interface ModerationSheetProps {
  rider: UserSummary;
  /** Makes the report about this post by `rider`. */
  postId?: string;
  onClose: () => void;
  onBlocked?: () => void;
  /** Rows above Report and Block. */
  children?: ReactNode;
}

/** Offers to report another rider or their post, or to block them. */
export function ModerationSheet({
  rider,
  postId,
  onClose,
  onBlocked,
  children,
}: ModerationSheetProps): ReactNode {
  const [step, setStep] = useState<"menu" | "report" | "block">("menu");
  const targetType = postId === undefined ? "rider" : "post";

  if (step === "report") {
    return (
      <ReportFormSheet targetType={targetType} targetId={postId ?? rider.id} onClose={onClose} />
    );
  }
  if (step === "block") return <BlockSheet rider={rider} onClose={onClose} onBlocked={onBlocked} />;
  return (
    <Sheet
      title={targetType === "post" ? `${rider.nickname}’s post` : rider.nickname}
      onClose={onClose}
    >
      {children}
      <ListRow
        icon={Flag}
        title={`Report ${targetType}`}
        subtitle="They won’t know it was you"
        onPress={() => setStep("report")}
      />
      <ListRow
        icon={Ban}
        title={`Block ${rider.nickname}`}
        subtitle="Hide each other on Byway"
        isDestructive
        onPress={() => setStep("block")}
      />
    </Sheet>
  );
}
