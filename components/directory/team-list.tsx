import { memo, useCallback, useMemo, useState } from "react";
import { Keyboard } from "react-native";

import { QueryList } from "@/components/ui/query-list";
import { SectionHeader } from "@/components/ui/section-header";
import { useDirectorySearch } from "@/hooks/use-directory";
import { useScrollToTopOnChange } from "@/hooks/use-scroll-to-top-on-change";
import type { DirectoryEntry } from "@/lib/directory/directory-entry";
import {
  CONTACTS_HEADING,
  FAVORITES_HEADING,
  listTeamItems,
  type TeamItem,
} from "@/lib/directory/team-items";

import { ContactsNotice } from "./contacts-notice";
import { EntrySheet } from "./entry-sheet";
import { TeamListHeader } from "./team-list-header";
import { TeamRow } from "./team-row";

// A keystroke re-renders every mounted row, those in the recycle pool included. While the user
// types, only the viewport is mounted. Dragging the list closes the keyboard and ends that.
const TYPING_DRAW_DISTANCE = 0;
const SCROLL_DRAW_DISTANCE = 250;
const RECYCLE_POOL_SIZE = 1;

const getItemKey = (item: TeamItem) => (typeof item === "string" ? item : item.id);
const getItemType = (item: TeamItem) => (typeof item === "string" ? "heading" : "entry");

interface TeamListProps {
  searchText: string;
  /** Whether the search field has the focus. */
  isTyping: boolean;
  onClearSearch: () => void;
}

export const TeamList = memo(function TeamList({
  searchText,
  isTyping,
  onClearSearch,
}: TeamListProps) {
  const [sheetEntry, setSheetEntry] = useState<DirectoryEntry | null>(null);
  const { query, colleagues, contacts } = useDirectorySearch(searchText);
  const items = useMemo(() => listTeamItems(colleagues, contacts), [colleagues, contacts]);
  const listRef = useScrollToTopOnChange<TeamItem>(searchText);
  const isSearching = searchText.trim() !== "";
  const hasFavoritesHint = !isSearching && colleagues.length > 0 && items[0] !== FAVORITES_HEADING;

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
        drawDistance={isTyping ? TYPING_DRAW_DISTANCE : SCROLL_DRAW_DISTANCE}
        maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
        offlineMessage="Presence may be out of date."
        ListHeaderComponent={<TeamListHeader hasFavoritesHint={hasFavoritesHint} />}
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
