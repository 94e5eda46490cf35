import { type ReactNode, useRef } from "react";
import { ScrollView, View } from "react-native";

import { Chip } from "../../../components/Chip";
import { HOME_TABS, type HomeTab } from "./homeTabs";

interface HomeTabRowProps {
  selectedTab: HomeTab;
  onSelect: (tab: HomeTab) => void;
}

export function HomeTabRow({ selectedTab, onSelect }: HomeTabRowProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToTab(index: number): void {
    if (index < HOME_TABS.length / 2) scrollViewRef.current?.scrollTo({ x: 0 });
    else scrollViewRef.current?.scrollToEnd();
  }

  return (
    <View role="tablist" className="pb-3">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        {HOME_TABS.map((tab, index) => (
          <Chip
            key={tab.label}
            label={tab.label}
            isSelected={tab === selectedTab}
            onPress={() => {
              onSelect(tab);
              scrollToTab(index);
            }}
          />
        ))}
      </ScrollView>
    </View>
  );
}
