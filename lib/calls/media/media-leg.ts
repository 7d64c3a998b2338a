import type { IceServer, MediaDirection, MediaTrack, WebRtcAdapter } from "@/lib/adapters/web-rtc";

import { type AudioCodec, findAudioCodec } from "./audio-codec";

export interface SentTracks {
  microphone: MediaTrack | null;
  camera: MediaTrack | null;
}

/** One peer connection to the phone server. The server sees one offer, and replaces it as a whole. */
export interface MediaLeg {
  readonly sdpOffer: Promise<string>;
  readonly remoteVideoTrack: MediaTrack | null;
  getConnectionState(): string;
  /** Returns `undefined` until an answer is applied. */
  getAudioCodec(): AudioCodec | undefined;
  applyAnswer(sdpAnswer: string): Promise<void>;
  /**
   * Runs an offer and answer on this device alone, with `direction` in both. The server's
   * `sdpAnswer` is reused, so ICE and DTLS start once and then stay connected.
   */
  setAudioDirection(direction: MediaDirection, sdpAnswer: string): Promise<void>;
  sendTracks(tracks: SentTracks): void;
  readStats(): Promise<Record<string, unknown>[]>;
  close(): void;
}

interface MediaLegOptions {
  iceServers: IceServer[];
  hasVideo: boolean;
  onConnectionStateChange(): void;
}

/**
 * Starts an offer that has neither tracks nor candidates, so it waits for no capture device and no
 * ICE gathering. The phone server learns this device's address from its connectivity checks.
 */
export function createMediaLeg(webRtc: WebRtcAdapter, options: MediaLegOptions): MediaLeg {
  const connection = webRtc.createPeerConnection(options.iceServers);
  const audio = connection.addTransceiver("audio", { direction: "sendrecv" });
  const video = options.hasVideo
    ? connection.addTransceiver("video", { direction: "sendrecv" })
    : null;
  connection.addEventListener("connectionstatechange", options.onConnectionStateChange);

  const sdpOffer = connection.createOffer().then(({ sdp = "" }) => sdp);
  const offerApplication = sdpOffer.then((sdp) =>
    connection.setLocalDescription({ type: "offer", sdp }),
  );
  // `applyAnswer` reports this failure. A leg that is closed unused has no caller to tell.
  offerApplication.catch(ignoreClosedConnection);
  let appliedAnswer = "";

  async function applyAnswer(sdp: string) {
    await offerApplication;
    await connection.setRemoteDescription({ type: "answer", sdp });
    appliedAnswer = sdp;
  }

  return {
    sdpOffer,
    remoteVideoTrack: video?.receiver.track ?? null,
    getConnectionState: () => connection.connectionState,
    getAudioCodec: () => findAudioCodec(appliedAnswer),
    applyAnswer,
    async setAudioDirection(direction, sdpAnswer) {
      await offerApplication;
      // libwebrtc starts playout by the local direction alone, whatever the answer says.
      audio.direction = direction;
      const { sdp = "" } = await connection.createOffer();
      await connection.setLocalDescription({ type: "offer", sdp });
      await applyAnswer(sdpAnswer.replace("a=sendrecv", `a=${direction}`));
    },
    sendTracks({ microphone, camera }) {
      audio.sender.replaceTrack(microphone).catch(ignoreClosedConnection);
      video?.sender.replaceTrack(camera).catch(ignoreClosedConnection);
    },
    async readStats() {
      const reports: Record<string, unknown>[] = [];
      (await connection.getStats()).forEach((report) => reports.push(report));
      return reports;
    },
    close: () => connection.close(),
  };
}

function ignoreClosedConnection() {}
