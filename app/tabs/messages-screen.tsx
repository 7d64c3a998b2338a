import { useState } from "react";
import { View } from "react-native";

import { ConversationRow } from "@/components/messages/conversation-row";
import { IconButton } from "@/components/ui/icon-button";
import { QueryList } from "@/components/ui/query-list";
import { TabScreen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useConversationList } from "@/hooks/use-conversation-list";
import { useIsSmsEnabled, useUnreadMessageCounts } from "@/hooks/use-conversations";
import type { ConversationFilter } from "@/lib/messages/types";

import type { TabScreenProps } from "../navigation/routes";

const LISTS = {
  chat: {
    route: "NewChat",
    actionLabel: "New chat",
    emptyState: {
      icon: "messages",
      title: "No chats yet",
      message: "Message a colleague, or start a group for your team.",
    },
  },
  sms: {
    route: "NewSms",
    actionLabel: "New SMS",
    emptyState: {
      icon: "sms",
      title: "No texts yet",
      message: "Text customers and partners from your company number.",
    },
  },
} as const;

export function MessagesScreen({ navigation }: TabScreenProps<"Messages">) {
  const isSmsEnabled = useIsSmsEnabled();
  const [selectedFilter, setSelectedFilter] = useState<ConversationFilter>("chat");
  const filter = isSmsEnabled ? selectedFilter : "chat";
  const [searchText, setSearchText] = useState("");
  const { query, conversations } = useConversationList(filter, searchText);
  const unreadCounts = useUnreadMessageCounts();
  const { route, actionLabel, emptyState } = LISTS[filter];
  const action = { label: actionLabel, onPress: () => navigation.navigate(route) };
  const noMatchesState = {
    icon: "search",
    title: "No matches",
    message: filter === "sms" ? "Try another name or number." : "Try another name.",
    action: { label: "Clear search", onPress: () => setSearchText("") },
  } as const;

  return (
    <TabScreen
      title="Messages"
      headerRight={<IconButton icon="compose" variant="secondary" {...action} />}
    >
      {isSmsEnabled && (
        <View className="px-4 pb-2">
          <SegmentedControl
            label="Message type"
            options={[
              { value: "chat", label: "Chat", count: unreadCounts.chat },
              { value: "sms", label: "SMS", count: unreadCounts.sms },
            ]}
            value={filter}
            isFullWidth
            onChange={setSelectedFilter}
          />
        </View>
      )}
      <SearchField
        label="Search conversations"
        value={searchText}
        className="mx-4 mb-2"
        onChangeText={setSearchText}
      />
      <QueryList
        key={filter}
        query={query}
        items={conversations}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        offlineMessage="Messages will send once you’re online."
        emptyState={searchText.trim() ? noMatchesState : { ...emptyState, action }}
      />
    </TabScreen>
  );
}
