import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { ScrollView, View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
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

export function SkeletonBubbles() {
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
  const isOnline = useIsOnline();
  const emptyMessage = {
    chat: `Say hello to ${title}.`,
    group: "Write the first message to the group.",
    sms: `Your texts are sent from ${formatPhoneNumber(companyNumber ?? "", regionCode)}.`,
  }[kind];

  function renderPlaceholder() {
    if (query.data !== undefined || !lastMessage) {
      const icon = kind === "sms" ? "sms" : "messages";
      return <EmptyState icon={icon} title="No messages yet" message={emptyMessage} />;
    }
    // The banner above already says "No connection".
    if (!isOnline) {
      const message = "These messages aren’t on this phone yet.";
      return (
        <EmptyState icon="messages" color="muted" title="Not available offline" message={message} />
      );
    }
    return <QueryPlaceholder query={query} skeleton={<SkeletonBubbles />} />;
  }

  return (
    <ScrollView contentContainerClassName="grow" keyboardDismissMode="on-drag">
      {renderPlaceholder()}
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
