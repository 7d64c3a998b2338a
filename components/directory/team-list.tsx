import { memo, useCallback, useMemo, useState } from "react";
import { Keyboard } from "react-native";

import { PermissionBanner } from "@/components/permissions/permission-banners";
import { QueryList } from "@/components/ui/query-list";
import { SectionHeader } from "@/components/ui/section-header";
import { useDirectorySearch } from "@/hooks/use-directory";
import { useScrollToTopOnChange } from "@/hooks/use-scroll-to-top-on-change";
import type { DirectoryEntry } from "@/lib/directory/directory-entry";
import { CONTACTS_HEADING, listTeamItems, type TeamItem } from "@/lib/directory/team-items";

import { ContactsNotice } from "./contacts-notice";
import { EntrySheet } from "./entry-sheet";
import { TeamRow } from "./team-row";

/** A keystroke re-renders every mounted row, so a search mounts none outside the viewport. */
const SEARCH_DRAW_DISTANCE = 0;
const SCROLL_DRAW_DISTANCE = 250;
const MICROPHONE_BANNER = <PermissionBanner name="microphone" />;

const getItemKey = (item: TeamItem) => (typeof item === "string" ? item : item.id);
const getItemType = (item: TeamItem) => (typeof item === "string" ? "heading" : "entry");

interface TeamListProps {
  searchText: string;
  onClearSearch: () => void;
}

export const TeamList = memo(function TeamList({ searchText, onClearSearch }: TeamListProps) {
  const [sheetEntry, setSheetEntry] = useState<DirectoryEntry | null>(null);
  const { query, colleagues, contacts } = useDirectorySearch(searchText);
  const items = useMemo(() => listTeamItems(colleagues, contacts), [colleagues, contacts]);
  const listRef = useScrollToTopOnChange<TeamItem>(searchText);
  const isSearching = searchText.trim() !== "";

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
    <>
      <QueryList
        listRef={listRef}
        query={query}
        items={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        drawDistance={isSearching ? SEARCH_DRAW_DISTANCE : SCROLL_DRAW_DISTANCE}
        offlineMessage="Presence may be out of date."
        ListHeaderComponent={MICROPHONE_BANNER}
        ListFooterComponent={
          query.isLoading ? null : (
            <ContactsNotice needsHeading={!items.includes(CONTACTS_HEADING)} />
          )
        }
        emptyState={
          isSearching
            ? {
                icon: "search",
                title: "No matches",
                message: "Try another name or number.",
                action: { label: "Show everyone", onPress: onClearSearch },
              }
            : {
                icon: "team",
                title: "No colleagues yet",
                message: "They’ll appear here when your administrator adds them.",
              }
        }
      />
      {sheetEntry && <EntrySheet entry={sheetEntry} onClose={() => setSheetEntry(null)} />}
    </>
  );
});
