import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { SwipeRow } from "@/components/ui/swipe-row";
import { useScaledWidth } from "@/hooks/use-scaled-width";
import { useToggleFavorite } from "@/hooks/use-toggle-favorite";
import type { DirectoryEntry } from "@/lib/directory/directory-entry";

import { DirectoryRow } from "./directory-row";
import { getContactTarget, useContactActions } from "./use-contact-actions";

/** Below this width a third button would leave too little room for the name. */
const MIN_WIDTH_FOR_MESSAGE_BUTTON = 360;

interface TeamRowProps {
  entry: DirectoryEntry;
  onOpenActions: (entry: DirectoryEntry) => void;
}

export const TeamRow = memo(function TeamRow({ entry, onOpenActions }: TeamRowProps) {
  const navigation = useNavigation();
  const { call, message } = useContactActions(getContactTarget(entry));
  const { toggleFavorite } = useToggleFavorite(entry);
  const hasRoomForMessage = useScaledWidth() >= MIN_WIDTH_FOR_MESSAGE_BUTTON;
  const openActions = () => onOpenActions(entry);
  const hasOneNumber = entry.numbers.length === 1;
  const openColleague = () => navigation.navigate("Colleague", { colleagueId: entry.id });

  return (
    <SwipeRow
      title={entry.isFavorite ? "Unstar" : "Star"}
      icon={entry.isFavorite ? "starOutline" : "star"}
      onSwipe={toggleFavorite}
    >
      <DirectoryRow
        entry={entry}
        onPress={entry.kind === "colleague" ? openColleague : openActions}
        onLongPress={openActions}
        actions={
          <>
            {message && hasRoomForMessage && (
              <IconButton
                icon="message"
                label={`Message ${entry.name}`}
                isPending={message.isPending}
                onPress={message.onPress}
              />
            )}
            <IconButton
              icon="call"
              label={`Call ${entry.name}`}
              color="success"
              haptic={hasOneNumber ? call.haptic : undefined}
              disabled={call.disabled}
              onPress={hasOneNumber ? call.onPress : openActions}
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
    </SwipeRow>
  );
});
