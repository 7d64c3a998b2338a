import { CardGroup } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { Icon, type IconName } from "@/components/ui/icon";
import { useRegionCode } from "@/hooks/use-region-code";
import {
  type CallRecord,
  getEndingLabel,
  getOutcomeLabel,
  isMissedCall,
} from "@/lib/call-history/call-record";
import { formatDateTime } from "@/lib/format/date-time";
import { formatDurationInWords } from "@/lib/format/duration";
import { formatPhoneNumber } from "@/lib/phone-number/format-phone-number";

import { CallOutcomeIcon } from "./call-outcome-icon";

const renderIcon = (name: IconName) => <Icon name={name} size={20} color="muted" />;

export function CallRecordCard({ record }: { record: CallRecord }) {
  const regionCode = useRegionCode();
  const { callerIdUsed, queueName } = record;
  const ending = getEndingLabel(record);

  return (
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
      {ending && <CardRow leading={renderIcon("callEnd")} title="Ended" value={ending} />}
      <CardRow
        leading={renderIcon(record.isVideo ? "video" : "call")}
        title="Type"
        value={record.isVideo ? "Video call" : "Voice call"}
      />
      {queueName && <CardRow leading={renderIcon("queues")} title="Queue" value={queueName} />}
      {callerIdUsed && !record.remoteUserId && (
        <CardRow
          leading={renderIcon("callerId")}
          title="Your caller ID"
          value={formatPhoneNumber(callerIdUsed, regionCode)}
        />
      )}
    </CardGroup>
  );
}
