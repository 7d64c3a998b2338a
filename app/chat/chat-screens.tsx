import { Stack } from "../navigation/stack";
import { AddMembersScreen } from "./add-members-screen";
import { ConversationScreen } from "./conversation-screen";
import { GroupDetailsScreen } from "./group-details-screen";
import { MediaScreen } from "./media-screen";
import { NewChatScreen } from "./new-chat-screen";
import { NewGroupScreen } from "./new-group-screen";
import { NewSmsScreen } from "./new-sms-screen";
import { RenameGroupScreen } from "./rename-group-screen";

export function renderChatScreens() {
  return (
    <>
      <Stack.Screen
        name="Conversation"
        getComponent={() => ConversationScreen}
        options={{ headerShown: false }}
      />
      <Stack.Screen
        name="Media"
        getComponent={() => MediaScreen}
        options={{ headerShown: false, animation: "fade" }}
      />
      <Stack.Screen
        name="NewChat"
        getComponent={() => NewChatScreen}
        options={{ title: "New chat" }}
      />
      <Stack.Screen
        name="NewGroup"
        getComponent={() => NewGroupScreen}
        options={{ title: "New group" }}
      />
      <Stack.Screen
        name="NewSms"
        getComponent={() => NewSmsScreen}
        options={{ title: "New SMS" }}
      />
      <Stack.Screen
        name="GroupDetails"
        getComponent={() => GroupDetailsScreen}
        options={{ title: "Group details" }}
      />
      <Stack.Screen
        name="RenameGroup"
        getComponent={() => RenameGroupScreen}
        options={{ title: "Rename group" }}
      />
      <Stack.Screen
        name="AddMembers"
        getComponent={() => AddMembersScreen}
        options={{ title: "Add members" }}
      />
    </>
  );
}
