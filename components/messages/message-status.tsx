import { View } from "react-native";
import { useStore } from "zustand";

import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useServices } from "@/hooks/use-services";
import { formatTime } from "@/lib/format/date-time";
import type { BubbleRow } from "@/lib/messages/timeline";

function UploadProgress({ progress }: { progress: number }) {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Uploading"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="flex-row items-center gap-2 px-1 pt-1"
    >
      <View className="h-1 w-24 overflow-hidden rounded-full bg-primary/20">
        <View className="h-full bg-primary-fill" style={{ width: `${percent}%` }} />
      </View>
      <Text variant="caption" isTabular>
        {percent}%
      </Text>
    </View>
  );
}

/** The line under a bubble: its upload's progress, or the time and state of its group. */
export function MessageStatus({ row }: { row: BubbleRow }) {
  const { id, state, sentAt, isOwn, isNewest, isLastInGroup } = row;
  const { progressStore } = useServices().messages.outbox;
  const progress = useStore(progressStore, (uploads) => uploads[id]);
  if (progress !== undefined) return <UploadProgress progress={progress} />;
  if (!isLastInGroup) return null;

  const isSending = state === "sending";
  const isConfirmed = state === "sent" && isOwn && isNewest;
  return (
    <View className="flex-row items-center gap-1 px-1 pt-1">
      {!isSending && (
        <Text variant="caption" isTabular>
          {formatTime(sentAt)}
        </Text>
      )}
      {(isSending || isConfirmed) && (
        <>
          <Icon name={isSending ? "clock" : "check"} size={12} color="muted" />
          <Text variant="caption" aria-live="polite">
            {isSending ? "Sending…" : "Sent"}
          </Text>
        </>
      )}
    </View>
  );
}

interface FailedStatusProps {
  failureText?: string;
  /** Absent for a colleague's SMS in a shared thread. */
  onRetry?: () => void;
}

export function FailedStatus({ failureText, onRetry }: FailedStatusProps) {
  return (
    <Pressable disabled={!onRetry} className="min-h-touch px-1 pt-1" onPress={onRetry}>
      <View className="flex-row items-center justify-end gap-1">
        <Icon name="error" size={14} color="danger" />
        <Text
          variant="caption"
          weight="semibold"
          color="danger"
          aria-live="polite"
          className="shrink"
        >
          {onRetry ? "Failed to send. Tap to retry" : "Failed to send"}
        </Text>
      </View>
      {failureText && (
        <Text variant="caption" className="text-right">
          {failureText}
        </Text>
      )}
    </Pressable>
  );
}
