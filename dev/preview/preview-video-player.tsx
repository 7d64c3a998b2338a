import type { VideoPlayerProps } from "@/lib/adapters/video-player";

export function PreviewVideoPlayer({ uri, onError }: VideoPlayerProps) {
  return <video src={uri} controls autoPlay style={{ flex: 1, minHeight: 0 }} onError={onError} />;
}
