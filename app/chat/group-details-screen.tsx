import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";

import { DirectoryRow } from "@/components/directory/directory-row";
import { ConversationAvatar } from "@/components/messages/conversation-avatar";
import { Avatar } from "@/components/ui/avatar";
import { CardGroup } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { ListRow } from "@/components/ui/list-row";
import { QueryList } from "@/components/ui/query-list";
import { Screen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { showMessageError } from "@/hooks/show-message-error";
import { useConversation } from "@/hooks/use-conversations";
import { useDirectorySearch } from "@/hooks/use-directory";
import { useIsOnline } from "@/hooks/use-is-online";
import { useMe } from "@/hooks/use-me";
import { useServices } from "@/hooks/use-services";
import { formatMemberCount } from "@/lib/messages/format-member-count";

import type { RootScreenProps } from "../navigation/routes";

export function GroupDetailsScreen({ route, navigation }: RootScreenProps<"GroupDetails">) {
  const { conversationId } = route.params;
  const { messages } = useServices();
  const isOnline = useIsOnline();
  const groupQuery = useConversation(conversationId);
  const group = groupQuery.data;
  const me = useMe().data;
  const { query: directoryQuery, colleagues } = useDirectorySearch("");
  const members = colleagues.filter(({ id }) => group?.memberIds.includes(id));
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);
  const leaveGroup = useMutation({
    mutationFn: () => messages.leaveGroup(conversationId),
    onSuccess: () => navigation.popToTop(),
    onError: showMessageError,
    onSettled: () => setIsConfirmingLeave(false),
  });

  const header = group && me && (
    <>
      <View className="items-center gap-1 px-gutter pb-5 pt-2">
        <ConversationAvatar conversation={group} size={96} />
        <Text role="heading" variant="title" className="mt-2 text-center">
          {group.title}
        </Text>
        <Text color="muted">{formatMemberCount(group.memberIds.length)}</Text>
      </View>
      <View className="px-4 pb-1">
        <CardGroup>
          <CardRow
            icon="compose"
            title="Rename"
            disabled={!isOnline}
            onPress={() =>
              navigation.navigate("RenameGroup", { conversationId, name: group.title })
            }
          />
          <CardRow
            icon="add"
            iconColor="success"
            title="Add members"
            disabled={!isOnline}
            onPress={() => navigation.navigate("AddMembers", { conversationId })}
          />
          <CardRow
            icon="signOut"
            iconColor="danger"
            title="Leave group"
            titleColor="danger"
            accessory={null}
            disabled={!isOnline}
            onPress={() => setIsConfirmingLeave(true)}
          />
        </CardGroup>
      </View>
      <SectionHeader title="Members" />
      <ListRow
        role="none"
        disabled
        title={me.extension.displayName}
        subtitle="You"
        leading={<Avatar id={me.account.id} name={me.extension.displayName} />}
      />
    </>
  );

  return (
    <Screen>
      <QueryList
        query={group && !groupQuery.isError ? directoryQuery : groupQuery}
        offlineMessage="Connect to change this group."
        items={members}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        emptyState={{
          icon: "team",
          title: "No one else is here",
          message: "Add members to keep the group going.",
        }}
        renderItem={({ item }) => (
          <DirectoryRow
            entry={item}
            onPress={() => navigation.navigate("Colleague", { colleagueId: item.id })}
          />
        )}
      />
      <ConfirmDialog
        isVisible={isConfirmingLeave}
        title="Leave this group?"
        message="You’ll lose its messages and files. A member can add you again."
        confirmLabel="Leave"
        isDestructive
        isPending={leaveGroup.isPending}
        onConfirm={() => leaveGroup.mutate()}
        onCancel={() => setIsConfirmingLeave(false)}
      />
    </Screen>
  );
}
