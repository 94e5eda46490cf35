import { type ReactNode, useEffect, useRef } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { Chip } from "../../../components/Chip";
import { HOME_TABS, type HomeTab } from "./homeTabs";

// The screen's edge cuts through a label on every phone, which shows that the row scrolls.
const MIN_TAB_WIDTH_RATIO = 0.35;

interface HomeTabRowProps {
  selectedTab: HomeTab;
  onSelect: (tab: HomeTab) => void;
}

export function HomeTabRow({ selectedTab, onSelect }: HomeTabRowProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const minWidth = useWindowDimensions().width * MIN_TAB_WIDTH_RATIO;
  const isInFirstHalf = HOME_TABS.findIndex((tab) => tab === selectedTab) < HOME_TABS.length / 2;

  function scrollToSelectedTab(): void {
    if (isInFirstHalf) scrollViewRef.current?.scrollTo({ x: 0 });
    else scrollViewRef.current?.scrollToEnd();
  }

  useEffect(scrollToSelectedTab, [selectedTab, isInFirstHalf]);

  return (
    <View role="tablist" className="pb-3">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
        onContentSizeChange={scrollToSelectedTab}
      >
        {HOME_TABS.map((tab) => (
          <View key={tab.label} style={{ minWidth }}>
            <Chip
              label={tab.label}
              isSelected={tab === selectedTab}
              onPress={() => onSelect(tab)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
