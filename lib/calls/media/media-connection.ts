import type { MediaTrack } from "@/lib/adapters/web-rtc";
import type { Schemas } from "@/lib/api/types";

import { type ActiveCall, hasVideoMedia, isInProgress, type ServerCall } from "../active-call";
import type { AudioCodec } from "./audio-codec";
import {
  ATTEMPT_TIMEOUT_MS,
  createConnectionWatchdog,
  RETRY_DELAY_MS,
} from "./connection-watchdog";
import type { MediaLeg, SentTracks } from "./media-leg";
import { type PreparedLeg, prepareLeg, type SendPreparedOffer } from "./prepared-leg";

export type SendOffer = (
  sdpOffer: string,
  signal: AbortSignal,
) => Promise<Schemas["CallWithMedia"]>;

/** Returns no `sdpAnswer` for a leg that already has one. */
type SendLegRequest = (
  ...parameters: Parameters<SendOffer>
) => Promise<{ call: ServerCall; sdpAnswer?: string }>;

export type ConnectionStatus = "connecting" | "connected" | "reconnecting";

export interface MediaConnectionState {
  status: ConnectionStatus;
  remoteVideoTrack: MediaTrack | null;
}

export interface MediaConnection {
  /** Connects a leg without audio while the call rings, so that answering need not wait for it. */
  prepareLeg(): void;
  /** Answers on the prepared leg. Resolves to false if that is not connected, or if it fails. */
  activatePreparedLeg(sendAnswer: (legId: string) => Promise<ServerCall>): Promise<boolean>;
  /** Negotiates the first leg through `sendOffer`, which starts or answers the call. */
  connect(sendOffer: SendOffer): Promise<void>;
  /** Replaces or closes legs as the server's latest view of the call requires. */
  followCall(): void;
  handleNetworkChange(): void;
  sendTracks(tracks: SentTracks): void;
  readStats(): Promise<Record<string, unknown>[]>;
  close(): void;
}

interface MediaConnectionOptions {
  createLeg(hasVideo: boolean, onConnectionStateChange: () => void): MediaLeg;
  getCall(): ActiveCall | undefined;
  sendPreparedOffer: SendPreparedOffer;
  sendReplacementOffer: SendOffer;
  onServerCall(serverCall: ServerCall): void;
  onStateChange(changes: Partial<MediaConnectionState>): void;
  onAudioCodec(codec: AudioCodec): void;
  onTimeout(): void;
}

