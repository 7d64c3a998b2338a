import type { IceServer, MediaTrack, WebRtcAdapter } from "@/lib/adapters/web-rtc";

export interface SentTracks {
  microphone: MediaTrack | null;
  camera: MediaTrack | null;
}

/** One peer connection to the phone server. It is negotiated once, and replaced as a whole. */
export interface MediaLeg {
  readonly sdpOffer: Promise<string>;
  readonly remoteVideoTrack: MediaTrack | null;
  getConnectionState(): string;
  applyAnswer(sdpAnswer: string): Promise<void>;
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

  return {
    sdpOffer,
    remoteVideoTrack: video?.receiver.track ?? null,
    getConnectionState: () => connection.connectionState,
    async applyAnswer(sdp) {
      await offerApplication;
      await connection.setRemoteDescription({ type: "answer", sdp });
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
