import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useRef, useState, type ReactElement, type RefObject } from "react";
import { RefreshControl, View } from "react-native";

import { useColors } from "@/hooks/use-colors";
import { useIsOnline } from "@/hooks/use-is-online";

import { Banner, OfflineBanner } from "./banner";
import { EmptyState, type EmptyStateProps } from "./empty-state";
import { QueryPlaceholder, type PlaceholderQuery } from "./query-placeholder";
import { SkeletonRows } from "./skeleton";
import { Spinner } from "./spinner";
import { useAnimatedItems } from "./use-animated-items";

/** The part of a useQuery or useInfiniteQuery result that the list reads. */
export interface ListQuery extends PlaceholderQuery {
  data: unknown;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: (options: { cancelRefetch: boolean }) => Promise<unknown>;
}

interface QueryListProps<Item> extends Omit<FlashListProps<Item>, "data" | "ListEmptyComponent"> {
  query: ListQuery;
  items: readonly Item[];
  emptyState: EmptyStateProps;
  /** Replaces the skeleton rows, for a list of cards. */
  skeleton?: ReactElement;
  /** A second line for the "No connection" banner. */
  offlineMessage?: string;
  listRef?: RefObject<FlashListRef<Item> | null>;
}

/** A virtualized list with loading, empty, error and offline states, pull to refresh and paging. */
export function QueryList<Item>({
  query,
  items,
  emptyState,
  skeleton = <SkeletonRows />,
  offlineMessage,
  listRef: callerListRef,
  ...listProps
}: QueryListProps<Item>) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const ownListRef = useRef<FlashListRef<Item>>(null);
  const listRef = callerListRef ?? ownListRef;
  const shownItems = useAnimatedItems(items, listRef);
  const hasData = query.data !== undefined || items.length > 0;
  useScrollToTop(listRef);

  async function refreshList() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function fetchNextPage() {
    if (query.hasNextPage) void query.fetchNextPage?.({ cancelRefetch: false });
  }

  return (
    <View className="flex-1">
      {hasData && <OfflineBanner message={offlineMessage} />}
      {hasData && isOnline && query.isError && (
        <Banner
          icon="warning"
          title="Couldn’t refresh"
          action={{ label: "Retry", onPress: refreshList }}
        />
      )}
      <FlashList
        ref={listRef}
        data={shownItems}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // New rows arrive at the top, where anchoring would leave them out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          hasData ? (
            <EmptyState {...emptyState} />
          ) : (
            <QueryPlaceholder query={query} skeleton={skeleton} />
          )
        }
        ListFooterComponent={
          <View className="h-14 justify-center">{query.isFetchingNextPage && <Spinner />}</View>
        }
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing && isOnline}
            tintColor={colors.muted}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
            onRefresh={refreshList}
          />
        }
        onEndReached={fetchNextPage}
        onEndReachedThreshold={1}
        {...listProps}
      />
    </View>
  );
}
