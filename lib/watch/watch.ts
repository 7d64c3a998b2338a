import * as s from "superstruct";

import { createCoalescedPublisher } from "@/lib/coalesced-publisher";
import type { CoreServices } from "@/lib/core-services";
import { parseValue } from "@/lib/parse-value";

import { buildWatchState } from "./build-watch-state";
import { watchCommandSchema, type WatchReply } from "./protocol";
import { type CommandDependencies, runWatchCommand, WATCH_ERRORS } from "./run-watch-command";

/** Lets the reply to a command of an unknown type still name its request. */
const requestSchema = s.object({ requestId: s.string() });

/** Answers the watch's commands, and sends it each change of state. */
export function startWatch(core: CoreServices, dependencies: CommandDependencies): void {
  const { adapters, queryClient, realtime, session } = core;
  const buildState = () => buildWatchState(core, dependencies);

  async function handleCommand(payload: unknown): Promise<WatchReply> {
    await session.waitUntilRestored();
    // The command may have woken a suspended app, whose socket is closed or waits to reconnect.
    realtime.checkConnection();
    const command = parseValue(watchCommandSchema, payload);
    const error = command
      ? await runWatchCommand(core, dependencies, command)
      : WATCH_ERRORS.invalid;
    const requestId = parseValue(requestSchema, payload)?.requestId ?? null;
    return { requestId, error, state: buildState() };
  }

  async function startPublishing() {
    await session.waitUntilRestored();
    const publisher = createCoalescedPublisher(buildState, (state) =>
      adapters.watchLink.publishState(state),
    );
    queryClient.getQueryCache().subscribe(publisher.schedulePublish);
    dependencies.colleagues.presenceStore.subscribe(publisher.schedulePublish);
    // A ringing call cannot wait, and Android stops timers as soon as the last call ends.
    dependencies.calls.store.subscribe(publisher.publishNow);
    session.store.subscribe(publisher.publishNow);
    publisher.publishNow();
  }

  adapters.watchLink.onCommand(handleCommand);
  void startPublishing();
}
