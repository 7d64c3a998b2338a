/** What a test can observe of a page's media, as `window.mediaProbe`. */
export interface MediaProbe {
  /** Whether a tone of `frequencyHz` is in the received audio at this moment. */
  isToneReceived(frequencyHz: number): boolean;
  /**
   * For how long, up to 680 ms, the tone has been received without a break, or absent if
   * `isReceived` is false. It reads recorded audio, so a busy main thread does not distort it.
   */
  getToneDurationMs(frequencyHz: number, isReceived: boolean): number;
  /** Whether any audio above the noise floor is received at this moment. */
  isAudioReceived(): boolean;
  /** Adds what `element` plays to the received audio. */
  listenToElement(element: HTMLMediaElement): void;
  isMicrophoneOpen(): boolean;
  countDecodedVideoFrames(): Promise<number>;
  peerConnections: RTCPeerConnection[];
}

declare global {
  interface Window {
    mediaProbe: MediaProbe;
  }
}

/**
 * Runs in the page before the app. Replaces the microphone with a tone of `toneHz`, which also
 * bypasses the noise suppression that would remove it, and analyses all received audio.
 * Playwright serializes this function, so it cannot refer to anything outside itself.
 */
export function installMediaProbe(toneHz: number): void {
  if (location.href === "about:blank") return;
  const TONE_THRESHOLD_DB = -50;
  const FFT_SIZE = 1024;
  const WINDOW_MS = 10;
  const MIN_TONE_AMPLITUDE = 0.05;
  const audioContext = new AudioContext({ sampleRate: 48_000 });
  const analyser = new AnalyserNode(audioContext, { fftSize: FFT_SIZE, smoothingTimeConstant: 0 });
  const audioHistory = new AnalyserNode(audioContext, { fftSize: 32_768 });
  analyser.connect(audioHistory);
  const oscillator = new OscillatorNode(audioContext, { frequency: toneHz });
  const toneOutput = oscillator.connect(new GainNode(audioContext, { gain: 0.3 }));
  oscillator.start();

  const microphoneTracks: MediaStreamTrack[] = [];
  const peerConnections: RTCPeerConnection[] = [];
  // An unreferenced source node can be garbage-collected while its track is live.
  const sourceNodes: AudioNode[] = [];

  const getBrowserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async ({ audio, video } = {}) => {
    const stream = video ? await getBrowserMedia({ video }) : new MediaStream();
    if (audio) {
      const destination = audioContext.createMediaStreamDestination();
      toneOutput.connect(destination);
      for (const track of destination.stream.getAudioTracks()) {
        microphoneTracks.push(track);
        stream.addTrack(track);
      }
    }
    return stream;
  };

  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration?: RTCConfiguration) {
      super(configuration);
      peerConnections.push(this);
      this.addEventListener("track", ({ track }) => {
        if (track.kind !== "audio") return;
        const sourceNode = audioContext.createMediaStreamSource(new MediaStream([track]));
        sourceNode.connect(analyser);
        sourceNodes.push(sourceNode);
      });
    }
  };

  function readSpectrum(): Float32Array {
    const spectrum = new Float32Array(analyser.frequencyBinCount);
    analyser.getFloatFrequencyData(spectrum);
    return spectrum;
  }

  /** The Goertzel algorithm. */
  function measureAmplitude(samples: Float32Array, frequencyHz: number): number {
    const coefficient = 2 * Math.cos((2 * Math.PI * frequencyHz) / audioContext.sampleRate);
    let [current, previous] = [0, 0];
    for (const sample of samples)
      [current, previous] = [sample + coefficient * current - previous, current];
    const power = current ** 2 + previous ** 2 - coefficient * current * previous;
    return (2 * Math.sqrt(power)) / samples.length;
  }

  window.mediaProbe = {
    peerConnections,
    isToneReceived(frequencyHz) {
      const spectrum = readSpectrum();
      const binIndex = Math.round((frequencyHz * FFT_SIZE) / audioContext.sampleRate);
      const levelDb = spectrum[binIndex] ?? -Infinity;
      // A click is as loud beside the tone's bin as in it; a tone is not.
      const adjacentLevelDb = Math.min(spectrum[binIndex - 4] ?? 0, spectrum[binIndex + 4] ?? 0);
      return levelDb > TONE_THRESHOLD_DB && levelDb > adjacentLevelDb + 15;
    },
    getToneDurationMs(frequencyHz, isReceived) {
      const samples = new Float32Array(audioHistory.fftSize);
      audioHistory.getFloatTimeDomainData(samples);
      const windowSize = (WINDOW_MS * audioContext.sampleRate) / 1000;
      let durationMs = 0;
      for (let end = samples.length; end >= windowSize; end -= windowSize) {
        const amplitude = measureAmplitude(samples.subarray(end - windowSize, end), frequencyHz);
        if (amplitude > MIN_TONE_AMPLITUDE !== isReceived) break;
        durationMs += WINDOW_MS;
      }
      return durationMs;
    },
    isAudioReceived: () => readSpectrum().some((levelDb) => levelDb > TONE_THRESHOLD_DB - 15),
    listenToElement(element) {
      const sourceNode = audioContext.createMediaElementSource(element);
      sourceNode.connect(analyser);
      sourceNodes.push(sourceNode);
    },
    isMicrophoneOpen: () => microphoneTracks.some((track) => track.readyState === "live"),
    async countDecodedVideoFrames() {
      let frameCount = 0;
      for (const connection of peerConnections) {
        if (connection.connectionState !== "connected") continue;
        (await connection.getStats()).forEach((report) => {
          if (report.type === "inbound-rtp") frameCount += report.framesDecoded ?? 0;
        });
      }
      return frameCount;
    },
  };
}
