import type { Schemas } from "@/lib/api/types";

import type { FakeAuth } from "./auth-routes";
import { createCall } from "./call-factory";
import { FakeApiError, type FakeRouter } from "./router";

type Call = Schemas["Call"];

const SDP_ANSWER = "v=0\r\na=sendrecv";
const PARK_SLOT = 701;

/** Serves one user's calls. A test plays the other party through `ringUser` and `updateCall`. */
export function addCallRoutes(router: FakeRouter, auth: FakeAuth) {
  const callsById = new Map<string, Call>();
  let preparedLegCount = 0;
  const getDeviceSessionId = () => [...auth.deviceSessionIds].at(-1) ?? null;
  const listActiveCalls = () => [...callsById.values()].filter(({ state }) => state !== "ended");

  function saveCall(call: Call): Call {
    callsById.set(call.id, call);
    router.serverEvents.emit({ type: "call.updated", call });
    return call;
  }

  function getCall(callId: string): Call {
    const call = callsById.get(callId);
    if (!call) throw new FakeApiError(404, "call_not_found");
    return call;
  }

  function requireRinging(callId: string) {
    if (getCall(callId).state !== "ringing") throw new FakeApiError(409, "invalid_call_state");
  }

  function updateCall(callId: string, changes: Partial<Call>): Call {
    const call = getCall(callId);
    if (call.state === "ended") throw new FakeApiError(409, "call_ended");
    return saveCall({ ...call, ...changes, version: call.version + 1 });
  }

  function endCall(callId: string, endReason: Call["endReason"], parkSlot: number | null = null) {
    const call = getCall(callId);
    return call.endReason ? call : updateCall(callId, { state: "ended", endReason, parkSlot });
  }

  function connectCall(callId: string, changes: Partial<Call> = {}): Call {
    for (const { id, state } of listActiveCalls()) {
      if (id !== callId && state === "connected") updateCall(id, { state: "held" });
    }
    const connectedAt = getCall(callId).connectedAt ?? new Date().toISOString();
    return updateCall(callId, { state: "connected", connectedAt, canAddVideo: true, ...changes });
  }

  function startCall(callId: string, target: string, isVideo = false) {
    const outgoing = { direction: "out", deviceSessionId: getDeviceSessionId() } as const;
    const fields = { id: callId, remoteNumber: target, isVideo, isCameraOn: isVideo };
    const call = callsById.get(callId) ?? saveCall(createCall({ ...outgoing, ...fields }));
    return { call, sdpAnswer: SDP_ANSWER };
  }

  function endConsultation(callId: string, endReason: Call["endReason"]) {
    endCall(getCall(callId).consultationCallId ?? "", endReason);
  }

  const calls = {
    iceServers: [] as Schemas["IceServer"][],
    parkedCalls: [] as Schemas["ParkedCall"][],
    getCall,
    updateCall,
    connectCall,
    endCall,
    ringUser: (fields: Partial<Call> = {}) => saveCall(createCall(fields)),
  };

  router.handle("get", "/calls/active", listActiveCalls);
  router.handle("get", "/calls/{call_id}", ({ path }) => getCall(path.call_id));
  router.handle("post", "/calls", ({ body }) => startCall(body.callId, body.target, body.isVideo));
  router.handle("post", "/calls/{call_id}/answer", ({ path }) => {
    const deviceSessionId = getDeviceSessionId();
    const owner = getCall(path.call_id).deviceSessionId;
    if (owner && owner !== deviceSessionId) throw new FakeApiError(409, "call_answered_elsewhere");
    return { call: connectCall(path.call_id, { deviceSessionId }), sdpAnswer: SDP_ANSWER };
  });
  router.handle("post", "/calls/{call_id}/prepared-leg", ({ path }) => {
    requireRinging(path.call_id);
    return { legId: `leg-${++preparedLegCount}`, sdpAnswer: SDP_ANSWER };
  });
  router.handle("post", "/calls/{call_id}/prepared-leg/answer", ({ path }) => {
    requireRinging(path.call_id);
    return connectCall(path.call_id, { deviceSessionId: getDeviceSessionId() });
  });
  router.handle("post", "/calls/{call_id}/media", ({ path }) => ({
    call: updateCall(path.call_id, { needsNewLeg: false }),
    sdpAnswer: SDP_ANSWER,
  }));
  router.handle("post", "/calls/{call_id}/decline", ({ path, body }) => {
    const call = getCall(path.call_id);
    return call.state === "ringing" ? endCall(call.id, body?.isBusy ? "missed" : "declined") : call;
  });
  router.handle("post", "/calls/{call_id}/hang-up", ({ path, body }) =>
    endCall(path.call_id, body?.isMediaTimeout ? "media_timeout" : "hung_up"),
  );
  router.handle("post", "/calls/{call_id}/hold", ({ path }) =>
    updateCall(path.call_id, { state: "held" }),
  );
  router.handle("post", "/calls/{call_id}/resume", ({ path }) => connectCall(path.call_id));
  router.handle("post", "/calls/{call_id}/dtmf", ({ path }) => getCall(path.call_id));
  router.handle("post", "/calls/{call_id}/transfer", ({ path }) =>
    endCall(path.call_id, "transferred"),
  );
  router.handle("post", "/calls/{call_id}/park", ({ path }) =>
    endCall(path.call_id, "parked", PARK_SLOT),
  );
  router.handle("post", "/calls/{call_id}/consultation", ({ path, body }) => {
    updateCall(path.call_id, { state: "consulting", consultationCallId: body.callId });
    return startCall(body.callId, body.target);
  });
  router.handle("post", "/calls/{call_id}/consultation/complete", ({ path }) => {
    endConsultation(path.call_id, "transferred");
    return endCall(path.call_id, "transferred");
  });
  router.handle("post", "/calls/{call_id}/consultation/cancel", ({ path }) => {
    endConsultation(path.call_id, "hung_up");
    return connectCall(path.call_id, { consultationCallId: null });
  });
  router.handle("put", "/calls/{call_id}/recording", ({ path, body }) =>
    updateCall(path.call_id, body),
  );
  router.handle("put", "/calls/{call_id}/video", ({ path, body }) => {
    const needsNewLeg = !getCall(path.call_id).isVideo;
    return updateCall(path.call_id, { ...body, isVideo: true, needsNewLeg });
  });
  router.handle("get", "/parked-calls", () => calls.parkedCalls);
  router.handle("get", "/ice-servers", () => ({
    iceServers: calls.iceServers,
    expiresAt: new Date().toISOString(),
  }));

  return calls;
}
