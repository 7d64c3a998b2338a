import type { ComponentType } from "react";

export interface VideoPlayerProps {
  uri: string;
  onError(): void;
}

/** A player with the system's controls. It fills its parent and starts at once. */
export type VideoPlayer = ComponentType<VideoPlayerProps>;
