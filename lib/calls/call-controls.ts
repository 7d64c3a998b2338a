import type { CoreServices } from "@/lib/core-services";

import { isHeldOnServer, type ServerCall } from "./active-call";
import { parseTransferTarget, requirePermission } from "./call-preconditions";
import type { CallStore } from "./call-store";
import type { CallSync } from "./call-sync";

/** The commands of a call in progress. One that fails rejects, and the call goes on unchanged. */
export interface CallControls {
  setMuted(callId: string, isMuted: boolean): void;
  holdCall(callId: string): Promise<void>;
  /** The server holds the user's other call, so this also swaps two calls. */
  resumeCall(callId: string): Promise<void>;
  sendDigits(callId: string, digits: string): Promise<void>;
  transferCall(callId: string, number: string): Promise<void>;
  /** `callId` is the held call, here and in `cancelConsultation`. */
  completeConsultation(callId: string): Promise<void>;
  cancelConsultation(callId: string): Promise<void>;
  parkCall(callId: string): Promise<void>;
  setRecording(callId: string, isRecording: boolean): Promise<void>;
  setCameraOn(callId: string, isCameraOn: boolean): Promise<void>;
}

export function createCallControls(
  core: CoreServices,
  callStore: CallStore,
  callSync: CallSync,
): CallControls {
  const { api } = core;
  let lastDigitsRequest: Promise<unknown> = Promise.resolve();

  const getCallPath = (callId: string) => ({ path: { call_id: callId } });

  async function applyResponse(request: Promise<ServerCall>) {
    callSync.applyServerCall(await request);
  }

  async function resumeCall(callId: string) {
    const call = callStore.getCall(callId);
    if (call && isHeldOnServer(call)) {
      await applyResponse(api.post("/calls/{call_id}/resume", getCallPath(callId)));
    }
    // The system can hold a call without the server hearing of it.
    callStore.updateCall(callId, { isHeld: false });
  }

  /** Waits for the previous request, since concurrent ones can arrive in any order. */
  function sendDigits(callId: string, digits: string) {
    const request = lastDigitsRequest.then(() =>
      api.post("/calls/{call_id}/dtmf", { ...getCallPath(callId), body: { digits } }),
    );
    lastDigitsRequest = request.catch(() => undefined);
    return applyResponse(request);
  }

  async function transferCall(callId: string, number: string) {
    const body = { target: parseTransferTarget(core, number) };
    await applyResponse(api.post("/calls/{call_id}/transfer", { ...getCallPath(callId), body }));
  }

  /** The camera stops before the request is sent, and starts only after it has succeeded. */
  async function setCameraOn(callId: string, isCameraOn: boolean) {
    if (isCameraOn) await requirePermission(core, "camera");
    else callStore.updateCall(callId, { isCameraEnabled: false });
    const request = { ...getCallPath(callId), body: { isCameraOn } };
    await applyResponse(api.put("/calls/{call_id}/video", request));
    if (isCameraOn) callStore.updateCall(callId, { isCameraEnabled: true });
  }

  return {
    resumeCall,
    sendDigits,
    transferCall,
    setCameraOn,
    setMuted: (callId, isMuted) => callStore.updateCall(callId, { isMuted }),
    holdCall: (callId) => applyResponse(api.post("/calls/{call_id}/hold", getCallPath(callId))),
    parkCall: (callId) => applyResponse(api.post("/calls/{call_id}/park", getCallPath(callId))),
    completeConsultation: (callId) =>
      applyResponse(api.post("/calls/{call_id}/consultation/complete", getCallPath(callId))),
    cancelConsultation: (callId) =>
      applyResponse(api.post("/calls/{call_id}/consultation/cancel", getCallPath(callId))),
    setRecording: (callId, isRecording) =>
      applyResponse(
        api.put("/calls/{call_id}/recording", { ...getCallPath(callId), body: { isRecording } }),
      ),
  };
}
