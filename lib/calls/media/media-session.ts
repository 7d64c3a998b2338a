import { createStore, type StoreApi } from "zustand/vanilla";

import type { CameraFacing, MediaTrack } from "@/lib/adapters/web-rtc";
import { hasErrorCode } from "@/lib/api/api-error";
import type { CoreServices } from "@/lib/core-services";

import type { ActiveCall } from "../active-call";
import { CallError } from "../call-errors";
import type { CallStore } from "../call-store";
import type { CallSync } from "../call-sync";
import { lastAudioCodecQuery } from "./audio-codec";
import { createCaptureDevice } from "./capture-device";
import { getCachedIceServers } from "./ice-servers";
import {
  createMediaConnection,
  type MediaConnection,
  type MediaConnectionState,
  type SendOffer,
} from "./media-connection";
import { createMediaLeg } from "./media-leg";

export interface MediaState extends MediaConnectionState {
  cameraTrack: MediaTrack | null;
  cameraFacing: CameraFacing;
}

/** One call's microphone, camera and connection. */
export interface MediaSession extends Omit<MediaConnection, "sendTracks"> {
  store: StoreApi<MediaState>;
  flipCamera(): void;
}

export interface MediaSessionDependencies {
  core: CoreServices;
  callStore: CallStore;
  callSync: CallSync;
  /** The call cannot continue. `error` is absent when the connection timed out. */
  onMediaFailure(callId: string, error?: CallError): void;
  onCameraFailure(callId: string, error: CallError): void;
}

export function createMediaSession(
  callId: string,
  { core, callStore, callSync, onMediaFailure, onCameraFailure }: MediaSessionDependencies,
): MediaSession {
  const { webRtc } = core.adapters;
  const getCall = () => callStore.getCall(callId);
  const store = createStore<MediaState>(() => ({
    status: "connecting",
    remoteVideoTrack: null,
    cameraTrack: null,
    cameraFacing: "front",
  }));

  const sendReplacementOffer: SendOffer = (sdpOffer, signal) =>
    core.api
      .post("/calls/{call_id}/media", { path: { call_id: callId }, body: { sdpOffer }, signal })
      .catch((error: unknown) => {
        // The event that explains a refusal may have been lost with the socket.
        if (!hasErrorCode(error, "network_error", "canceled")) void callSync.refreshCall(callId);
        throw error;
      });

  const connection = createMediaConnection({
    createLeg: (hasVideo, onConnectionStateChange) =>
      createMediaLeg(webRtc, {
        iceServers: getCachedIceServers(core),
        hasVideo,
        onConnectionStateChange,
      }),
    getCall,
    sendPreparedOffer: (sdpOffer) =>
      core.api.post("/calls/{call_id}/prepared-leg", {
        path: { call_id: callId },
        body: { sdpOffer },
      }),
    sendReplacementOffer,
    onServerCall: callSync.applyServerCall,
    onStateChange: store.setState,
    onAudioCodec: (codec) => core.queryClient.setQueryData(lastAudioCodecQuery.queryKey, codec),
    onTimeout: () => onMediaFailure(callId),
  });

  const microphone = createCaptureDevice<"default">(webRtc, {
    captureTrack: () => webRtc.captureMicrophone(),
    onTrackChange: sendTracks,
    onError: (error) =>
      onMediaFailure(callId, new CallError("microphone_unavailable", String(error))),
  });

  const camera = createCaptureDevice<CameraFacing>(webRtc, {
    captureTrack: (facing) => webRtc.captureCamera(facing),
    onTrackChange: sendTracks,
    onError: (error) => onCameraFailure(callId, new CallError("camera_unavailable", String(error))),
  });

  /** A disabled track sends silence. The server would take a missing track for a dead phone. */
  function applyMute() {
    const track = microphone.getTrack();
    if (track) track.enabled = !getCall()?.isMuted;
  }

  function sendTracks() {
    applyMute();
    connection.sendTracks({ microphone: microphone.getTrack(), camera: camera.getTrack() });
    store.setState({ cameraTrack: camera.getTrack() });
  }

  function followCall() {
    const call = getCall();
    if (!call) return;
    if (call.deviceSessionId !== null) microphone.selectSource("default");
    camera.selectSource(shouldCaptureCamera(call) ? store.getState().cameraFacing : null);
    applyMute();
    connection.followCall();
  }

  return {
    ...connection,
    store,
    followCall,
    connect(sendOffer) {
      // The capture runs beside the request, so that neither waits for the other.
      const negotiation = connection.connect(sendOffer);
      microphone.selectSource("default");
      return negotiation;
    },
    activatePreparedLeg(sendAnswer) {
      const activation = connection.activatePreparedLeg(sendAnswer);
      microphone.selectSource("default");
      return activation;
    },
    flipCamera() {
      const isFront = store.getState().cameraFacing === "front";
      store.setState({ cameraFacing: isFront ? "back" : "front" });
      followCall();
    },
    close() {
      connection.close();
      microphone.selectSource(null);
      camera.selectSource(null);
    },
  };
}

/** A camera that stays on during hold makes the picture take seconds to resume. */
function shouldCaptureCamera(call: ActiveCall): boolean {
  return call.isCameraEnabled && !call.isHeld && !call.isHeldByRemote;
}
