import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { Chip } from "../../../components/Chip";
import { SIGNAL_KINDS, SIGNALS } from "../core/signals";
import { useSendSignal } from "../hooks/useSendSignal";

export function SignalChips({ tourId }: { tourId: string }): ReactNode {
  const sendSignal = useSendSignal(tourId);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4 pt-2"
    >
      {SIGNAL_KINDS.map((kind) => (
        <Chip
          key={kind}
          label={SIGNALS[kind].label}
          icon={SIGNALS[kind].icon}
          onPress={() => sendSignal(kind)}
        />
      ))}
    </ScrollView>
  );
}
