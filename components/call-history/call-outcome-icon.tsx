import { Icon } from "@/components/ui/icon";
import { isMissedCall, type CallRecord } from "@/lib/call-history/call-record";

export function CallOutcomeIcon({ record, size }: { record: CallRecord; size: number }) {
  if (isMissedCall(record)) return <Icon name="callMissed" size={size} color="danger" />;
  const isAnswered = record.result === "answered";
  return record.direction === "in" ? (
    <Icon name="callIncoming" size={size} color={isAnswered ? "success" : "muted"} />
  ) : (
    <Icon name="callOutgoing" size={size} color={isAnswered ? "primary" : "muted"} />
  );
}
