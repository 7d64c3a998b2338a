import { View } from "react-native";

import { AudioScrubber } from "@/components/ui/audio-scrubber";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { useCallAwarePlayer } from "@/hooks/use-call-aware-player";

export function DraftPlayer({ uri, durationSec }: { uri: string; durationSec: number }) {
  const { status, isPlaying, hasCall, play, pause, seekTo } = useCallAwarePlayer(uri);
  return (
    <Card className="flex-row items-center gap-4 px-4 pb-3 pt-2">
      <IconButton
        icon={isPlaying ? "pause" : "play"}
        label={isPlaying ? "Pause" : "Play"}
        variant="primary"
        size={48}
        disabled={hasCall}
        onPress={isPlaying ? pause : play}
      />
      <View className="flex-1">
        {/* A recorder may write no duration into its file. */}
        <AudioScrubber status={{ ...status, durationSec }} onSeek={seekTo} />
      </View>
    </Card>
  );
}
