import Flag from "lucide-react-native/icons/flag";
import Mountain from "lucide-react-native/icons/mountain";
import Signpost from "lucide-react-native/icons/signpost";
import Sun from "lucide-react-native/icons/sun";
import Trees from "lucide-react-native/icons/trees";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Icon } from "../../../components/Icon";
import { useThemeColors } from "../../../theme/useThemeColors";

const DESIGNS = [
  { icon: Mountain, tiltDegrees: -10 },
  { icon: Trees, tiltDegrees: 8 },
  { icon: Signpost, tiltDegrees: -6 },
  { icon: Sun, tiltDegrees: 12 },
  { icon: Flag, tiltDegrees: -8 },
] as const;

const VIEW_BOX = "-50 -50 100 100";
// Smaller seals have no room for the ring of dots.
const MIN_DETAILED_SIZE = 64;
const DOT_RING_RADIUS = 34;
const DOT_SPACING = (2 * Math.PI * DOT_RING_RADIUS) / 32;

interface StampSealProps {
  /** The spot's `order`, which selects the design. */
  order: number;
  size: number;
}

export function StampSeal({ order, size }: StampSealProps): ReactNode {
  const colors = useThemeColors();
  const { icon, tiltDegrees } = DESIGNS[order % DESIGNS.length] ?? DESIGNS[0];
  const inkColor = colors["accent-text"];
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: size, height: size, transform: [{ rotate: `${tiltDegrees}deg` }] }}
    >
      <Svg width={size} height={size} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Circle r={48} fill={colors["accent-soft"]} stroke={inkColor} strokeWidth={3} />
        <Circle r={41.5} fill="none" stroke={inkColor} strokeWidth={1.6} />
        {size >= MIN_DETAILED_SIZE && (
          <Circle
            r={DOT_RING_RADIUS}
            fill="none"
            stroke={inkColor}
            strokeWidth={2}
            strokeLinecap="round"
            strokeDasharray={[0.1, DOT_SPACING - 0.1]}
          />
        )}
      </Svg>
      <Icon icon={icon} color="accent-text" size={size * 0.42} strokeWidth={1.8} />
    </View>
  );
}

/** Marks where a stamp is still missing. */
export function EmptySeal({ size, children }: PropsWithChildren<{ size: number }>): ReactNode {
  const colors = useThemeColors();
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Circle
          r={47.7}
          fill="none"
          stroke={colors.muted}
          strokeWidth={2.5}
          strokeDasharray={[9, 6]}
        />
      </Svg>
      {children}
    </View>
  );
}
