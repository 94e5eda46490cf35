import { type ReactNode, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRefreshControl } from "../../hooks/useRefreshControl";
import type { MapPadding } from "../../ports/Map";
import { BackButton } from "../BackButton";
import { Skeleton } from "../states/Skeleton";
import { REDUCED_MAX_FONT_SCALE, Text } from "../Text";

const TOP_BAR_HEIGHT = 62;
const MAP_HEIGHT_RATIO = 0.4;
// The map continues behind the rounded corners of the content.
const MAP_OVERLAP = 24;
// Together with the map's own margin, this keeps the pins clear of the floating buttons.
const MAP_TOP_PADDING = 44;

function useMapHeight(): number {
  return Math.round(useWindowDimensions().height * MAP_HEIGHT_RATIO);
}

interface MapDetailLayoutProps {
  /** Appears in the top bar once the map has scrolled out of view. */
  title: string;
  renderMap: (padding: MapPadding) => ReactNode;
  topBarButtons: ReactNode;
  footer: ReactNode;
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
}

/** A detail screen that starts with a map under floating buttons. */
export function MapDetailLayout({
  title,
  renderMap,
  topBarButtons,
  footer,
  onRefresh,
  children,
}: MapDetailLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const mapHeight = useMapHeight();
  const topBarHeight = insets.top + TOP_BAR_HEIGHT;
  const [isMapHidden, setIsMapHidden] = useState(false);
  const [isMapTouched, setIsMapTouched] = useState(false);
  const refreshControl = useRefreshControl(onRefresh, {
    // Android's refresh control ignores the map's claim on a drag, and would take a downward pan.
    enabled: !isMapTouched,
    progressViewOffset: insets.top,
  });

  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom }}>
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsMapHidden(nativeEvent.contentOffset.y > mapHeight - topBarHeight)
        }
      >
        <View
          style={{ height: mapHeight + MAP_OVERLAP, marginBottom: -MAP_OVERLAP }}
          onTouchStart={() => setIsMapTouched(true)}
          onTouchEnd={({ nativeEvent }) => setIsMapTouched(nativeEvent.touches.length > 0)}
          onTouchCancel={() => setIsMapTouched(false)}
        >
          {renderMap({ top: insets.top + MAP_TOP_PADDING, bottom: MAP_OVERLAP })}
        </View>
        <View className="rounded-t-sheet border-t border-border bg-background py-4">
          {children}
        </View>
      </ScrollView>
      <View
        className={`absolute inset-x-0 top-0 flex-row items-center gap-2 border-b px-4 ${isMapHidden ? "border-border bg-background" : "border-transparent bg-transparent"}`}
        style={{ paddingTop: insets.top, height: topBarHeight }}
      >
        <BackButton />
        <Text
          variant="cardTitle"
          numberOfLines={1}
          className="flex-1 pl-1"
          maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        >
          {isMapHidden && title}
        </Text>
        {topBarButtons}
      </View>
      {footer}
    </View>
  );
}

export function MapDetailSkeleton(): ReactNode {
  const insets = useSafeAreaInsets();
  const mapHeight = useMapHeight();
  return (
    <View className="flex-1" style={{ paddingTop: mapHeight }}>
      <Skeleton className="absolute inset-0" />
      <View
        className="flex-1 rounded-t-sheet border-t border-border bg-background"
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="flex-1 gap-3 overflow-hidden px-4 pt-5">
          <Skeleton className="h-3.5 w-2/5 rounded-full" />
          <Skeleton className="h-8 w-4/5 rounded-lg" />
          <Skeleton className="h-[68px] rounded-card" />
          {[0, 1, 2, 3].map((index) => (
            <Skeleton key={index} className="mt-4 h-4 w-3/5 rounded-full" />
          ))}
        </View>
        <View className="border-t border-border px-4 py-3">
          <Skeleton className="h-[54px] rounded-control" />
        </View>
      </View>
    </View>
  );
}
