import { useState } from "react";
import { Keyboard, Platform, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { DirectoryRow } from "@/components/directory/directory-row";
import { Avatar } from "@/components/ui/avatar";
import type { EmptyStateProps } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { QueryList } from "@/components/ui/query-list";
import { Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { SelectionIcon } from "@/components/ui/selection-icon";
import { Text } from "@/components/ui/text";
import { useCallParty } from "@/hooks/use-calls";
import { type TransferTarget, useTransferTargets } from "@/hooks/use-transfer-targets";
import type { ActiveCall } from "@/lib/calls/active-call";

import { TransferActions } from "./transfer-actions";

const NO_MATCHES_STATE: EmptyStateProps = {
  icon: "search",
  title: "No matches",
  message: "Try another name, or type an extension or a full phone number.",
};

const NO_COLLEAGUES_STATE: EmptyStateProps = {
  icon: "keypad",
  title: "Type a number",
  message: "There are no other colleagues to choose from.",
};

export function TransferPicker({ call, onClose }: { call: ActiveCall; onClose(): void }) {
  const { title } = useCallParty(call);
  const [searchText, setSearchText] = useState("");
  const [selectedTarget, setSelectedTarget] = useState<TransferTarget | null>(null);
  const { query, targets } = useTransferTargets(searchText, call.remoteUserId);

  function changeSearchText(text: string) {
    setSearchText(text);
    setSelectedTarget(null);
  }

  function renderTarget({ item: target }: { item: TransferTarget }) {
    const isSelected = target.key === selectedTarget?.key;
    const rowProps = {
      role: "radio",
      "aria-checked": isSelected,
      haptic: "light",
      trailing: <SelectionIcon isSelected={isSelected} />,
      onPress() {
        Keyboard.dismiss();
        setSelectedTarget(target);
      },
    } as const;
    if (target.entry) return <DirectoryRow entry={target.entry} {...rowProps} />;
    const leading = <Avatar id={target.key} icon="keypad" />;
    return <ListRow title={target.title} subtitle="Typed number" leading={leading} {...rowProps} />;
  }

  return (
    // An iOS sheet starts below the status bar.
    <Screen edges={Platform.OS === "ios" ? ["bottom"] : ["top", "bottom"]}>
      <View className="flex-row items-center gap-2 pb-3 pl-gutter pr-4 pt-4">
        <View className="flex-1">
          <Text role="heading" variant="title">
            Transfer call
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            From your call with {title}
          </Text>
        </View>
        <IconButton icon="close" label="Close" variant="neutral" onPress={onClose} />
      </View>
      <SearchField
        label="Name or number"
        value={searchText}
        className="mx-4 mb-2"
        onChangeText={changeSearchText}
      />
      <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
        <QueryList
          query={query}
          items={targets}
          extraData={selectedTarget}
          keyExtractor={(target) => target.key}
          renderItem={renderTarget}
          offlineMessage="You can transfer once you’re online."
          emptyState={searchText.trim() ? NO_MATCHES_STATE : NO_COLLEAGUES_STATE}
        />
        {selectedTarget && <TransferActions callId={call.id} target={selectedTarget} />}
      </KeyboardAvoidingView>
    </Screen>
  );
}