/** Keeps one call's media connected, by replacing its leg whenever that leg cannot serve it. */
export function createMediaConnection(options: MediaConnectionOptions): MediaConnection {
  const { getCall, onStateChange } = options;
  const watchdog = createConnectionWatchdog({ onRetry: replaceLeg, onDeadline: handleDeadline });
  /** The open legs. A replaced leg plays on until the server has switched to its successor. */
  const legs = new Set<MediaLeg>();
  let preparedLeg: PreparedLeg | undefined;
  let currentLeg: MediaLeg | undefined;
  let pendingRequest: AbortController | undefined;
  let tracks: SentTracks = { microphone: null, camera: null };

  function openLeg(hasVideo: boolean): MediaLeg {
    const leg = options.createLeg(hasVideo, () => leg === currentLeg && checkCurrentLeg());
    leg.sendTracks(tracks);
    legs.add(leg);
    return leg;
  }

  function closeLeg(leg: MediaLeg) {
    if (legs.delete(leg)) leg.close();
  }

  function checkCurrentLeg() {
    const connectionState = currentLeg?.getConnectionState();
    if (connectionState === "connected") {
      if (!pendingRequest) markConnected();
    } else if (connectionState === "disconnected" || connectionState === "failed") {
      onStateChange({ status: "reconnecting" });
      if (!pendingRequest) replaceLeg();
    }
  }

  function markConnected() {
    watchdog.stop();
    onStateChange({ status: "connected" });
  }

  /** The old leg can outlive a failed replacement, and a frozen timer can fire minutes late. */
  function handleDeadline() {
    if (currentLeg?.getConnectionState() === "connected") markConnected();
    else options.onTimeout();
  }

  /** Cancels the negotiation in flight, if any, in favor of this one. */
  async function negotiateLeg(leg: MediaLeg, sendRequest: SendLegRequest) {
    pendingRequest?.abort();
    const request = new AbortController();
    pendingRequest = request;
    try {
      const { call, sdpAnswer } = await sendRequest(await leg.sdpOffer, request.signal);
      const answerApplication = sdpAnswer && legs.has(leg) ? leg.applyAnswer(sdpAnswer) : undefined;
      options.onServerCall(call);
      await answerApplication;
    } catch (error) {
      closeLeg(leg);
      if (!request.signal.aborted) throw error;
    } finally {
      if (pendingRequest === request) pendingRequest = undefined;
    }
    if (request.signal.aborted || !legs.has(leg)) return closeLeg(leg);
    currentLeg = leg;
    const codec = leg.getAudioCodec();
    if (codec) options.onAudioCodec(codec);
    onStateChange({ remoteVideoTrack: leg.remoteVideoTrack });
    watchdog.expectConnection(ATTEMPT_TIMEOUT_MS);
    checkCurrentLeg();
    followCall();
  }

  function replaceLeg() {
    const call = getCall();
    if (!call) return;
    watchdog.expectConnection(ATTEMPT_TIMEOUT_MS);
    negotiateLeg(openLeg(hasVideoMedia(call)), options.sendReplacementOffer).catch(() => {
      if (getCall()) watchdog.expectConnection(RETRY_DELAY_MS);
    });
  }

  function followCall() {
    const call = getCall();
    if (!call) return;
    watchdog.setHeld(call.isHeld);
    if (pendingRequest) return;
    const isRestored = call.deviceSessionId !== null && !currentLeg;
    if (call.needsNewLeg || isRestored) return replaceLeg();
    if (!currentLeg || call.hasPendingLeg) return;
    for (const leg of legs) if (leg !== currentLeg) closeLeg(leg);
  }

  function discardPreparedLeg() {
    if (preparedLeg) closeLeg(preparedLeg.leg);
    preparedLeg = undefined;
  }

  function replacePreparedLeg() {
    discardPreparedLeg();
    const leg = openLeg(false);
    preparedLeg = prepareLeg(leg, options.sendPreparedOffer, () => {
      const call = getCall();
      return call !== undefined && !isInProgress(call) && legs.has(leg);
    });
  }

  return {
    prepareLeg: replacePreparedLeg,
    followCall,
    async activatePreparedLeg(sendAnswer) {
      const { leg, response } = preparedLeg ?? {};
      if (!response || leg?.getConnectionState() !== "connected") return false;
      preparedLeg = undefined;
      const sendRequest = async () => {
        const [call] = await Promise.all([
          sendAnswer(response.legId),
          leg.setAudioDirection("sendrecv", response.sdpAnswer),
        ]);
        return { call };
      };
      return negotiateLeg(leg, sendRequest).then(
        () => true,
        () => false,
      );
    },
    connect(sendOffer) {
      if (preparedLeg?.isOfferSent) discardPreparedLeg();
      const leg = preparedLeg?.leg ?? openLeg(false);
      preparedLeg = undefined;
      return negotiateLeg(leg, sendOffer);
    },
    handleNetworkChange() {
      if (preparedLeg) {
        replacePreparedLeg();
      } else if (currentLeg) {
        onStateChange({ status: "reconnecting" });
        replaceLeg();
      }
    },
    sendTracks(nextTracks) {
      tracks = nextTracks;
      legs.forEach((leg) => leg.sendTracks(tracks));
    },
    readStats: async () => (await currentLeg?.readStats()) ?? [],
    close() {
      watchdog.stop();
      legs.forEach(closeLeg);
      currentLeg = undefined;
    },
  };
}
