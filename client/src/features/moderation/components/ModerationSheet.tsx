import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import { type ReactNode, useState } from "react";

import type { UserSummary } from "../../../api/generated";
import { ListRow } from "../../../components/ListRow";
import { Sheet } from "../../../components/overlays/Sheet";
import { OfflineBanner } from "../../../components/states/OfflineBanner";
import { BlockConfirmation } from "./BlockConfirmation";
import { ReportForm } from "./ReportForm";

interface ModerationSheetProps {
  rider: UserSummary;
  /** Makes the report about this post by `rider`. */
  postId?: string;
  onClose: () => void;
  onBlocked?: () => void;
}

/** Offers to report another rider or their post, or to block them. */
export function ModerationSheet({
  rider,
  postId,
  onClose,
  onBlocked,
}: ModerationSheetProps): ReactNode {
  const [step, setStep] = useState<"menu" | "report" | "block">("menu");
  const targetType = postId === undefined ? "rider" : "post";
  const titles = {
    menu: targetType === "post" ? `${rider.nickname}’s post` : rider.nickname,
    report: `Report ${targetType}`,
    block: `Block ${rider.nickname}?`,
  };

  return (
    <Sheet title={titles[step]} onClose={onClose}>
      <OfflineBanner detail="reporting and blocking need a connection" />
      {step === "menu" && (
        <>
          <ListRow
            icon={Flag}
            title={titles.report}
            subtitle={`${rider.nickname} won’t know who reported`}
            onPress={() => setStep("report")}
          />
          <ListRow
            icon={Ban}
            title={`Block ${rider.nickname}`}
            subtitle="Hide each other on Byway"
            isDestructive
            onPress={() => setStep("block")}
          />
        </>
      )}
      {step === "report" && (
        <ReportForm targetType={targetType} targetId={postId ?? rider.id} onSent={onClose} />
      )}
      {step === "block" && (
        <BlockConfirmation
          rider={rider}
          onCancel={onClose}
          onBlocked={() => {
            onClose();
            onBlocked?.();
          }}
        />
      )}
    </Sheet>
  );
}
