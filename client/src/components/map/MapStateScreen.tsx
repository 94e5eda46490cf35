import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsOnline } from "../../services/useServices";
import { BackButton } from "../BackButton";
import { Screen } from "../Screen";
import { ScreenHeader } from "../ScreenHeader";
import { QueryState, type QueryStateProps } from "../states/QueryState";

/**
 * Replaces a screen that starts with a map, until the map can be shown. The skeleton fills the
 * screen under a floating Back button, as the map will. Every other state has a header.
 */
export function MapStateScreen<Data>({
  title,
  ...stateProps
}: QueryStateProps<Data> & { title: string }): ReactNode {
  const insets = useSafeAreaInsets();
  const { data, error } = stateProps.query;
  const isLoading = useIsOnline() && data === undefined && !error;

  if (isLoading) {
    return (
      <View className="flex-1 bg-background">
        <QueryState {...stateProps} />
        <View className="absolute left-4 mt-2" style={{ top: insets.top }}>
          <BackButton />
        </View>
      </View>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryState {...stateProps} />
    </Screen>
  );
}
