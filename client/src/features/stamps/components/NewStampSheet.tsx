import Navigation from "lucide-react-native/icons/navigation";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { Sheet } from "../../../components/overlays/Sheet";
import { OfflineBanner } from "../../../components/states/OfflineBanner";
import { Text } from "../../../components/Text";
import { formatProgress } from "../core/labels";
import { findNextSpot, isStamped, type SpotProgress } from "../core/spotProgress";
import { StampAnimation } from "./StampAnimation";
import { StampProgressBar } from "./StampProgressBar";
import { StampSeal } from "./StampSeal";

function CompletionMedal(): ReactNode {
  return (
    <View className="h-36 w-36 rounded-full border-4 border-warning bg-warning-soft p-2">
      <View className="flex-1 items-center justify-center rounded-full bg-warning">
        <Icon icon={Trophy} color="on-accent" size={60} strokeWidth={1.8} />
      </View>
    </View>
  );
}

interface NewStampSheetProps {
  stampTourTitle: string;
  spot: SpotProgress;
  spots: readonly SpotProgress[];
  onSelectSpot: (spotId: string) => void;
  onClose: () => void;
}

export function NewStampSheet({
  stampTourTitle,
  spot,
  spots,
  onSelectSpot,
  onClose,
}: NewStampSheetProps): ReactNode {
  const stampCount = spots.filter(isStamped).length;
  const nextSpot = findNextSpot(spots, spot);
  const isComplete = nextSpot === undefined;

  return (
    <Sheet title={isComplete ? "Tour complete!" : "Stamp collected!"} onClose={onClose}>
      <ScrollView contentContainerClassName="gap-3 px-4">
        <StampAnimation isMulticolored={isComplete}>
          {isComplete ? <CompletionMedal /> : <StampSeal order={spot.order} size={144} />}
        </StampAnimation>
        <View className="gap-1">
          <Text variant="heading" className="text-center">
            {isComplete ? stampTourTitle : spot.name}
          </Text>
          <Text color="muted" className="text-center">
            {formatProgress(stampCount, spots.length)}
            {!isComplete && ` · ${spots.length - stampCount} to go`}
          </Text>
        </View>
        <StampProgressBar stampCount={stampCount} spotCount={spots.length} />
      </ScrollView>
      <View className="gap-2 px-4 pt-4">
        <OfflineBanner detail="your stamp syncs when you’re back" className="rounded-control" />
        {isComplete ? (
          <Button label="Done" onPress={onClose} />
        ) : (
          <Button
            label={`Next: ${nextSpot.name}`}
            icon={Navigation}
            onPress={() => {
              onClose();
              onSelectSpot(nextSpot.id);
            }}
          />
        )}
      </View>
    </Sheet>
  );
}
