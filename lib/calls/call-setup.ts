import { hasErrorCode } from "@/lib/api/api-error";
import type { CoreServices } from "@/lib/core-services";
import type { Navigation } from "@/lib/navigation/navigation";

import { type ActiveCall, createActiveCall, isInProgress } from "./active-call";
import type { CallEnding } from "./call-ending";
import { CallError, getCallErrorText } from "./call-errors";
import { parseCallTarget, parseTransferTarget, requirePermission } from "./call-preconditions";
import type { CallStore } from "./call-store";
import type { SendOffer } from "./media/media-connection";
import type { GetMediaSession } from "./media/media-sessions";

export interface CallTarget {
  /** As typed, pasted or stored. */
  number: string;
  /** Shown until the server names the other party. */
  name?: string | null;
}

export interface StartCallOptions extends CallTarget {
  callerId?: string;
  isVideo?: boolean;
  /** The ID of a call that the system has already created. */
  callId?: string;
}

export interface CallSetup {
  /**
   * Resolves once the call is in the store, or an emergency number is in the phone's own dialer.
   * Rejects with a `CallError` if the call cannot start. A later failure ends the call.
   */
  startCall(options: StartCallOptions): Promise<void>;
  /** Holds `callId` and calls `target`. Rejects, with `callId` unchanged, if the server refuses. */
  startConsultation(callId: string, target: CallTarget): Promise<void>;
  /** Does nothing if the call is already answered. A failure ends the call. */
  answerCall(callId: string): Promise<void>;
}

interface CallSetupDependencies {
  core: CoreServices;
  callStore: CallStore;
  callEnding: CallEnding;
  getMediaSession: GetMediaSession;
  navigation: Navigation;
}

export function createCallSetup(dependencies: CallSetupDependencies): CallSetup {
  const { core, callStore, callEnding, getMediaSession, navigation } = dependencies;
  const { adapters, api, session } = core;

  /** The server accepts a repeat, and a connection that idled in the background often fails once. */
  async function connectMedia(callId: string, sendOffer: SendOffer) {
    await getMediaSession(callId)?.connect(async (sdpOffer, signal) => {
      try {
        return await sendOffer(sdpOffer, signal);
      } catch (error) {
        if (!hasErrorCode(error, "network_error")) throw error;
        return sendOffer(sdpOffer, signal);
      }
    });
  }

  function openCallScreen() {
    if (session.isSignedIn()) navigation.openRoute("ActiveCall");
  }

  function hasOutgoingCallTo(number: string): boolean {
    const isSameAttempt = (call: ActiveCall) =>
      call.direction === "out" && call.remoteNumber === number && call.state !== "held";
    return callStore.store.getState().calls.some(isSameAttempt);
  }

  async function startCall(options: StartCallOptions) {
    const {
      name,
      callerId,
      isVideo = false,
      callId = adapters.randomSource.createUuid(),
    } = options;
    await session.waitUntilRestored();
    const { kind, number } = parseCallTarget(core, options.number);
    if (kind === "emergency") {
      // Ends the call that the system has created for a call back from its recents, if any.
      callStore.endCall(callId, "hung_up");
      return adapters.links.openDialer(number);
    }
    if (!core.connectivity.store.getState().isOnline) {
      throw new CallError("offline", `cannot call '${number}' while offline`);
    }
    await requirePermission(core, "microphone");
    if (isVideo) await requirePermission(core, "camera");
    // A double tap must not dial twice.
    if (hasOutgoingCallTo(number)) {
      callStore.endCall(callId, "hung_up");
      return openCallScreen();
    }

    const party = { remoteNumber: number, remoteName: name ?? null };
    const video = { isVideo, isCameraOn: isVideo, isCameraEnabled: isVideo };
    callStore.addCall(createActiveCall({ id: callId, direction: "out", ...party, ...video }));
    openCallScreen();
    connectMedia(callId, (sdpOffer) =>
      api.post("/calls", { body: { callId, target: number, callerId, isVideo, sdpOffer } }),
    ).catch((error: unknown) => {
      callEnding.failCall(callId, error);
      // The server knows the emergency numbers of more regions than the app does.
      if (hasErrorCode(error, "emergency_number")) void adapters.links.openDialer(number);
    });
  }

  async function startConsultation(heldCallId: string, { number, name }: CallTarget) {
    const target = parseTransferTarget(core, number);
    const callId = adapters.randomSource.createUuid();
    const party = { remoteNumber: target, remoteName: name ?? null };
    callStore.addCall(createActiveCall({ id: callId, direction: "out", ...party }));
    try {
      await connectMedia(callId, (sdpOffer) =>
        api.post("/calls/{call_id}/consultation", {
          path: { call_id: heldCallId },
          body: { callId, target, sdpOffer },
        }),
      );
    } catch (error) {
      void callEnding.hangUpCall(callId);
      throw error;
    }
  }

  async function answerCall(callId: string) {
    const call = callStore.getCall(callId);
    if (!call || isInProgress(call)) return;
    callStore.updateCall(callId, { isAnswered: true });
    // The timer lets the answer request leave before the screen renders.
    void session.waitUntilRestored().then(() => setTimeout(openCallScreen));
    try {
      await Promise.all([session.waitUntilRestored(), requirePermission(core, "microphone")]);
      const path = { call_id: callId };
      const isAnswered = await getMediaSession(callId)?.activatePreparedLeg((legId) =>
        api.post("/calls/{call_id}/prepared-leg/answer", { path, body: { legId } }),
      );
      if (isAnswered) return;
      // This also repairs a prepared answer whose response was lost, or says why it was refused.
      await connectMedia(callId, (sdpOffer) =>
        api.post("/calls/{call_id}/answer", { path, body: { sdpOffer } }),
      );
    } catch (error) {
      handleAnswerFailure(callId, error);
    }
  }

  function handleAnswerFailure(callId: string, error: unknown) {
    if (!callStore.getCall(callId)) return;
    if (hasErrorCode(error, "call_answered_elsewhere")) {
      return callStore.endCall(callId, "answered_elsewhere");
    }
    if (hasErrorCode(error, "call_ended", "call_not_found")) {
      return callStore.endCall(callId, "remote_hung_up");
    }
    callEnding.failCall(callId, error);
    // On the lock screen nothing else can say why the call vanished.
    if (adapters.appLifecycle.isForeground()) return;
    const alert = { title: "Couldn’t answer the call", body: getCallErrorText(error) };
    void adapters.notifications.showAlert(alert);
  }

  return { startCall, startConsultation, answerCall };
}
