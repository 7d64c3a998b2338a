import type { ComponentProps } from "react";

import { Avatar } from "@/components/ui/avatar";
import { ListRow } from "@/components/ui/list-row";
import { PresenceText } from "@/components/ui/presence";
import { Text } from "@/components/ui/text";
import { usePresence } from "@/hooks/use-directory";
import { useRegionCode } from "@/hooks/use-region-code";
import type { DirectoryEntry } from "@/lib/directory/directory-entry";
import { PRESENCE_LABELS, type Presence } from "@/lib/directory/presence";
import { formatPhoneNumber, formatSavedNumber } from "@/lib/phone-number/format-phone-number";

interface DirectoryRowProps extends Partial<ComponentProps<typeof ListRow>> {
  entry: Pick<DirectoryEntry, "kind" | "id" | "name" | "numbers">;
  /** Shown until the directory has a presence for the entry, as for the user's own. */
  initialPresence?: Presence;
}

/** A colleague with live presence, or a device contact. */
export function DirectoryRow({ entry, initialPresence, ...rowProps }: DirectoryRowProps) {
  const { kind, id, name, numbers } = entry;
  const regionCode = useRegionCode();
  const presence = usePresence(kind === "colleague" ? id : null)?.presence ?? initialPresence;
  const formatNumber = kind === "colleague" ? formatPhoneNumber : formatSavedNumber;
  const numberText =
    numbers.length > 1 ? `${numbers.length} numbers` : formatNumber(numbers[0], regionCode);

  return (
    <ListRow
      aria-label={[name, presence && PRESENCE_LABELS[presence], numberText]
        .filter(Boolean)
        .join(", ")}
      title={name}
      leading={<Avatar id={id} name={name} presence={presence} />}
      subtitle={
        <Text variant="secondary" numberOfLines={1}>
          {presence && <PresenceText presence={presence} />}
          {presence ? ` · ${numberText}` : numberText}
        </Text>
      }
      {...rowProps}
    />
  );
}
