import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useRemoteParty } from "@/hooks/use-remote-party";
import { useStartCall } from "@/hooks/use-start-call";
import { getOutcomeLabel, isMissedCall, type CallRecord } from "@/lib/call-history/call-record";
import { PRESENCE_LABELS } from "@/lib/directory/presence";
import { getRemoteIdentity } from "@/lib/directory/remote-party";
import { formatTime } from "@/lib/format/date-time";
import { formatDurationInWords } from "@/lib/format/duration";

import { CallOutcomeIcon } from "./call-outcome-icon";

/** A tap calls back, and a long press opens the details. */
export const CallRecordRow = memo(function CallRecordRow({ record }: { record: CallRecord }) {
  const navigation = useNavigation();
  const { startCall, blockedReason } = useStartCall();
  const party = useRemoteParty(getRemoteIdentity(record));
  const { remoteNumber: number } = record;
  const outcome = getOutcomeLabel(record);
  const time = formatTime(record.startedAt);
  const duration = record.result === "answered" ? formatDurationInWords(record.durationSec) : null;
  const presence = party.presence ? PRESENCE_LABELS[party.presence] : null;
  const openDetails = () => navigation.navigate("CallDetails", { record });

  return (
    <ListRow
      aria-label={joinParts([party.title, outcome, duration, time, presence], ", ")}
      accessibilityHint={number ? "Calls back" : "Opens the details"}
      title={party.title}
      titleColor={isMissedCall(record) ? "danger" : "foreground"}
      leading={<Avatar id={party.avatarId} name={party.name} presence={party.presence} />}
      subtitle={
        <View className="flex-row items-center gap-1">
          <CallOutcomeIcon record={record} size={14} />
          {record.isVideo && <Icon name="video" size={15} color="muted" />}
          <Text variant="secondary" numberOfLines={1} className="shrink">
            {joinParts([duration ?? outcome, record.queueName], " · ")}
          </Text>
          {record.recordingId && <Badge label="REC" color="danger" />}
        </View>
      }
      trailing={
        <Text variant="caption" isTabular maxFontSizeMultiplier={1.3}>
          {time}
        </Text>
      }
      actions={
        <IconButton icon="info" label={`Details for ${party.title}`} onPress={openDetails} />
      }
      disabled={number !== null && blockedReason !== null}
      haptic={number ? "success" : undefined}
      onPress={number ? () => startCall({ number, name: party.name }) : openDetails}
      onLongPress={openDetails}
    />
  );
});

function joinParts(parts: (string | null)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}
