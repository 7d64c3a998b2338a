import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { MediaStream, type MediaStreamTrack, RTCView } from "react-native-webrtc";

import type { VideoViewProps } from "@/lib/adapters/web-rtc";

export function VideoView({ track, isMirrored, isOverlay }: VideoViewProps) {
  // The stream is never released. On Android that would dispose its track, which the call has
  // already disposed when this view unmounts, and disposing a track twice throws.
  const streamUrl = useMemo(() => new MediaStream([track as MediaStreamTrack]).toURL(), [track]);

  return (
    <RTCView
      style={StyleSheet.absoluteFill}
      streamURL={streamUrl}
      objectFit="cover"
      mirror={isMirrored}
      zOrder={isOverlay ? 1 : 0}
    />
  );
}
