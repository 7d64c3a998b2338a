import { type AudioRecorder, RECORDING_STATUS_INTERVAL_MS } from "@/lib/adapters/audio-recorder";

function measureLevelDb(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

export const browserAudioRecorder: AudioRecorder = {
  async startRecording(onStatus) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const audioContext = new AudioContext();
    const sourceNode = audioContext.createMediaStreamSource(stream);
    const analyser = new AnalyserNode(audioContext);
    sourceNode.connect(analyser);
    const recorder = new MediaRecorder(stream);
    const data = new Promise<Blob>((resolve) => {
      recorder.ondataavailable = (event) => resolve(event.data);
    });
    recorder.start();
    const startTime = performance.now();
    const timer = setInterval(() => {
      const durationSec = (performance.now() - startTime) / 1000;
      onStatus({ durationSec, levelDb: measureLevelDb(analyser) });
    }, RECORDING_STATUS_INTERVAL_MS);

    return {
      async stop() {
        clearInterval(timer);
        recorder.stop();
        const blob = await data;
        sourceNode.disconnect();
        stream.getTracks().forEach((track) => track.stop());
        await audioContext.close();
        const uri = URL.createObjectURL(blob);
        return { uri, name: "greeting", mime: blob.type, sizeBytes: blob.size };
      },
    };
  },
};
