import { Text, type TextProps } from "@/components/ui/text";
import { useCallMedia } from "@/hooks/use-calls";
import { useElapsedSeconds } from "@/hooks/use-elapsed-seconds";
import type { ActiveCall } from "@/lib/calls/active-call";
import { getCallStatus } from "@/lib/calls/call-texts";
import { formatDuration } from "@/lib/format/duration";

/** The call's timer, or its status whenever the two parties are not speaking. */
export function CallStatusText({ call, ...textProps }: { call: ActiveCall } & TextProps) {
  const status = getCallStatus(call, useCallMedia(call.id)?.status);
  const sharedProps: TextProps = { variant: "heading", weight: "medium", numberOfLines: 1 };
  if (!status) {
    return <CallTimer startMs={call.connectedAtMs ?? 0} {...sharedProps} {...textProps} />;
  }
  const color = status.isInterrupted ? "warning" : "muted";
  return (
    <Text aria-live="polite" color={color} {...sharedProps} {...textProps}>
      {status.text}
    </Text>
  );
}

function CallTimer({ startMs, ...textProps }: { startMs: number } & TextProps) {
  return (
    <Text role="timer" color="success" isTabular {...textProps}>
      {formatDuration(useElapsedSeconds(startMs))}
    </Text>
  );
}
