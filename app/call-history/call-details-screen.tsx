import { CallOutcomeIcon } from "@/components/call-history/call-outcome-icon";
import { RecentCalls } from "@/components/call-history/recent-calls";
import { RecordingPlayer } from "@/components/call/recording-player";
import { ActionTiles } from "@/components/directory/action-tiles";
import { ProfileHeader } from "@/components/directory/profile-header";
import { CallBlockedBanner } from "@/components/permissions/call-blocked-banner";
import { CardGroup } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { Icon, type IconName } from "@/components/ui/icon";
import { ScrollScreen } from "@/components/ui/screen";
import { useLoadedCallRecords } from "@/hooks/use-call-history";
import { useRegionCode } from "@/hooks/use-region-code";
import { useRemoteParty } from "@/hooks/use-remote-party";
import { getOutcomeLabel, isMissedCall } from "@/lib/call-history/call-record";
import { getRemoteIdentity } from "@/lib/directory/remote-party";
import { formatDateTime } from "@/lib/format/date-time";
import { formatDurationInWords } from "@/lib/format/duration";
import { formatPhoneNumber } from "@/lib/phone-number/format-phone-number";

import type { RootScreenProps } from "../navigation/routes";

const renderIcon = (name: IconName) => <Icon name={name} size={20} color="muted" />;

export function CallDetailsScreen({ route }: RootScreenProps<"CallDetails">) {
  // The cached record is newer if its recording arrived after this screen opened.
  const record =
    useLoadedCallRecords().find(({ id }) => id === route.params.record.id) ?? route.params.record;
  const party = useRemoteParty(getRemoteIdentity(record));
  const regionCode = useRegionCode();
  const { remoteNumber, callerIdUsed, queueName } = record;
  const withheldCaption = remoteNumber ? null : "The caller withheld their number.";

  return (
    <ScrollScreen>
      <CallBlockedBanner />
      <ProfileHeader
        {...party}
        caption={(party.name && party.formattedNumber) ?? withheldCaption}
      />
      {remoteNumber && (
        <ActionTiles number={remoteNumber} name={party.name} colleagueId={party.colleagueId} />
      )}
      <CardGroup>
        <CardRow
          leading={<CallOutcomeIcon record={record} size={20} />}
          title={getOutcomeLabel(record)}
          titleColor={isMissedCall(record) ? "danger" : "foreground"}
          value={formatDateTime(record.startedAt)}
        />
        {record.durationSec > 0 && (
          <CardRow
            leading={renderIcon("clock")}
            title="Duration"
            value={formatDurationInWords(record.durationSec)}
          />
        )}
        <CardRow
          leading={renderIcon(record.isVideo ? "video" : "call")}
          title="Type"
          value={record.isVideo ? "Video call" : "Voice call"}
        />
        {queueName && <CardRow leading={renderIcon("queues")} title="Queue" value={queueName} />}
        {callerIdUsed && !party.colleagueId && (
          <CardRow
            leading={renderIcon("keypad")}
            title="Your caller ID"
            value={formatPhoneNumber(callerIdUsed, regionCode)}
          />
        )}
      </CardGroup>
      {record.recordingId && <RecordingPlayer fileKey={record.recordingId} />}
      {remoteNumber && (
        <RecentCalls
          title="Other calls"
          isIncluded={(other) => other.remoteNumber === remoteNumber && other.id !== record.id}
        />
      )}
    </ScrollScreen>
  );
}
