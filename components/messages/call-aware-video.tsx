import { useState } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { useHasCall } from "@/hooks/use-calls";
import { useAdapters } from "@/hooks/use-services";
import type { VideoPlayerProps } from "@/lib/adapters/video-player";

/**
 * Has no player during a call. Pausing is not enough: on iOS, each play and pause in expo-video
 * switches the audio session to playback only, which takes the microphone from the call.
 */
export function CallAwareVideo(props: VideoPlayerProps) {
  const { VideoPlayer } = useAdapters();
  const hasCall = useHasCall();
  const [isInterrupted, setIsInterrupted] = useState(hasCall);
  if (hasCall && !isInterrupted) setIsInterrupted(true);

  if (!isInterrupted) return <VideoPlayer {...props} />;
  return (
    <EmptyState
      icon="video"
      color="muted"
      title={hasCall ? "Video unavailable" : "Ready to play"}
      message={hasCall ? "You can watch this video after your call." : undefined}
      action={hasCall ? undefined : { label: "Play", onPress: () => setIsInterrupted(false) }}
    />
  );
}
