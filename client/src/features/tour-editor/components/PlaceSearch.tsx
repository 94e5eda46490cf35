import { useIsFocused } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";

import { KeyboardAvoidingArea } from "../../../components/form/KeyboardAvoidingArea";
import { SearchField } from "../../../components/form/SearchField";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import type { Coordinate } from "../../../core/geometry";
import { normalizeText, truncateText } from "../../../core/text";
import { useAndroidBackButton } from "../../../hooks/useAndroidBackButton";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import type { ChosenPoint, NamedWaypoint } from "../core/waypoints";
import { PlaceResults } from "./PlaceResults";
import { PlaceShortcuts } from "./PlaceShortcuts";

const SEARCH_DEBOUNCE_MS = 200;
const MAX_SEARCH_LENGTH = 100;

interface PlaceSearchProps {
  waypoints: readonly NamedWaypoint[];
  position: Coordinate | null;
  onChoose: (point: ChosenPoint) => void;
  onClose: () => void;
}

/** Covers the map without unmounting it. */
export function PlaceSearch({
  waypoints,
  position,
  onChoose,
  onClose,
}: PlaceSearchProps): ReactNode {
  const [text, setText] = useState("");
  // Fixed for the whole search, because each new fix would repeat the request.
  const [origin] = useState(waypoints.at(-1) ?? position);
  const queryText = truncateText(normalizeText(text), MAX_SEARCH_LENGTH);
  const debouncedText = useDebouncedValue(queryText, SEARCH_DEBOUNCE_MS);
  useAndroidBackButton(onClose, useIsFocused());

  return (
    <View className="absolute inset-0">
      <Screen>
        <View className="flex-row items-center gap-2.5 px-4 pb-3 pt-2">
          <IconButton icon={ChevronLeft} accessibilityLabel="Back to the map" onPress={onClose} />
          <SearchField
            autoFocus
            placeholder="Search places"
            className="flex-1"
            value={text}
            onChangeText={setText}
          />
        </View>
        <KeyboardAvoidingArea>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{ flexGrow: 1 }}
          >
            {debouncedText === "" ? (
              <PlaceShortcuts waypoints={waypoints} position={position} onChoose={onChoose} />
            ) : (
              <PlaceResults text={debouncedText} origin={origin} onChoose={onChoose} />
            )}
          </ScrollView>
        </KeyboardAvoidingArea>
      </Screen>
    </View>
  );
}
