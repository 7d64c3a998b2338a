import Slider from "@react-native-community/slider";
import { useState } from "react";
import { View } from "react-native";

import { useColors } from "@/hooks/use-colors";
import type { AudioPlayerStatus } from "@/lib/adapters/audio-playback";
import { formatDuration, formatDurationInWords } from "@/lib/format/duration";

import { Text } from "./text";

interface AudioScrubberProps {
  status: AudioPlayerStatus;
  onSeek(positionSec: number): unknown;
}

/** A position slider above the elapsed and the remaining time. */
export function AudioScrubber({ status, onSeek }: AudioScrubberProps) {
  const colors = useColors();
  const [dragPositionSec, setDragPositionSec] = useState<number | null>(null);
  const { durationSec } = status;
  const positionSec = dragPositionSec ?? status.positionSec;

  async function finishDrag(targetSec: number) {
    await onSeek(targetSec);
    setDragPositionSec(null);
  }

  return (
    <View>
      <Slider
        accessibilityLabel="Playback position"
        aria-valuetext={formatDurationInWords(positionSec)}
        style={{ height: 44 }}
        value={positionSec}
        maximumValue={durationSec || 1}
        disabled={durationSec === 0}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        onSlidingStart={setDragPositionSec}
        onValueChange={(valueSec) =>
          setDragPositionSec((dragged) => (dragged === null ? null : valueSec))
        }
        onSlidingComplete={finishDrag}
      />
      <View className="-mt-2 flex-row justify-between" pointerEvents="none">
        <Text variant="caption" isTabular>
          {formatDuration(positionSec)}
        </Text>
        <Text variant="caption" isTabular>
          −{formatDuration(durationSec - Math.floor(positionSec))}
        </Text>
      </View>
    </View>
  );
}
