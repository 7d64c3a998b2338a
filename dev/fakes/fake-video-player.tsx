import { View } from "react-native";

import type { VideoPlayerProps } from "@/lib/adapters/video-player";

export function FakeVideoPlayer({ uri }: VideoPlayerProps) {
  return <View aria-label={`Fake video player: ${uri}`} />;
}
