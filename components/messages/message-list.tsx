import { useCallback, useEffect, useRef, useState } from "react";
import { View, VirtualizedList } from "react-native";

import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { IconButton } from "@/components/ui/icon-button";
import { useTimeline } from "@/hooks/use-timeline";
import { useUnsentMessageActions } from "@/hooks/use-unsent-message-actions";
import type { MessageIdentity, TimelineRow } from "@/lib/messages/timeline";
import type { Conversation } from "@/lib/messages/types";

import { MessageListPlaceholder, OlderMessagesStatus } from "./message-list-states";
import { MessageRow } from "./message-row";

/** Within this distance of the newest message, the list follows new ones. */
const FOLLOW_DISTANCE = 120;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };
const INITIAL_ROW_COUNT = 16;

/** The list is inverted, so an older page is appended at its end and moves nothing on screen. */
export function MessageList({ conversation }: { conversation: Conversation }) {
  const { id: conversationId, kind } = conversation;
  const { retryMessage, deleteMessage } = useUnsentMessageActions(conversationId);
  const { query, rows } = useTimeline(conversation);
  const listRef = useRef<VirtualizedList<TimelineRow>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [rowToDelete, setRowToDelete] = useState<MessageIdentity>();
  const newestOwnKey = rows[0]?.isOwn ? rows[0].key : undefined;

  useEffect(() => {
    if (newestOwnKey) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestOwnKey]);

  // A stable function keeps a change of read state from re-rendering every cell. FlatList would
  // wrap it in a new one on each render.
  const renderRow = useCallback(
    ({ item: { key, ...row } }: { item: TimelineRow }) => (
      <MessageRow
        {...row}
        isSenderShown={kind !== "chat"}
        onRetry={retryMessage}
        onDelete={setRowToDelete}
      />
    ),
    [kind, retryMessage],
  );

  function confirmDeletion() {
    if (rowToDelete) deleteMessage(rowToDelete);
    setRowToDelete(undefined);
  }

  function fetchOlderMessages() {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  if (rows.length === 0) {
    return <MessageListPlaceholder conversation={conversation} query={query} />;
  }

  return (
    <View className="flex-1">
      <VirtualizedList<TimelineRow>
        ref={listRef}
        inverted
        aria-label="Conversation"
        data={rows}
        getItem={(data, index) => data[index]}
        getItemCount={(data) => data.length}
        keyExtractor={({ key }) => key}
        renderItem={renderRow}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={7}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="py-2.5"
        ListFooterComponent={<OlderMessagesStatus query={query} />}
        onEndReached={fetchOlderMessages}
        onEndReachedThreshold={1.5}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
        }
      />
      {isScrolledBack && (
        <IconButton
          icon="chevronDown"
          label="Go to the newest message"
          variant="neutral"
          className="absolute bottom-3 right-3 border border-border"
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
        />
      )}
      <ConfirmDialog
        isVisible={rowToDelete !== undefined}
        title="Delete this message?"
        message="It will be removed from the conversation, and you won’t be able to retry it."
        confirmLabel="Delete"
        cancelLabel="Keep"
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setRowToDelete(undefined)}
      />
    </View>
  );
}
