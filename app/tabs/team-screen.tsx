import { useCallback, useDeferredValue, useState } from "react";

import { TeamList } from "@/components/directory/team-list";
import { StatusButton } from "@/components/status/status-button";
import { TabScreen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";

export function TeamScreen() {
  return (
    <TabScreen title="Team" headerRight={<StatusButton />}>
      <TeamSearch />
    </TabScreen>
  );
}

/** Holds the search text, so that a keystroke re-renders nothing above it. */
function TeamSearch() {
  const [searchText, setSearchText] = useState("");
  const [isTyping, setIsTyping] = useState(false);
  const deferredText = useDeferredValue(searchText);
  const clearSearch = useCallback(() => setSearchText(""), []);

  return (
    <>
      <SearchField
        label="Search name or number"
        value={searchText}
        onChangeText={setSearchText}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
        className="mx-4 mb-2"
      />
      <TeamList searchText={deferredText} isTyping={isTyping} onClearSearch={clearSearch} />
    </>
  );
}
