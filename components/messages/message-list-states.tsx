import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { ScrollView, View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { Skeleton } from "@/components/ui/skeleton";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { useConversationParty } from "@/hooks/use-conversations";
import { useIsOnline } from "@/hooks/use-is-online";
import { useRegionCode } from "@/hooks/use-region-code";
import type { Conversation } from "@/lib/messages/types";
import { formatPhoneNumber } from "@/lib/phone-number/format-phone-number";

const SKELETON_BUBBLE_CLASSES = [
  "h-10 w-1/2",
  "h-16 w-2/3",
  "h-10 w-2/5 self-end",
  "h-10 w-3/5",
  "h-16 w-3/5 self-end",
];

type LoadState = Pick<UseInfiniteQueryResult, "isError" | "isFetching"> & {
  refetch(): Promise<unknown>;
};

/** What a conversation shows while it has no data: a skeleton, an error or the offline state. */
export function LoadingPlaceholder({ query }: { query: LoadState }) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    const message = "These messages will load when you’re back online.";
    return (
      <EmptyState icon="offline" color="muted" title="Not available offline" message={message} />
    );
  }
  if (query.isError) return <ErrorState isRetrying={query.isFetching} onRetry={query.refetch} />;
  return (
    <View className="grow justify-end p-3">
      <Skeleton>
        {SKELETON_BUBBLE_CLASSES.map((className, index) => (
          <View key={index} className={`mt-2.5 rounded-bubble bg-muted/15 ${className}`} />
        ))}
      </Skeleton>
    </View>
  );
}

interface MessageListPlaceholderProps {
  conversation: Conversation;
  query: UseInfiniteQueryResult;
}

export function MessageListPlaceholder({ conversation, query }: MessageListPlaceholderProps) {
  const { kind, companyNumber, lastMessage } = conversation;
  const { title } = useConversationParty(conversation);
  const regionCode = useRegionCode();
  const message = {
    chat: `Say hello to ${title}.`,
    group: "Write the first message to the group.",
    sms: `Your texts are sent from ${formatPhoneNumber(companyNumber ?? "", regionCode)}.`,
  }[kind];

  return (
    <ScrollView contentContainerClassName="grow" keyboardDismissMode="on-drag">
      {query.data === undefined && lastMessage ? (
        <LoadingPlaceholder query={query} />
      ) : (
        <EmptyState
          icon={kind === "sms" ? "sms" : "messages"}
          title="No messages yet"
          message={message}
        />
      )}
    </ScrollView>
  );
}

/** The top end of the list. Its height is constant while pages remain, so nothing moves. */
export function OlderMessagesStatus({ query }: { query: UseInfiniteQueryResult }) {
  const isOnline = useIsOnline();
  const hasData = query.data !== undefined;
  if (hasData && !query.hasNextPage) return null;

  function renderStatus() {
    if (!isOnline) return <Text variant="caption">Earlier messages load when you’re online</Text>;
    if (query.isFetching) return <Spinner />;
    const loadMessages = () => (hasData ? query.fetchNextPage() : query.refetch());
    return (
      <Button label="Load earlier messages" variant="plain" size="small" onPress={loadMessages} />
    );
  }

  return <View className="min-h-14 items-center justify-center">{renderStatus()}</View>;
}
