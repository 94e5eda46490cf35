import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";

import { KeyboardAvoidingArea } from "../../../components/form/KeyboardAvoidingArea";
import { TextField } from "../../../components/form/TextField";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import type { Coordinate } from "../../../core/geometry";
import { useAndroidBackButton } from "../../../hooks/useAndroidBackButton";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import type { ChosenPoint, NamedWaypoint } from "../core/waypoints";
import { PlaceResults } from "./PlaceResults";
import { PlaceShortcuts } from "./PlaceShortcuts";

const SEARCH_DELAY_MS = 200;
const MAX_QUERY_LENGTH = 100;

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
  const queryText = Array.from(text.trim()).slice(0, MAX_QUERY_LENGTH).join("");
  const debouncedText = useDebouncedValue(queryText, SEARCH_DELAY_MS);
  useAndroidBackButton(onClose);

  return (
    <View className="absolute inset-0">
      <Screen>
        <View className="flex-row items-center gap-2.5 px-4 pb-3 pt-2">
          <IconButton icon={ChevronLeft} accessibilityLabel="Back to the map" onPress={onClose} />
          <TextField
            isPill
            autoFocus
            icon={Search}
            className="flex-1"
            accessibilityLabel="Search places"
            placeholder="Search places"
            autoCorrect={false}
            enterKeyHint="search"
            value={text}
            onChangeText={setText}
            trailing={
              text !== "" && (
                <IconButton
                  icon={X}
                  variant="plain"
                  accessibilityLabel="Clear search"
                  onPress={() => setText("")}
                />
              )
            }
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
