import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { IconButton } from "@/components/ui/icon-button";
import type { DirectoryEntry } from "@/lib/directory/directory-entry";

import { DirectoryRow } from "./directory-row";
import { getContactTarget, useContactActions } from "./use-contact-actions";

interface TeamRowProps {
  entry: DirectoryEntry;
  onOpenActions: (entry: DirectoryEntry) => void;
}

export const TeamRow = memo(function TeamRow({ entry, onOpenActions }: TeamRowProps) {
  const navigation = useNavigation();
  const { call } = useContactActions(getContactTarget(entry));
  const openActions = () => onOpenActions(entry);
  const openColleague = () => navigation.navigate("Colleague", { colleagueId: entry.id });

  return (
    <DirectoryRow
      entry={entry}
      onPress={entry.kind === "colleague" ? openColleague : openActions}
      onLongPress={openActions}
      actions={
        <>
          <IconButton
            icon="call"
            label={`Call ${entry.name}`}
            color="success"
            haptic="success"
            disabled={call.disabled}
            onPress={entry.numbers.length > 1 ? openActions : call.onPress}
          />
          <IconButton
            icon="more"
            label={`More actions for ${entry.name}`}
            color="muted"
            onPress={openActions}
          />
        </>
      }
    />
  );
});
