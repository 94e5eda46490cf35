import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useRef, useState } from "react";
import type { TextInput } from "react-native";

import { KeyboardAvoidingArea } from "../../../components/form/KeyboardAvoidingArea";
import { TextField } from "../../../components/form/TextField";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { OfflineBanner } from "../../../components/states/OfflineBanner";
import { TabHeader } from "../../../components/TabHeader";
import { normalizeText } from "../../../core/text";
import { FriendList } from "../components/FriendList";
import { RiderSearchResults } from "../components/RiderSearchResults";

const MAX_SEARCH_LENGTH = 60;

export function FriendsScreen(): ReactNode {
  const [searchText, setSearchText] = useState("");
  const searchFieldRef = useRef<TextInput>(null);
  const nickname = Array.from(normalizeText(searchText)).slice(0, MAX_SEARCH_LENGTH).join("");

  return (
    <Screen isTab>
      <KeyboardAvoidingArea>
        <TabHeader title="Friends" />
        <TextField
          ref={searchFieldRef}
          value={searchText}
          onChangeText={setSearchText}
          accessibilityLabel="Search by nickname"
          placeholder="Search by nickname"
          icon={Search}
          isPill
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          className="mx-4 mb-2"
          trailing={
            searchText !== "" && (
              <IconButton
                icon={X}
                variant="plain"
                accessibilityLabel="Clear search"
                onPress={() => setSearchText("")}
              />
            )
          }
        />
        <OfflineBanner detail="search and requests need a connection" />
        {nickname === "" ? (
          <FriendList onFindRiders={() => searchFieldRef.current?.focus()} />
        ) : (
          <RiderSearchResults nickname={nickname} />
        )}
      </KeyboardAvoidingArea>
    </Screen>
  );
}
