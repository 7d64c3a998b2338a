import { StackActions, useNavigation } from "@react-navigation/native";

import { CardGroup } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { useLoadedCallRecords } from "@/hooks/use-call-history";
import { getOutcomeLabel, isMissedCall, type CallRecord } from "@/lib/call-history/call-record";
import { formatDateTime } from "@/lib/format/date-time";
import { formatDurationInWords } from "@/lib/format/duration";

import { CallOutcomeIcon } from "./call-outcome-icon";

const MAX_RECORD_COUNT = 3;

interface RecentCallsProps {
  title: string;
  isIncluded: (record: CallRecord) => boolean;
}

function formatSubtitle({ startedAt, durationSec }: CallRecord): string {
  const time = formatDateTime(startedAt);
  return durationSec > 0 ? `${time} · ${formatDurationInWords(durationSec)}` : time;
}

/** The latest matching calls among the loaded history. Renders nothing if there are none. */
export function RecentCalls({ title, isIncluded }: RecentCallsProps) {
  const navigation = useNavigation();
  const records = useLoadedCallRecords().filter(isIncluded).slice(0, MAX_RECORD_COUNT);
  if (records.length === 0) return null;

  return (
    <CardGroup title={title}>
      {records.map((record) => (
        <CardRow
          key={record.id}
          leading={<CallOutcomeIcon record={record} size={20} />}
          title={getOutcomeLabel(record)}
          titleColor={isMissedCall(record) ? "danger" : "foreground"}
          subtitle={formatSubtitle(record)}
          onPress={() => navigation.dispatch(StackActions.push("CallDetails", { record }))}
        />
      ))}
    </CardGroup>
  );
}
