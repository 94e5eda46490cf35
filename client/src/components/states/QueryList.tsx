import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode } from "react";
import { ActivityIndicator, ScrollView } from "react-native";

import { useRefreshControl } from "../../hooks/useRefreshControl";
import { useThemeColors } from "../../theme/useThemeColors";
import { QueryState, type QueryStateProps } from "./QueryState";

interface Pagination {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: (options: { cancelRefetch: boolean }) => Promise<unknown>;
}

export interface QueryListProps<Item> extends Omit<QueryStateProps<readonly Item[]>, "children"> {
  /** A query whose data is an array. For an infinite query, pass `select: flattenPages`. */
  query: QueryStateProps<readonly Item[]>["query"] & Partial<Pagination>;
  renderItem: (item: Item, index: number) => ReactElement;
  getItemKey: (item: Item) => string;
  emptyState: ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactElement;
  /** Replaces `query.refetch`, for a header that has queries of its own. */
  onRefresh?: () => Promise<unknown>;
  /** Room for a floating button. */
  bottomPadding?: number;
}

/** A list with pull to refresh, paging, and the loading, empty, error and offline states. */
export function QueryList<Item>({
  query,
  renderItem,
  getItemKey,
  emptyState,
  header,
  onRefresh = query.refetch,
  bottomPadding = 16,
  ...stateProps
}: QueryListProps<Item>): ReactNode {
  const colors = useThemeColors();
  const refreshControl = useRefreshControl(onRefresh);

  if (!query.data?.length) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomPadding }}
      >
        {header}
        <QueryState query={query} {...stateProps}>
          {() => emptyState}
        </QueryState>
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={query.data}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyExtractor={getItemKey}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      // By default a new first item would appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottomPadding }}
      ListHeaderComponent={header}
      ListFooterComponent={
        query.isFetchingNextPage ? <ActivityIndicator color={colors.muted} /> : null
      }
      onEndReached={() => {
        if (query.hasNextPage) void query.fetchNextPage?.({ cancelRefetch: false });
      }}
    />
  );
}
