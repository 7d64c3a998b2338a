import { View } from "react-native";

import type { useCallAwarePlayer } from "@/hooks/use-call-aware-player";

import { AudioScrubber } from "./audio-scrubber";
import { IconButton } from "./icon-button";

/** A play button beside a scrubber, for one row of a card. */
export function PlayerRow({ player }: { player: ReturnType<typeof useCallAwarePlayer> }) {
  const { status, isPlaying, hasCall, play, pause, seekTo } = player;
  return (
    <View className="flex-row items-center gap-4 px-4 pb-3 pt-2">
      <IconButton
        icon={isPlaying ? "pause" : "play"}
        label={isPlaying ? "Pause recording" : "Play recording"}
        variant="primary"
        size={48}
        disabled={hasCall}
        isPending={status.state === "loading"}
        onPress={isPlaying ? pause : play}
      />
      <View className="flex-1">
        <AudioScrubber status={status} onSeek={seekTo} />
      </View>
    </View>
  );
}
