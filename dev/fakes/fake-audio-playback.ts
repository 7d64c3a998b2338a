import type {
  AudioPlayback,
  AudioPlayer,
  AudioPlayerStatus,
  AudioSource,
} from "@/lib/adapters/audio-playback";

export class FakeAudioPlayer implements AudioPlayer {
  status: AudioPlayerStatus = { state: "loading", positionSec: 0, durationSec: 0 };
  rate = 1;
  isReleased = false;

  constructor(
    readonly source: AudioSource,
    private readonly onStatus: (status: AudioPlayerStatus) => void,
  ) {}

  play() {
    this.emitStatus({ state: "playing" });
  }

  pause() {
    this.emitStatus({ state: "paused" });
  }

  async seekTo(positionSec: number) {
    this.emitStatus({ positionSec });
  }

  setRate(rate: number) {
    this.rate = rate;
  }

  release() {
    this.isReleased = true;
  }

  emitStatus(patch: Partial<AudioPlayerStatus>) {
    this.status = { ...this.status, ...patch };
    if (!this.isReleased) this.onStatus(this.status);
  }
}

export class FakeAudioPlayback implements AudioPlayback {
  readonly players: FakeAudioPlayer[] = [];
  isSpeakerEnabled = true;

  createPlayer(source: AudioSource, onStatus: (status: AudioPlayerStatus) => void) {
    const player = new FakeAudioPlayer(source, onStatus);
    this.players.push(player);
    return player;
  }

  async setSpeakerEnabled(isEnabled: boolean) {
    this.isSpeakerEnabled = isEnabled;
  }
}
