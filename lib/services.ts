import type { Adapters } from "./adapters/adapters";
import { createCallHistory } from "./call-history/call-history";
import { createCalls } from "./calls/calls";
import { createCoreServices } from "./core-services";
import { createDirectory } from "./directory/directory";
import { createMessages } from "./messages/messages";
import { createNavigation } from "./navigation/navigation";
import { subscribeToAlertTaps } from "./push/alert-taps";
import { startPushRegistration } from "./push/push-registration";
import { createQueues } from "./queues/queues";
import { createVoicemail } from "./voicemail/voicemail";
import { startWatch } from "./watch/watch";
import { createWidgets } from "./widgets/widgets";

/** Creates every store and service. None of them needs React, since a push can start the app. */
export function createServices(adapters: Adapters) {
  const core = createCoreServices(adapters);
  const navigation = createNavigation();
  const directory = createDirectory(core);
  const callHistory = createCallHistory(core);
  const queues = createQueues(core);
  const calls = createCalls(core, directory, navigation);
  const messages = createMessages(core);
  const voicemail = createVoicemail(core);
  subscribeToAlertTaps(core, navigation);
  const widgets = createWidgets(core, { calls, directory, navigation, voicemail });
  startPushRegistration(core);
  startWatch(core, { calls, colleagues: directory.colleagues, navigation });
  return {
    ...core,
    navigation,
    directory,
    callHistory,
    queues,
    calls,
    messages,
    voicemail,
    widgets,
  };
}

export type Services = ReturnType<typeof createServices>;
