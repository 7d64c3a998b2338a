import { useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";

import type { VideoPlayerProps } from "@/lib/adapters/video-player";

export function SystemVideoPlayer({ uri, onError }: VideoPlayerProps) {
  const player = useVideoPlayer(uri, (newPlayer) => newPlayer.play());
  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "error") onError();
  });
  return <VideoView player={player} style={{ flex: 1 }} />;
}
