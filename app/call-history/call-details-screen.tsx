import { CallRecordCard } from "@/components/call-history/call-record-card";
import { RecentCalls } from "@/components/call-history/recent-calls";
import { RecordingPlayer } from "@/components/call-history/recording-player";
import { ActionTiles } from "@/components/directory/action-tiles";
import { ProfileHeader } from "@/components/directory/profile-header";
import { CallBlockedBanner } from "@/components/permissions/call-blocked-banner";
import { ScrollScreen } from "@/components/ui/screen";
import { useCurrentCallRecord } from "@/hooks/use-call-history";
import { useRemoteParty } from "@/hooks/use-remote-party";
import { getRemoteIdentity } from "@/lib/directory/remote-party";

import type { RootScreenProps } from "../navigation/routes";

export function CallDetailsScreen({ route }: RootScreenProps<"CallDetails">) {
  const record = useCurrentCallRecord(route.params.record);
  const party = useRemoteParty(getRemoteIdentity(record));
  const { remoteNumber } = record;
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
      <CallRecordCard record={record} />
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
