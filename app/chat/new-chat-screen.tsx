import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { DirectoryRow } from "@/components/directory/directory-row";
import { getColleagueEmptyState } from "@/components/messages/colleague-empty-state";
import { Avatar } from "@/components/ui/avatar";
import { ListRow } from "@/components/ui/list-row";
import { QueryList } from "@/components/ui/query-list";
import { KeyboardScreen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { SectionHeader } from "@/components/ui/section-header";
import { Spinner } from "@/components/ui/spinner";
import { showMessageError } from "@/hooks/show-message-error";
import { useDirectorySearch } from "@/hooks/use-directory";
import { useServices } from "@/hooks/use-services";

import type { RootScreenProps } from "../navigation/routes";

export function NewChatScreen({ navigation }: RootScreenProps<"NewChat">) {
  const [searchText, setSearchText] = useState("");
  const { query, colleagues } = useDirectorySearch(searchText);
  const openChat = useMutation({
    mutationFn: useServices().messages.openChat,
    onSuccess: ({ id }) => navigation.replace("Conversation", { conversationId: id }),
    onError: showMessageError,
  });
  const pendingUserId = openChat.isPending ? openChat.variables : undefined;

  const newGroupRow = (
    <>
      <ListRow
        title="New group"
        titleColor="primary"
        leading={<Avatar id="" icon="group" />}
        onPress={() => navigation.replace("NewGroup")}
      />
      <SectionHeader title="Colleagues" />
    </>
  );

  return (
    <KeyboardScreen>
      <SearchField
        label="Search colleagues"
        value={searchText}
        className="mx-4 my-2"
        onChangeText={setSearchText}
      />
      <QueryList
        query={query}
        items={colleagues}
        keyExtractor={({ id }) => id}
        emptyState={getColleagueEmptyState(searchText, "No colleagues yet")}
        ListHeaderComponent={searchText === "" ? newGroupRow : null}
        renderItem={({ item }) => (
          <DirectoryRow
            entry={item}
            disabled={openChat.isPending}
            trailing={item.id === pendingUserId && <Spinner />}
            onPress={() => openChat.mutate(item.id)}
          />
        )}
      />
    </KeyboardScreen>
  );
}
