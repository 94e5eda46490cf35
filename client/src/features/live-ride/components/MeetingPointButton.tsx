import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../../../components/Icon";
import { showToast } from "../../../components/overlays/toasts";
import { REDUCED_MAX_FONT_SCALE, Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { logError } from "../../../core/logging";
import { useAdapters } from "../../../services/useServices";
import type { ActiveRide } from "../activeRide";

function reportLaunchFailure(error: unknown): void {
  logError("openDirections", error);
  showToast("error", "No navigation app could be opened.");
}

export function MeetingPointButton({ ride: { tracker, tour } }: { ride: ActiveRide }): ReactNode {
  const { navigationApps } = useAdapters();
  return (
    <Touchable
      onPress={() =>
        void navigationApps.openDirections(tracker.route.start).catch(reportLaunchFailure)
      }
      className="min-h-16 flex-row items-center gap-3 rounded-control bg-accent px-4 py-1.5"
    >
      <View className="flex-1">
        <Text
          variant="cardTitle"
          color="on-accent"
          numberOfLines={1}
          maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        >
          {`Directions to ${tour.startName}`}
        </Text>
        <Text
          variant="secondary"
          weight="medium"
          color="on-accent"
          maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        >
          Your map app may use highways
        </Text>
      </View>
      <Icon icon={ExternalLink} color="on-accent" />
    </Touchable>
  );
}
