import { AppRegistry } from "react-native";

/** Long enough to restore the session and complete a request. */
const BACKGROUND_TASK_DURATION_MS = 20_000;

/** Native code starts these Android tasks for a push, a watch command or a call from recents. */
const TASK_KEYS = ["DesklineBackgroundTask", "RNCallKeepBackgroundMessage"];

/** The events reach their own listeners. A task only keeps the process and its timers running. */
export function registerBackgroundTasks(): void {
  for (const taskKey of TASK_KEYS) {
    AppRegistry.registerHeadlessTask(
      taskKey,
      () => () => new Promise((resolve) => setTimeout(resolve, BACKGROUND_TASK_DURATION_MS)),
    );
  }
}
