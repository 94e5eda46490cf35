import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../../../components/Icon";
import { MapMarker } from "../../../components/map/MapMarker";
import { type LocatedSignal, SIGNALS } from "../../chat/core/signals";

const APPEARANCES = {
  warning: { className: "bg-warning", color: "on-accent" },
  danger: { className: "bg-danger", color: "on-dark" },
} as const;

export function SignalPin({ kind, coordinate }: LocatedSignal): ReactNode {
  const { label, icon, tone } = SIGNALS[kind];
  const { className, color } = APPEARANCES[tone];
  return (
    <MapMarker
      coordinate={coordinate}
      appearanceKey={kind}
      accessibilityLabel={`Where “${label}” was sent`}
      zIndex={6}
    >
      <View
        className={`h-9 w-9 items-center justify-center rounded-xl border-[3px] border-on-dark ${className}`}
      >
        <Icon icon={icon} color={color} size={18} strokeWidth={2.5} />
      </View>
    </MapMarker>
  );
}
