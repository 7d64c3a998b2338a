import type { MediaTrack, WebRtcAdapter } from "@/lib/adapters/web-rtc";

export interface CaptureDevice<Source> {
  getTrack(): MediaTrack | null;
  /** Captures `source` in place of the current one. `null` releases the device. */
  selectSource(source: Source | null): void;
}

interface CaptureDeviceOptions<Source> {
  captureTrack(source: Source): Promise<MediaTrack>;
  onTrackChange(): void;
  onError(error: unknown): void;
}

/** Holds at most one captured track, and releases a capture that finishes after it was canceled. */
export function createCaptureDevice<Source>(
  webRtc: WebRtcAdapter,
  { captureTrack, onTrackChange, onError }: CaptureDeviceOptions<Source>,
): CaptureDevice<Source> {
  let selectedSource: Source | null = null;
  let track: MediaTrack | null = null;
  let selectionCount = 0;

  function replaceTrack(nextTrack: MediaTrack | null) {
    if (nextTrack === track) return;
    if (track) webRtc.releaseTrack(track);
    track = nextTrack;
    onTrackChange();
  }

  function selectSource(source: Source | null) {
    if (source === selectedSource) return;
    selectedSource = source;
    const selectionIndex = ++selectionCount;
    const isStillSelected = () => selectionIndex === selectionCount;
    // A phone cannot open its two cameras at once, so the old track is released first.
    replaceTrack(null);
    if (source === null) return;
    captureTrack(source).then(
      (newTrack) => (isStillSelected() ? replaceTrack(newTrack) : webRtc.releaseTrack(newTrack)),
      (error: unknown) => isStillSelected() && onError(error),
    );
  }

  return { getTrack: () => track, selectSource };
}
