import { mediaDevices, type MediaStreamTrack, RTCPeerConnection } from "react-native-webrtc";

import type { MediaTrack, WebRtcAdapter } from "@/lib/adapters/web-rtc";

import { VideoView } from "./video-view";

type Constraints = Parameters<typeof mediaDevices.getUserMedia>[0];

async function captureTrack(constraints: Constraints): Promise<MediaTrack> {
  const stream = await mediaDevices.getUserMedia(constraints);
  const [track] = stream.getTracks();
  stream.release(false);
  if (!track) throw new Error(`getUserMedia(${JSON.stringify(constraints)}) returned no track`);
  return track;
}

export const webRtc: WebRtcAdapter = {
  createPeerConnection: (iceServers) => new RTCPeerConnection({ iceServers }),
  captureMicrophone: () => captureTrack({ audio: true }),
  captureCamera: (facing) =>
    captureTrack({ video: { facingMode: facing === "front" ? "user" : "environment" } }),
  releaseTrack(track) {
    // `stop()` only disables the track. `release()` frees the device.
    (track as MediaStreamTrack).release();
  },
  VideoView,
};
