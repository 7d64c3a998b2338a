import type { ComponentType } from "react";

export type CameraFacing = "front" | "back";

/** The members of `MediaStreamTrack` that the app uses. */
export interface MediaTrack {
  readonly id: string;
  enabled: boolean;
}

export type MediaDirection = "sendrecv" | "inactive";

export interface Transceiver {
  /** Takes effect with the next offer and answer. */
  direction: string | null;
  readonly sender: { replaceTrack(track: MediaTrack | null): Promise<void> };
  readonly receiver: { readonly track: MediaTrack | null };
}

export interface SessionDescription {
  type: "offer" | "answer";
  sdp: string;
}

export interface IceServer {
  urls: string[];
  username: string;
  credential: string;
}

/** The members of `RTCPeerConnection` that the app uses. Received audio plays by itself. */
export interface PeerConnection {
  readonly connectionState: string;
  addEventListener(type: "connectionstatechange", listener: () => void): void;
  addTransceiver(kind: "audio" | "video", init: { direction: "sendrecv" }): Transceiver;
  createOffer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  getStats(): Promise<{ forEach(visitReport: (report: Record<string, unknown>) => void): void }>;
  close(): void;
}

export interface VideoViewProps {
  track: MediaTrack;
  isMirrored: boolean;
  /** Whether the view lies over another video view. Android needs this to order the surfaces. */
  isOverlay: boolean;
}

export interface WebRtcAdapter {
  /** Must not start an audio device: the app connects a leg while a call is still ringing. */
  createPeerConnection(iceServers: IceServer[]): PeerConnection;
  captureMicrophone(): Promise<MediaTrack>;
  captureCamera(facing: CameraFacing): Promise<MediaTrack>;
  /** Stops a captured track and frees its device. */
  releaseTrack(track: MediaTrack): void;
  /** Fills its parent with a video track, cropped to cover it. */
  VideoView: ComponentType<VideoViewProps>;
}
