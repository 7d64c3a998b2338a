import { Composer } from "@/components/messages/composer";
import { ConversationHeader } from "@/components/messages/conversation-header";
import { MessageList } from "@/components/messages/message-list";
import { SkeletonBubbles } from "@/components/messages/message-list-states";
import { EmptyState } from "@/components/ui/empty-state";
import { HeaderBar } from "@/components/ui/header-bar";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { KeyboardScreen, Screen } from "@/components/ui/screen";
import { useConversation } from "@/hooks/use-conversations";
import { hasErrorCode } from "@/lib/api/api-error";

import type { RootScreenProps } from "../navigation/routes";

const EDGES = ["top", "bottom"] as const;

export function ConversationScreen({ route, navigation }: RootScreenProps<"Conversation">) {
  const query = useConversation(route.params.conversationId);
  const conversation = query.data;

  if (hasErrorCode(query.error, "conversation_not_found", "sms_disabled")) {
    return (
      <Screen edges={EDGES}>
        <HeaderBar />
        <EmptyState
          icon="messages"
          color="muted"
          title="Conversation not available"
          message="You’re no longer a member, or your company has turned it off."
          action={{ label: "Go back", onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  if (!conversation) {
    return (
      <Screen edges={EDGES}>
        <HeaderBar />
        <QueryPlaceholder query={query} skeleton={<SkeletonBubbles />} />
      </Screen>
    );
  }

  // An alert can point this route at another conversation, which starts with fresh state.
  return (
    <KeyboardScreen key={conversation.id} edges={EDGES}>
      <ConversationHeader conversation={conversation} />
      <MessageList conversation={conversation} />
      <Composer conversation={conversation} />
    </KeyboardScreen>
  );
}
