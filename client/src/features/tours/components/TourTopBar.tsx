import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { TourResponse } from "../../../api/generated";
import { BackButton } from "../../../components/BackButton";
import { IconButton } from "../../../components/IconButton";
import { Text } from "../../../components/Text";
import { useShareTour } from "../hooks/useShareTour";
import { TourMenu } from "./TourMenu";

export const TOP_BAR_HEIGHT = 62;

interface TourTopBarProps {
  tour: TourResponse;
  /** The buttons float over the map until it has scrolled out of view. */
  isOpaque: boolean;
}

export function TourTopBar({ tour, isOpaque }: TourTopBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  const shareTour = useShareTour(tour);
  return (
    <View
      className={`absolute inset-x-0 top-0 flex-row items-center gap-2 border-b px-4 ${isOpaque ? "border-border bg-background" : "border-transparent bg-transparent"}`}
      style={{ paddingTop: insets.top, height: insets.top + TOP_BAR_HEIGHT }}
    >
      <BackButton />
      <Text variant="cardTitle" numberOfLines={1} className="flex-1 pl-1">
        {isOpaque && tour.title}
      </Text>
      <IconButton icon={Share} accessibilityLabel="Share tour" onPress={shareTour} />
      <TourMenu tour={tour} />
    </View>
  );
}
