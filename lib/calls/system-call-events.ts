import type { SystemCallEvent } from "@/lib/adapters/system-call-ui";
import type { CoreServices } from "@/lib/core-services";

import { createActiveCall } from "./active-call";
import type { AudioRoutes } from "./audio-routes";
import type { CallControls } from "./call-controls";
import type { CallEnding } from "./call-ending";
import type { CallSetup } from "./call-setup";
import type { CallStore } from "./call-store";
import type { SystemCallReporter } from "./system-call-reporter";

interface SystemCallEventDependencies {
  core: CoreServices;
  callStore: CallStore;
  reporter: SystemCallReporter;
  audioRoutes: AudioRoutes;
  commands: CallSetup & CallEnding & CallControls;
  onError(error: unknown): void;
}

/** Runs the actions on the system's call screen through the same commands as the app's buttons. */
export function subscribeToSystemCallEvents(dependencies: SystemCallEventDependencies): void {
  const { core, callStore, reporter, audioRoutes, commands, onError } = dependencies;
  const { session, adapters, realtime } = core;

  /** Native code rings from the push, so an action can come before the app knows the call. */
  function addRingingCall(callId: string) {
    if (callStore.getCall(callId) || callStore.getEndReason(callId)) return;
    reporter.recordSystemCall(callId);
    callStore.addCall(createActiveCall({ id: callId, direction: "in" }));
  }

  function answerCall(callId: string) {
    addRingingCall(callId);
    if (!reporter.recordSystemChange(callId, "isAnswered", true)) return;
    void commands.answerCall(callId);
    adapters.systemCallUi.bringAppToForeground();
  }

  /** The system has already stopped or restored the audio, whatever the server will say. */
  async function setHeld(callId: string, isHeld: boolean) {
    if (!reporter.recordSystemChange(callId, "isHeld", isHeld)) return;
    callStore.updateCall(callId, { isHeld });
    // `startSystemHoldRequests` tells the server of a hold.
    if (isHeld) return;
    await commands.resumeCall(callId).catch((error: unknown) => {
      callStore.updateCall(callId, { isHeld: true });
      throw error;
    });
  }

  async function callBack(number: string, systemCallId: string | null) {
    const callId = systemCallId ?? adapters.randomSource.createUuid();
    await session.waitUntilRestored();
    if (!session.isSignedIn()) return callStore.endCall(callId, "failed");
    // On Android the app stays in the background, where an earlier failure still counts as offline.
    realtime.checkConnection();
    await commands.startCall({ number, callId }).catch((error: unknown) => {
      callStore.endCall(callId, "failed");
      throw error;
    });
  }

  async function handleEvent(event: SystemCallEvent) {
    switch (event.type) {
      case "answer":
        return answerCall(event.callId);
      case "end":
        addRingingCall(event.callId);
        return commands.hangUpCall(event.callId);
      case "refuse":
        addRingingCall(event.callId);
        return commands.refuseCall(event.callId);
      case "mute":
        if (!reporter.recordSystemChange(event.callId, "isMuted", event.isMuted)) return;
        return commands.setMuted(event.callId, event.isMuted);
      case "hold":
        return setHeld(event.callId, event.isHeld);
      case "dtmf":
        return commands.sendDigits(event.callId, event.digits);
      case "call_back":
        return callBack(event.number, event.callId);
      case "audio_route_change":
        return audioRoutes.refreshRoutes();
    }
  }

  adapters.systemCallUi.subscribe((event) => void handleEvent(event).catch(onError));
}
