import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Stamp from "lucide-react-native/icons/stamp";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { Text } from "../../../components/Text";
import { formatDistance, joinQuantity } from "../../../core/quantities";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import type { LocationFix } from "../../../ports/LocationProvider";
import { useIsLocationGranted, useUnitSystem } from "../../../services/useServices";
import { RejectedItemActions } from "../../outbox/components/RejectedItemActions";
import type { CheckInItem } from "../../outbox/core/items";
import { useOutbox } from "../../outbox/hooks/useOutbox";
import { getCheckInEligibility, MAX_ACCURACY_M } from "../core/checkInRules";
import { describeStamp } from "../core/labels";
import type { SpotProgress } from "../core/spotProgress";

const FIX_AGE_CHECK_INTERVAL_MS = 5000;

interface CheckInControlProps {
  spot: SpotProgress;
  fix: LocationFix | null;
  onCheckIn: (fix: CheckInItem["fix"]) => void;
}

export function CheckInControl({ spot, fix, onCheckIn }: CheckInControlProps): ReactNode {
  const outbox = useOutbox();
  const unitSystem = useUnitSystem();
  const isLocationGranted = useIsLocationGranted();
  const eligibility = getCheckInEligibility(spot, fix, useCurrentTime(FIX_AGE_CHECK_INTERVAL_MS));

  if (spot.isQueued) {
    return (
      <Banner
        tone="accent"
        icon={Clock}
        message="Stamped, and saved on this phone until it syncs"
      />
    );
  }
  if (spot.stampedAt !== null)
    return <Banner tone="accent" icon={Check} message={describeStamp(spot.stampedAt)} />;

  const rejectionMessage = spot.rejectionReason && `No stamp yet. ${spot.rejectionReason}`;
  // The rider may have left the spot by now, and then only the stored check-in earns the stamp.
  if (rejectionMessage !== undefined && !spot.isRejectionFinal) {
    return (
      <View>
        <Banner tone="danger" message={rejectionMessage} />
        <RejectedItemActions itemId={spot.id} subject="check-in" />
      </View>
    );
  }

  const radius = joinQuantity(formatDistance(spot.radiusM, unitSystem));
  const maxAccuracy = joinQuantity(formatDistance(MAX_ACCURACY_M, unitSystem));
  const hintByStatus = {
    noFix: "Waiting for a GPS signal…",
    outOfRange: `Get within ${radius} to collect this stamp.`,
    inaccurate: `GPS must be accurate to ${maxAccuracy}. Move under open sky, and turn on precise location.`,
    eligible: "Park safely, then collect your stamp.",
  };
  return (
    <>
      {rejectionMessage !== undefined && (
        <Banner
          tone="danger"
          message={rejectionMessage}
          onDismiss={() => outbox.removeItem(spot.id)}
        />
      )}
      <Button
        label={spot.isRejectionFinal ? "Check in again" : "Check in"}
        icon={Stamp}
        isDisabled={eligibility.status !== "eligible"}
        onPress={() => {
          if (eligibility.status === "eligible") onCheckIn(eligibility.fix);
        }}
      />
      {isLocationGranted && (
        <Text variant="secondary" color="muted" className="text-center" aria-live="polite">
          {hintByStatus[eligibility.status]}
        </Text>
      )}
    </>
  );
}
