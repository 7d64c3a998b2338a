import type { CoreServices } from "@/lib/core-services";
import type { Directory } from "@/lib/directory/directory";
import { createListeners } from "@/lib/listeners";
import type { Navigation } from "@/lib/navigation/navigation";

import { createAudioRoutes } from "./audio-routes";
import { createCallControls } from "./call-controls";
import { createCallEnding } from "./call-ending";
import { createCallPreferences } from "./call-preferences";
import { createCallSetup } from "./call-setup";
import { createCallStore } from "./call-store";
import { createCallSync } from "./call-sync";
import { subscribeToIncomingCallPushes } from "./incoming-call-pushes";
import { createMediaSessions } from "./media/media-sessions";
import { subscribeToParkedCalls } from "./parked-calls";
import { startRingTimeouts } from "./ring-timeout";
import { subscribeToSystemCallEvents } from "./system-call-events";
import { createSystemCallReporter } from "./system-call-reporter";
import { startSystemHoldRequests } from "./system-hold";

/** Connects the call modules to each other, and returns what screens and the watch use. */
export function createCalls(core: CoreServices, directory: Directory, navigation: Navigation) {
  const errorListeners = createListeners<[unknown]>();
  const callStore = createCallStore();
  const callSync = createCallSync(core, callStore);
  const callEnding = createCallEnding(core, callStore);
  const callControls = createCallControls(core, callStore, callSync);
  const reporter = createSystemCallReporter(core.adapters.systemCallUi, directory, callStore);
  const audioRoutes = createAudioRoutes(core.adapters.systemCallUi, callStore);
  const getMediaSession = createMediaSessions({
    core,
    callStore,
    callSync,
    onMediaFailure: callEnding.failCall,
    onCameraFailure(callId, error) {
      errorListeners.emit(error);
      callControls.setCameraOn(callId, false).catch(errorListeners.emit);
    },
  });
  const callSetup = createCallSetup({ core, callStore, callEnding, getMediaSession, navigation });
  const commands = { ...callSetup, ...callEnding, ...callControls };

  startRingTimeouts(callStore);
  startSystemHoldRequests(core, callStore, callSync);
  subscribeToParkedCalls(core);
  subscribeToIncomingCallPushes(core, callStore, callSync);
  const onError = errorListeners.emit;
  subscribeToSystemCallEvents({ core, callStore, reporter, audioRoutes, commands, onError });

  return {
    ...commands,
    store: callStore.store,
    getCall: callStore.getCall,
    onEnd: callStore.onEnd,
    /** Reports the failures that have no caller to reject to, such as those of system actions. */
    onError: errorListeners.add,
    getMediaSession,
    audioRoutes,
    preferences: createCallPreferences(core.adapters),
  };
}

export type Calls = ReturnType<typeof createCalls>;
