import { type ReactNode, useRef, useState } from "react";
import type { TextInput } from "react-native";

import { KeyboardAvoidingArea } from "../../../components/form/KeyboardAvoidingArea";
import { SearchField } from "../../../components/form/SearchField";
import { Screen } from "../../../components/Screen";
import { OfflineBanner } from "../../../components/states/OfflineBanner";
import { TabHeader } from "../../../components/TabHeader";
import { normalizeText, truncateText } from "../../../core/text";
import { FriendList } from "../components/FriendList";
import { RiderSearchResults } from "../components/RiderSearchResults";

const MAX_SEARCH_LENGTH = 60;

export function FriendsScreen(): ReactNode {
  const [searchText, setSearchText] = useState("");
  const searchFieldRef = useRef<TextInput>(null);
  const nickname = truncateText(normalizeText(searchText), MAX_SEARCH_LENGTH);

  return (
    <Screen hasBottomInset={false}>
      <KeyboardAvoidingArea>
        <TabHeader title="Friends" />
        <SearchField
          ref={searchFieldRef}
          placeholder="Search by nickname"
          autoCapitalize="none"
          className="mx-4 mb-2"
          value={searchText}
          onChangeText={setSearchText}
        />
        <OfflineBanner
          detail={nickname === "" ? "requests need a connection" : "searching your friends only"}
        />
        {nickname === "" ? (
          <FriendList onFindRiders={() => searchFieldRef.current?.focus()} />
        ) : (
          <RiderSearchResults nickname={nickname} />
        )}
      </KeyboardAvoidingArea>
    </Screen>
  );
}
