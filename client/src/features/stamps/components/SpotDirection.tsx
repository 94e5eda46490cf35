import type { ReactNode } from "react";
import { View } from "react-native";

import { Figure } from "../../../components/Figure";
import { REDUCED_MAX_FONT_SCALE, Text } from "../../../components/Text";
import { calculateBearingDegrees, calculateDistanceMeters } from "../../../core/geometry";
import { formatDistance } from "../../../core/quantities";
import type { LocationFix } from "../../../ports/LocationProvider";
import { useUnitSystem } from "../../../services/useServices";
import { getDirectionName } from "../core/compass";
import type { SpotProgress } from "../core/spotProgress";
import { CompassDial } from "./CompassDial";
import { SpotSeal } from "./SpotSeal";

const SEAL_SIZE = 48;

interface SpotDirectionProps {
  spot: SpotProgress;
  fix: LocationFix | null;
}

export function SpotDirection({ spot, fix }: SpotDirectionProps): ReactNode {
  const unitSystem = useUnitSystem();

  if (fix === null) {
    return (
      <View className="flex-row items-center gap-3">
        <SpotSeal spot={spot} size={SEAL_SIZE} />
        <View className="flex-1">
          <Text variant="subheading">{spot.name}</Text>
          <Text color="muted">Distance unknown</Text>
        </View>
      </View>
    );
  }

  const distanceM = calculateDistanceMeters(fix, spot);
  const spotBearingDegrees = calculateBearingDegrees(fix, spot);
  return (
    <View className="flex-row items-center gap-5 pl-1">
      <CompassDial fix={fix} spotBearingDegrees={spotBearingDegrees} />
      <View className="flex-1">
        <Figure {...formatDistance(distanceM, unitSystem)} size="display" />
        <Text variant="cardTitle" numberOfLines={3}>
          {spot.name}
        </Text>
        <Text color="muted" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
          {distanceM <= spot.radiusM
            ? "You’re here"
            : `To the ${getDirectionName(spotBearingDegrees)}`}
        </Text>
      </View>
    </View>
  );
}
