import type { ReactNode } from "react";
import { View } from "react-native";

import { MapMarker } from "../../../components/map/MapMarker";
import { Text } from "../../../components/Text";
import type { Coordinate } from "../../../core/geometry";
import {
  calculateLabelOffset,
  LABEL_HEIGHT,
  type LabelPlacement,
  LONG_LEADER_LENGTH,
} from "../core/labelLayout";
import { estimateLabelWidth } from "../core/labelWidth";

/** Constant, because Apple's map displaces a marker whose height changes. */
const MARKER_HEIGHT = 2 * LONG_LEADER_LENGTH + LABEL_HEIGHT;

interface MemberLabelProps {
  coordinate: Coordinate;
  text: string;
  placement: LabelPlacement;
  /** The color of the rider's disc, which shows whose label it is in a tight group. */
  color: string;
}

/** A separate marker beneath the discs, because a marker's transparent area also takes taps. */
export function MemberLabel({ coordinate, text, placement, color }: MemberLabelProps): ReactNode {
  const width = estimateLabelWidth(text);
  const { x, y } = calculateLabelOffset(placement, width);
  const { angleDegrees, leaderLength } = placement;
  return (
    <MapMarker coordinate={coordinate} appearanceKey={`${text} ${x} ${y}`} zIndex={3}>
      <View
        className="items-center justify-center"
        style={{ width: width + 2 * Math.abs(x), height: MARKER_HEIGHT }}
      >
        <View
          className="absolute w-px"
          style={{
            height: leaderLength,
            backgroundColor: color,
            transform: [{ rotate: `${angleDegrees}deg` }, { translateY: -leaderLength / 2 }],
          }}
        />
        <View
          testID="marker-label"
          className="items-center justify-center rounded-full border bg-surface px-1"
          style={{ width, height: LABEL_HEIGHT, left: x, top: y, borderColor: color }}
        >
          <Text
            variant="caption"
            weight="semibold"
            allowFontScaling={false}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {text}
          </Text>
        </View>
      </View>
    </MapMarker>
  );
}
