import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import { toast } from "sonner-native";

import { RadioRow } from "@/components/ui/card-row";
import { IconButton } from "@/components/ui/icon-button";
import { useStoredAudioPlayer } from "@/hooks/use-call-aware-player";
import { useHasCall } from "@/hooks/use-calls";
import { formatDateTime } from "@/lib/format/date-time";
import { formatDurationInWords } from "@/lib/format/duration";
import type { Greeting } from "@/lib/voicemail/greetings";

interface PlayingButtonProps {
  audioKey: string;
  onEnd: () => void;
}

/** Plays for as long as it is mounted. */
function PlayingButton({ audioKey, onEnd }: PlayingButtonProps) {
  const { status, hasFailed, hasCall } = useStoredAudioPlayer(audioKey, true);
  const hasEnded = hasFailed || hasCall || status.state === "finished";
  const handleEnd = useEffectEvent(() => {
    if (hasFailed) toast.error("Couldn’t load the greeting. Check your connection and try again.");
    onEnd();
  });

  useEffect(() => {
    if (hasEnded) handleEnd();
  }, [hasEnded]);

  const isPending = status.state === "loading";
  return (
    <IconButton icon="stop" label="Stop" variant="primary" isPending={isPending} onPress={onEnd} />
  );
}

interface GreetingRowProps {
  greeting: Greeting;
  isPlaying: boolean;
  isActivating: boolean;
  /** False while offline, when only playback can work. */
  canEdit: boolean;
  onPlayingChange: (isPlaying: boolean) => void;
  onActivate: () => void;
  onDelete: () => void;
}

export function GreetingRow({ greeting, canEdit, onPlayingChange, ...props }: GreetingRowProps) {
  const hasCall = useHasCall();
  const title = formatDateTime(greeting.createdAt);
  const duration = formatDurationInWords(greeting.durationSec);

  return (
    <View className="flex-row items-center pl-3">
      {props.isPlaying ? (
        <PlayingButton audioKey={greeting.audioKey} onEnd={() => onPlayingChange(false)} />
      ) : (
        <IconButton
          icon="play"
          label={`Play greeting from ${title}`}
          variant="secondary"
          disabled={hasCall}
          onPress={() => onPlayingChange(true)}
        />
      )}
      <View className="flex-1">
        <RadioRow
          title={title}
          subtitle={greeting.active ? `Active · ${duration}` : duration}
          isSelected={greeting.active}
          isPending={props.isActivating}
          disabled={!canEdit}
          onPress={props.onActivate}
        />
      </View>
      <IconButton
        icon="delete"
        label={`Delete greeting from ${title}`}
        color="muted"
        disabled={!canEdit}
        className="mr-1"
        onPress={props.onDelete}
      />
    </View>
  );
}
