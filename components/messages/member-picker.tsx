import { useState } from "react";
import { Keyboard, ScrollView, View } from "react-native";

import { DirectoryRow } from "@/components/directory/directory-row";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { QueryList } from "@/components/ui/query-list";
import { SearchField } from "@/components/ui/search-field";
import { SelectionIcon } from "@/components/ui/selection-icon";
import { Text } from "@/components/ui/text";
import { useColleague, useDirectorySearch } from "@/hooks/use-directory";

import { getColleagueEmptyState } from "./colleague-empty-state";

function SelectedChip({ userId, onPress }: { userId: string; onPress(): void }) {
  const name = useColleague(userId)?.name ?? "";
  return (
    <Pressable
      aria-label={`Remove ${name}`}
      className="min-h-touch justify-center"
      onPress={onPress}
    >
      <View className="flex-row items-center gap-1 rounded-full bg-primary/tint py-1.5 pl-3 pr-2">
        <Text
          variant="secondary"
          weight="semibold"
          color="primary"
          numberOfLines={1}
          className="max-w-40"
        >
          {name}
        </Text>
        <Icon name="close" size={14} color="primary" />
      </View>
    </Pressable>
  );
}

interface MemberPickerProps {
  selectedIds: string[];
  /** Colleagues who are not offered, because they are members already. */
  excludedIds?: string[];
  onChange(selectedIds: string[]): void;
}

export function MemberPicker({ selectedIds, excludedIds = [], onChange }: MemberPickerProps) {
  const [searchText, setSearchText] = useState("");
  const { query, colleagues } = useDirectorySearch(searchText);

  function toggleMember(userId: string) {
    const otherIds = selectedIds.filter((id) => id !== userId);
    onChange(selectedIds.includes(userId) ? otherIds : [userId, ...otherIds]);
    setSearchText("");
    Keyboard.dismiss();
  }

  return (
    <View className="flex-1">
      <SearchField
        label="Search colleagues"
        value={searchText}
        className="mx-4 mb-1"
        onChangeText={setSearchText}
      />
      {selectedIds.length > 0 && (
        <View>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-2 px-4"
          >
            {selectedIds.map((id) => (
              <SelectedChip key={id} userId={id} onPress={() => toggleMember(id)} />
            ))}
          </ScrollView>
        </View>
      )}
      <QueryList
        query={query}
        items={colleagues.filter(({ id }) => !excludedIds.includes(id))}
        keyExtractor={({ id }) => id}
        emptyState={getColleagueEmptyState(searchText, "There’s no one else to add")}
        renderItem={({ item }) => {
          const isSelected = selectedIds.includes(item.id);
          return (
            <DirectoryRow
              entry={item}
              role="checkbox"
              aria-checked={isSelected}
              haptic="light"
              trailing={<SelectionIcon isSelected={isSelected} />}
              onPress={() => toggleMember(item.id)}
            />
          );
        }}
      />
    </View>
  );
}
