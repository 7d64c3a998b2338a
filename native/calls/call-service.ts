import { AppRegistry, AppState } from "react-native";

import { DesklineNative } from "@/modules/deskline-native";

export interface ServiceCall {
  isRinging: boolean;
  isVideo: boolean;
}

/** Runs Android's foreground service while `calls` is not empty. Returns a function to call on each change. */
export function createCallService(calls: ReadonlyMap<string, ServiceCall>): () => void {
  let taskResolvers: (() => void)[] = [];

  function finishTasksIfIdle() {
    if (calls.size > 0) return;
    taskResolvers.forEach((resolve) => resolve());
    taskResolvers = [];
  }

  function updateService() {
    if (calls.size === 0) return finishTasksIfIdle();
    const startedCalls = [...calls.values()].filter((call) => !call.isRinging);
    const usesCamera = startedCalls.some((call) => call.isVideo);
    DesklineNative.startCallService(startedCalls.length > 0, usesCamera);
  }

  // Each start of the service runs this task, and the service stops when all of them have finished.
  AppRegistry.registerHeadlessTask("DesklineCallTask", () => () => {
    return new Promise((resolve) => {
      taskResolvers.push(resolve);
      finishTasksIfIdle();
    });
  });
  // Android grants the microphone and camera types only to an app in the foreground.
  AppState.addEventListener("change", (state) => {
    if (state === "active") updateService();
  });

  return updateService;
}
