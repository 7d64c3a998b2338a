import { useCallback, useDeferredValue, useMemo, useState } from "react";
import { Keyboard } from "react-native";

import { ContactsNotice } from "@/components/directory/contacts-notice";
import { EntrySheet } from "@/components/directory/entry-sheet";
import { TeamRow } from "@/components/directory/team-row";
import { PermissionBanner } from "@/components/permissions/permission-banners";
import { StatusButton } from "@/components/status/status-button";
import { QueryList } from "@/components/ui/query-list";
import { TabScreen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { SectionHeader } from "@/components/ui/section-header";
import { useDirectorySearch } from "@/hooks/use-directory";
import { useScrollToTopOnChange } from "@/hooks/use-scroll-to-top-on-change";
import type { DirectoryEntry } from "@/lib/directory/directory-entry";
import { CONTACTS_HEADING, listTeamItems, type TeamItem } from "@/lib/directory/team-items";

const getItemKey = (item: TeamItem) => (typeof item === "string" ? item : item.id);
const getItemType = (item: TeamItem) => (typeof item === "string" ? "heading" : item.kind);

export function TeamScreen() {
  const [searchText, setSearchText] = useState("");
  const [sheetEntry, setSheetEntry] = useState<DirectoryEntry | null>(null);
  const deferredText = useDeferredValue(searchText);
  const { query, colleagues, contacts } = useDirectorySearch(deferredText);
  const items = useMemo(() => listTeamItems(colleagues, contacts), [colleagues, contacts]);
  const listRef = useScrollToTopOnChange<TeamItem>(deferredText);

  const openActions = useCallback((entry: DirectoryEntry) => {
    Keyboard.dismiss();
    setSheetEntry(entry);
  }, []);
  const renderItem = useCallback(
    ({ item }: { item: TeamItem }) =>
      typeof item === "string" ? (
        <SectionHeader title={item} />
      ) : (
        <TeamRow entry={item} onOpenActions={openActions} />
      ),
    [openActions],
  );

  return (
    <TabScreen title="Team" headerRight={<StatusButton />}>
      <SearchField
        label="Search name or number"
        value={searchText}
        onChangeText={setSearchText}
        className="mx-4 mb-2"
      />
      <QueryList
        listRef={listRef}
        query={query}
        items={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        offlineMessage="Presence may be out of date."
        ListHeaderComponent={<PermissionBanner name="microphone" />}
        ListFooterComponent={<ContactsNotice needsHeading={!items.includes(CONTACTS_HEADING)} />}
        emptyState={
          deferredText.trim()
            ? {
                icon: "search",
                title: "No matches",
                message: "Try another name or number.",
                action: { label: "Show everyone", onPress: () => setSearchText("") },
              }
            : {
                icon: "team",
                title: "No colleagues yet",
                message: "They’ll appear here when your administrator adds them.",
              }
        }
      />
      {sheetEntry && <EntrySheet entry={sheetEntry} onClose={() => setSheetEntry(null)} />}
    </TabScreen>
  );
}
