import { Text, type TextProps } from "@/components/ui/text";
import { useCallMedia } from "@/hooks/use-calls";
import { useElapsedSeconds } from "@/hooks/use-elapsed-seconds";
import type { ActiveCall } from "@/lib/calls/active-call";
import { getCallStatus } from "@/lib/calls/call-texts";
import { formatDuration } from "@/lib/format/duration";

/** The scale limit keeps the longest status on one line of a small phone. */
const DEFAULT_TEXT_PROPS: TextProps = {
  variant: "heading",
  weight: "medium",
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.5,
};

/** The call's timer, or its status whenever the two parties are not speaking. */
export function CallStatusText({ call, ...textProps }: { call: ActiveCall } & TextProps) {
  const status = getCallStatus(call, useCallMedia(call.id)?.status);
  if (!status) {
    return <CallTimer startMs={call.connectedAtMs ?? 0} {...DEFAULT_TEXT_PROPS} {...textProps} />;
  }
  const color = status.isInterrupted ? "warning" : "muted";
  return (
    <Text aria-live="polite" color={color} {...DEFAULT_TEXT_PROPS} {...textProps}>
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
