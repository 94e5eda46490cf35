import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Icon } from "../../../components/Icon";
import { showToast } from "../../../components/overlays/toasts";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { logError } from "../../../core/logging";
import { useAccount } from "../../../services/useAccount";
import { useAdapters } from "../../../services/useServices";
import type { ActiveRide } from "../activeRide";

function reportLaunchFailure(error: unknown): void {
  logError("openDirections", error);
  showToast("error", "No navigation app could be opened.");
}

/** Offered away from the route until the rider has set off, even if they have touched it before. */
export function MeetingPointButton({ ride: { tracker, tour } }: { ride: ActiveRide }): ReactNode {
  const { navigationApps } = useAdapters();
  const { userId } = useAccount();
  const isBeforeStart = useStore(tracker.store, ({ riders }) => {
    const match = riders.get(userId)?.match;
    return match !== undefined && !match.isOnRoute && !match.hasDeparted;
  });
  if (!isBeforeStart) return null;

  return (
    <Touchable
      onPress={() =>
        void navigationApps.openDirections(tracker.route.start).catch(reportLaunchFailure)
      }
      className="min-h-14 flex-row items-center gap-3 rounded-control bg-accent px-4 py-1.5"
    >
      <View className="flex-1">
        <Text variant="cardTitle" color="on-accent" numberOfLines={1}>
          {`Directions to ${tour.startName}`}
        </Text>
        <Text variant="secondary" weight="medium" color="on-accent">
          Opens another app, which may use highways
        </Text>
      </View>
      <Icon icon={ExternalLink} color="on-accent" />
    </Touchable>
  );
}
