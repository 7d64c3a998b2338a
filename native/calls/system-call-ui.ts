import { Platform } from "react-native";
import RNCallKeep, { CONSTANTS, type Events } from "react-native-callkeep";

import type { SystemCallEvent, SystemCallUi } from "@/lib/adapters/system-call-ui";

import { followAudioSession } from "./audio-session";
import { createAndroidPlatform, createIosPlatform, getCallHandle } from "./call-platform";
import type { ServiceCall } from "./call-service";
import { CALLKEEP_EVENT_NAMES, type CallKeepEvent, convertCallKeepEvent } from "./callkeep-events";
import { updateScreenBehavior } from "./screen-behavior";

const AUDIO_ROUTE_TIMEOUT_MS = 2000;
const NO_MERGE_OPTIONS = { ios: { supportsGrouping: false, supportsUngrouping: false } };

interface TrackedCall extends ServiceCall {
  isConnected: boolean;
}

export function createSystemCallUi(): SystemCallUi {
  const calls = new Map<string, TrackedCall>();
  /** Keeps ended calls too: reporting one of those again would make it ring again. */
  const reportedCallIds = new Set<string>();
  const platform = Platform.OS === "ios" ? createIosPlatform() : createAndroidPlatform(calls);
  const endReasonCodes = {
    remote: CONSTANTS.END_CALL_REASONS.REMOTE_ENDED,
    failed: CONSTANTS.END_CALL_REASONS.FAILED,
    unanswered: platform.unansweredReason,
    answered_elsewhere: CONSTANTS.END_CALL_REASONS.ANSWERED_ELSEWHERE,
    declined_elsewhere: CONSTANTS.END_CALL_REASONS.DECLINED_ELSEWHERE,
  };
  let lastAudioOutput: string | null = null;

  const updateScreen = () => updateScreenBehavior([...calls.values()], lastAudioOutput);

  function handleCallsChange() {
    platform.handleCallsChange();
    updateScreen();
  }

  /** Returns `false` if the system already knows `callId`. */
  function trackCall(callId: string, call: ServiceCall): boolean {
    if (reportedCallIds.has(callId)) return false;
    reportedCallIds.add(callId);
    calls.set(callId, { ...call, isConnected: false });
    handleCallsChange();
    return true;
  }

  function changeCall(callId: string, changes: Partial<TrackedCall>) {
    const call = calls.get(callId);
    if (!call) return;
    calls.set(callId, { ...call, ...changes });
    handleCallsChange();
  }

  function removeCall(callId: string) {
    if (calls.delete(callId)) handleCallsChange();
  }

  /** Updates the adapter's own state, and returns the events for the app. */
  function handleEvent(nativeEvent: CallKeepEvent): SystemCallEvent[] {
    const { name, data } = nativeEvent;
    if (name === "RNCallKeepDidActivateAudioSession") followAudioSession(true);
    if (name === "RNCallKeepDidDeactivateAudioSession") followAudioSession(false);
    if (name === "RNCallKeepDidChangeAudioRoute") {
      lastAudioOutput = data.output;
      updateScreen();
    }
    if (name === "RNCallKeepDidDisplayIncomingCall") {
      trackCall(data.callUUID, { isRinging: true, isVideo: data.hasVideo === "1" });
    }
    if (name === "RNCallKeepProviderReset") {
      const callIds = [...calls.keys()];
      callIds.forEach(removeCall);
      return callIds.map((callId) => ({ type: "end", callId }));
    }

    const event = convertCallKeepEvent(nativeEvent);
    if (event?.type === "answer") changeCall(event.callId, { isRinging: false });
    if (event?.type === "end" || event?.type === "refuse") removeCall(event.callId);
    if (event?.type === "call_back" && event.callId !== null) {
      // Telecom creates the connection asynchronously, and drops a report that comes before it.
      if (calls.get(event.callId)?.isConnected) platform.reportConnected(event.callId);
      const isEcho = !trackCall(event.callId, { isRinging: false, isVideo: false });
      if (isEcho) return [];
    }
    return event ? [event] : [];
  }

  return {
    subscribe(listener) {
      const forwardEvent = (event: CallKeepEvent) =>
        handleEvent(event).forEach((appEvent) => listener(appEvent));
      const subscriptions = [
        RNCallKeep.addEventListener("didLoadWithEvents", (events) => events.forEach(forwardEvent)),
        ...Object.entries(CALLKEEP_EVENT_NAMES).map(([type, name]) =>
          RNCallKeep.addEventListener(type as Events, (data) =>
            forwardEvent({ name, data } as CallKeepEvent),
          ),
        ),
      ];
      platform.startEvents();
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
    reportIncomingCall(call) {
      if (!trackCall(call.callId, { isRinging: true, isVideo: call.isVideo })) return;
      RNCallKeep.displayIncomingCall(
        call.callId,
        getCallHandle(call),
        call.displayName,
        call.number === null ? "generic" : "number",
        call.isVideo,
        NO_MERGE_OPTIONS,
      );
    },
    reportOutgoingCall(call) {
      if (!trackCall(call.callId, { isRinging: false, isVideo: call.isVideo })) return;
      const handle = getCallHandle(call);
      RNCallKeep.startCall(call.callId, handle, call.displayName, "number", call.isVideo);
    },
    answerCall(callId) {
      changeCall(callId, { isRinging: false });
      RNCallKeep.answerIncomingCall(callId);
    },
    reportConnected(callId) {
      changeCall(callId, { isConnected: true });
      platform.reportConnected(callId);
    },
    updateCall(call) {
      changeCall(call.callId, { isVideo: call.isVideo });
      platform.updateCall(call);
    },
    endCall(callId, reason) {
      reportedCallIds.add(callId);
      removeCall(callId);
      if (reason === "local") RNCallKeep.endCall(callId);
      else RNCallKeep.reportEndCallWithUUID(callId, endReasonCodes[reason]);
    },
    setMuted: (callId, isMuted) => RNCallKeep.setMutedCall(callId, isMuted),
    setHeld: (callId, isHeld) => RNCallKeep.setOnHold(callId, isHeld),
    bringAppToForeground: () => RNCallKeep.backToForeground(),
    listCallIds: platform.listCallIds,
    applyPreferences: platform.applyPreferences,
    async listAudioRoutes() {
      // On iOS, listing the routes activates the audio session, which CallKit does only at answer.
      const hasStartedCall = [...calls.values()].some((call) => !call.isRinging);
      return hasStartedCall ? platform.listAudioRoutes(lastAudioOutput) : [];
    },
    selectAudioRoute: (callId, routeId) =>
      Promise.race([
        RNCallKeep.setAudioRoute(callId, routeId),
        // callkeep never settles its promise for an unknown call or route.
        new Promise<void>((resolve) => setTimeout(resolve, AUDIO_ROUTE_TIMEOUT_MS)),
      ]),
  };
}
