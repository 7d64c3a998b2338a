import { ScrollView } from "react-native";

import { DirectoryRow } from "@/components/directory/directory-row";
import { useDirectorySearch } from "@/hooks/use-directory";
import { useRegionCode } from "@/hooks/use-region-code";
import { findMatchedNumber } from "@/lib/directory/search-directory";

const MAX_MATCH_COUNT = 5;

interface DialMatchesProps {
  dialText: string;
  onSelect: (number: string) => void;
}

/** The colleagues and device contacts that match the typed digits. */
export function DialMatches({ dialText, onSelect }: DialMatchesProps) {
  const { colleagues, contacts } = useDirectorySearch(dialText);
  const regionCode = useRegionCode();
  const hasDigits = /\d/.test(dialText);
  const matches = hasDigits ? colleagues.concat(contacts).slice(0, MAX_MATCH_COUNT) : [];

  return (
    <ScrollView className="flex-1" keyboardShouldPersistTaps="handled">
      {matches.map((entry) => {
        const number = findMatchedNumber(entry, dialText, regionCode);
        return (
          <DirectoryRow
            key={entry.id}
            entry={{ ...entry, numbers: [number] }}
            accessibilityHint="Enters this number"
            onPress={() => onSelect(number)}
          />
        );
      })}
    </ScrollView>
  );
}
