import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Icon } from "../../../components/Icon";
import { Sheet } from "../../../components/overlays/Sheet";
import { Text } from "../../../components/Text";
import { TONES } from "../../../components/tones";
import { Touchable } from "../../../components/Touchable";
import { useIsLocationGranted } from "../../../services/useServices";
import { EMERGENCY_NOTE, type Signal, SIGNAL_KINDS, SIGNALS } from "../core/signals";
import { useSendSignal } from "../hooks/useSendSignal";
import { SignalDeliveryBanner } from "./SignalDeliveryBanner";

function SignalButton({ signal, onPress }: { signal: Signal; onPress: () => void }): ReactNode {
  const colorClassName =
    signal.tone === "danger" ? "border-danger bg-danger-soft" : "border-border bg-surface";
  return (
    <Touchable
      className={`min-h-28 grow basis-2/5 items-center justify-center gap-2 rounded-card border px-1 py-3 ${colorClassName}`}
      onPress={onPress}
    >
      <Icon icon={signal.icon} color={TONES[signal.tone].color} size={36} />
      <Text variant="subheading" className="text-center">
        {signal.label}
      </Text>
    </Touchable>
  );
}

interface SignalSheetProps {
  tourId: string;
  onClose: () => void;
}

/** Closes on the tap, so that a signal costs the rider no second one. */
export function SignalSheet({ tourId, onClose }: SignalSheetProps): ReactNode {
  const sendSignal = useSendSignal(tourId);
  const isLocationGranted = useIsLocationGranted();
  return (
    <Sheet title="Signal the group" closeButtonSize="glove" onClose={onClose}>
      <ScrollView contentContainerClassName="gap-3 px-4">
        <SignalDeliveryBanner tourId={tourId} />
        <View className="flex-row flex-wrap gap-3">
          {SIGNAL_KINDS.map((kind) => (
            <SignalButton
              key={kind}
              signal={SIGNALS[kind]}
              onPress={() => {
                sendSignal(kind);
                onClose();
              }}
            />
          ))}
        </View>
        <Text variant="secondary" color="muted" className="text-center">
          {isLocationGranted
            ? "A signal includes your position."
            : "Location is off, so a signal has no position."}{" "}
          {EMERGENCY_NOTE}
        </Text>
      </ScrollView>
    </Sheet>
  );
}
