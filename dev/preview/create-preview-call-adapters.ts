import type { Transport } from "@/lib/adapters/transport";
import { parseJson } from "@/lib/json";

import { StreamedPushGateway } from "../fakes/streamed-push-gateway";
import { createBrowserAudioPlayback } from "./browser-audio-playback";
import { createBrowserWebRtc } from "./browser-web-rtc";
import { PreviewNotifications } from "./preview-notifications";
import { createPreviewSystemCallUi } from "./preview-system-call-ui";

/**
 * Three parameters, each with a JSON value, queue what a phone delivers on a cold start: `push` is
 * a call push, `systemEvent` an action on the system's call screen, and `alert` a tapped alert.
 */
export function createPreviewCallAdapters(transport: Transport, parameters: URLSearchParams) {
  const audioPlayback = createBrowserAudioPlayback();
  const systemCallUi = createPreviewSystemCallUi(audioPlayback);
  const notifications = new PreviewNotifications();
  const pushGateway = new StreamedPushGateway(transport, (push) =>
    notifications.showPushAlert(push),
  );

  for (const text of parameters.getAll("push")) pushGateway.emitIncomingCall(parseJson(text));
  for (const text of parameters.getAll("systemEvent")) systemCallUi.emit(JSON.parse(text));
  for (const text of parameters.getAll("alert")) notifications.emitAlertTap(parseJson(text));

  return { webRtc: createBrowserWebRtc(), systemCallUi, pushGateway, notifications, audioPlayback };
}
