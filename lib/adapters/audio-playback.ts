/** A URL that needs no request headers, or the module ID of a bundled sound file. */
export type AudioSource = { url: string } | { assetId: number };

export interface AudioPlayerStatus {
  state: "loading" | "paused" | "playing" | "finished" | "failed";
  positionSec: number;
  /** 0 until the source has loaded. */
  durationSec: number;
}

export interface AudioPlayer {
  /** Plays from the current position, as soon as the source has loaded. */
  play(): void;
  pause(): void;
  seekTo(positionSec: number): Promise<void>;
  /** Sets the speed without changing the pitch. 1 is the normal speed. */
  setRate(rate: number): void;
  /** Stops playback and frees the player. No status follows. */
  release(): void;
}

/** Plays recordings, voicemail, greetings and ringtone previews. */
export interface AudioPlayback {
  /** Starts loading `source`. `onStatus` is called on each change, and often while playing. */
  createPlayer(source: AudioSource, onStatus: (status: AudioPlayerStatus) => void): AudioPlayer;
  /** Routes all players to the speaker, which is the default, or to the earpiece. */
  setSpeakerEnabled(isEnabled: boolean): Promise<void>;
}
