import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet";
import { useRegionCode } from "@/hooks/use-region-code";
import { useStartCall } from "@/hooks/use-start-call";
import { useToggleFavorite } from "@/hooks/use-toggle-favorite";
import type { DirectoryEntry } from "@/lib/directory/directory-entry";
import { formatSavedNumber } from "@/lib/phone-number/format-phone-number";

import { getContactTarget, useContactActions } from "./use-contact-actions";

/** Every action for an entry of Team. A device contact gets one call action for each number. */
export function EntrySheet({ entry, onClose }: { entry: DirectoryEntry; onClose: () => void }) {
  const regionCode = useRegionCode();
  const { startCall } = useStartCall();
  const { label, toggleFavorite } = useToggleFavorite(entry);
  const contactActions = useContactActions(getContactTarget(entry));

  const primaryActions: SheetAction[] =
    entry.kind === "colleague"
      ? Object.values(contactActions).filter((action) => action !== null)
      : entry.numbers.map((number) => ({
          ...contactActions.call,
          title: `Call ${formatSavedNumber(number, regionCode)}`,
          onPress: () => void startCall({ number, name: entry.name }),
        }));
  const favoriteAction: SheetAction = {
    title: label,
    icon: entry.isFavorite ? "star" : "starOutline",
    iconColor: "warning",
    haptic: "medium",
    onPress: toggleFavorite,
  };

  return (
    <ActionSheet
      isVisible
      title={entry.name}
      actions={[...primaryActions, favoriteAction]}
      onClose={onClose}
    />
  );
}
