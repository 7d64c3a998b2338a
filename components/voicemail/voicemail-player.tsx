import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";

import { AudioScrubber } from "@/components/ui/audio-scrubber";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useStoredAudioPlayer } from "@/hooks/use-call-aware-player";
import { useIsOnline } from "@/hooks/use-is-online";
import { useAdapters } from "@/hooks/use-services";

const NEXT_RATE: Record<number, number> = { 1: 1.5, 1.5: 2, 2: 0.75, 0.75: 1 };

function useSpeaker() {
  const { audioPlayback } = useAdapters();
  const [isEnabled, setIsEnabled] = useState(true);

  // The route applies to every player, so the earpiece lasts only as long as this one.
  useEffect(() => {
    if (isEnabled) return;
    void audioPlayback.setSpeakerEnabled(false);
    return () => void audioPlayback.setSpeakerEnabled(true);
  }, [audioPlayback, isEnabled]);

  return { isEnabled, toggle: () => setIsEnabled(!isEnabled) };
}

interface VoicemailPlayerProps {
  audioKey: string;
  shouldAutoplay: boolean;
}

export function VoicemailPlayer(props: VoicemailPlayerProps) {
  const [attemptIndex, setAttemptIndex] = useState(0);
  return <Player key={attemptIndex} {...props} onRetry={() => setAttemptIndex(attemptIndex + 1)} />;
}

function Player({ audioKey, shouldAutoplay, onRetry }: VoicemailPlayerProps & { onRetry(): void }) {
  const player = useStoredAudioPlayer(audioKey, shouldAutoplay);
  const speaker = useSpeaker();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [rate, setRate] = useState(1);
  const isLoading = player.status.state === "loading";
  const applyRate = useEffectEvent(player.setRate);
  const pausePlayer = useEffectEvent(player.pause);

  useEffect(() => {
    if (!isLoading) applyRate(rate);
  }, [isLoading, rate]);

  // Autoplay can also start behind another screen, after a slow download.
  useEffect(() => {
    if (!isFocused) pausePlayer();
  }, [isFocused, player.isPlaying]);

  function retryLoading() {
    player.discardCopy();
    onRetry();
  }

  if (player.hasFailed) {
    return (
      <Banner
        icon="warning"
        title="Couldn’t load the audio"
        message={isOnline ? undefined : "It isn’t on this phone yet."}
        className=""
        action={{ label: "Retry", onPress: retryLoading }}
      />
    );
  }

  return (
    <Card className="gap-1 px-4 pb-4 pt-2">
      <AudioScrubber status={player.status} onSeek={player.seekTo} />
      <View className="flex-row items-center justify-center gap-8">
        <Pressable
          aria-label={`Playback speed, ${rate}×`}
          haptic="light"
          className="size-[52px] items-center justify-center rounded-full bg-control"
          onPress={() => setRate(NEXT_RATE[rate] ?? 1)}
        >
          <Text variant="secondary" weight="bold" color="foreground" maxFontSizeMultiplier={1.2}>
            {rate}×
          </Text>
        </Pressable>
        <IconButton
          icon={player.isPlaying ? "pause" : "play"}
          label={player.isPlaying ? "Pause" : "Play"}
          variant="primary"
          size={64}
          haptic="light"
          isPending={isLoading}
          disabled={player.hasCall}
          onPress={player.isPlaying ? player.pause : player.play}
        />
        <IconButton
          role="switch"
          aria-checked={speaker.isEnabled}
          icon={speaker.isEnabled ? "speaker" : "earpiece"}
          label="Speaker"
          variant={speaker.isEnabled ? "secondary" : "neutral"}
          size={52}
          haptic="medium"
          disabled={player.hasCall}
          onPress={speaker.toggle}
        />
      </View>
      {player.hasCall && (
        <Text variant="secondary" className="mt-2 text-center">
          You can listen after your call.
        </Text>
      )}
    </Card>
  );
}
