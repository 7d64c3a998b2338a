import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useStore } from "zustand";

import { CountBadge } from "@/components/ui/badge";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useConversationParty } from "@/hooks/use-conversations";
import { useServices } from "@/hooks/use-services";
import { useSession } from "@/hooks/use-session";
import { PRESENCE_LABELS } from "@/lib/directory/presence";
import { formatRowTimestamp } from "@/lib/format/date-time";
import { getConversationPreview } from "@/lib/messages/conversation-preview";
import type { Conversation } from "@/lib/messages/types";

import { ConversationAvatar } from "./conversation-avatar";

export function ConversationRow({ conversation }: { conversation: Conversation }) {
  const { id, unread, lastMessageAt } = conversation;
  const navigation = useNavigation();
  const { drafts, outbox } = useServices().messages;
  const userId = useSession((session) => session.userId);
  const { title, presence } = useConversationParty(conversation);
  const draft = useStore(drafts.store, (state) => state[id]);
  const unsentItem = useStore(outbox.store, ({ items }) => {
    const unsentItems = items.filter((item) => item.conversationId === id);
    return unsentItems.find((item) => item.state === "failed") ?? unsentItems.at(-1);
  });
  const { label, text } = getConversationPreview({ conversation, userId, draft, unsentItem });
  const timestamp = formatRowTimestamp(lastMessageAt);
  const isUnread = unread > 0;
  const spokenParts = [
    title,
    presence && PRESENCE_LABELS[presence],
    isUnread && `${unread} unread`,
    label,
    text,
    timestamp,
  ];

  return (
    <ListRow
      aria-label={spokenParts.filter(Boolean).join(", ")}
      title={title}
      leading={<ConversationAvatar conversation={conversation} />}
      subtitle={
        <Text
          color={isUnread ? "foreground" : "muted"}
          weight={isUnread ? "medium" : "regular"}
          numberOfLines={1}
        >
          {label && <Text color={label === "Not sent" ? "danger" : "primary"}>{label}: </Text>}
          {text}
        </Text>
      }
      trailing={
        <View className="min-h-11 items-end gap-1 pt-0.5">
          <Text
            variant="caption"
            color={isUnread ? "primary" : "muted"}
            weight={isUnread ? "semibold" : "regular"}
            maxFontSizeMultiplier={1.3}
            isTabular
          >
            {timestamp}
          </Text>
          <CountBadge count={unread} />
        </View>
      }
      onPress={() => navigation.navigate("Conversation", { conversationId: id })}
    />
  );
}
