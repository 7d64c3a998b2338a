import { ScrollView } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { useLoadedCallRecords } from "@/hooks/use-call-history";
import { useRemoteParty } from "@/hooks/use-remote-party";
import type { CallRecord } from "@/lib/call-history/call-record";
import { getRemoteIdentity } from "@/lib/directory/remote-party";

interface RedialRowProps {
  onSelect(number: string): void;
}

/** Offers the number that the user called last, in the space of the matches. */
export function RedialRow({ onSelect }: RedialRowProps) {
  const record = useLoadedCallRecords().find(({ direction }) => direction === "out");
  const number = record?.remoteNumber;
  return (
    <ScrollView className="flex-1" alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
      {record && number && <PartyRow record={record} onPress={() => onSelect(number)} />}
    </ScrollView>
  );
}

function PartyRow({ record, onPress }: { record: CallRecord; onPress(): void }) {
  const { avatarId, name, title, presence } = useRemoteParty(getRemoteIdentity(record));
  return (
    <ListRow
      aria-label={`Last called, ${title}`}
      accessibilityHint="Enters this number"
      title={title}
      subtitle="Last called"
      leading={<Avatar id={avatarId} name={name} presence={presence} />}
      trailing={<Icon name="history" size={20} color="muted" />}
      haptic="light"
      onPress={onPress}
    />
  );
}
