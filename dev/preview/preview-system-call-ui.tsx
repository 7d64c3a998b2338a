import { AppRegistry } from "react-native";

import type { AudioPlayback, AudioPlayer } from "@/lib/adapters/audio-playback";
import { RINGTONES } from "@/lib/calls/ringtones";

import { FakeSystemCallUi } from "../fakes/fake-system-call-ui";
import { IncomingCallScreen } from "./incoming-call-screen";
import { PhoneFrame } from "./phone-frame";
import { subscribeToWindow } from "./window-events";

const ROOT_NAME = "SystemCallUi";

/**
 * Rings and shows the incoming-call screen in a React root of its own, so that it works before the
 * app has mounted, as a phone's does. The window event `deskline:system-call` injects its `detail`
 * as a system event, and `deskline:bluetooth` connects an accessory that its `detail` names.
 */
export function createPreviewSystemCallUi(audioPlayback: AudioPlayback): FakeSystemCallUi {
  const systemCallUi = new FakeSystemCallUi();
  const container = document.body.appendChild(document.createElement("div"));
  container.style.cssText = "display: none; position: fixed; inset: 0; z-index: 10000";
  function SystemCallRoot() {
    return (
      <PhoneFrame>
        <IncomingCallScreen systemCallUi={systemCallUi} />
      </PhoneFrame>
    );
  }
  AppRegistry.registerComponent(ROOT_NAME, () => SystemCallRoot);
  AppRegistry.runApplication(ROOT_NAME, { rootTag: container });

  let ringer: AudioPlayer | undefined;
  systemCallUi.store.subscribe(({ calls }) => {
    const isRinging = calls.some(({ state }) => state === "ringing");
    container.style.display = isRinging ? "flex" : "none";
    if (isRinging === (ringer !== undefined)) return;
    ringer?.release();
    ringer = isRinging
      ? startRinger(audioPlayback, systemCallUi.preferences?.ringtoneId)
      : undefined;
  });

  subscribeToWindow(["deskline:system-call"], (event) => {
    if (event instanceof CustomEvent) systemCallUi.emit(event.detail);
  });
  subscribeToWindow(["deskline:bluetooth"], (event) => {
    if (event instanceof CustomEvent) systemCallUi.connectBluetoothDevice(event.detail);
  });
  return systemCallUi;
}

function startRinger(audioPlayback: AudioPlayback, ringtoneId?: string): AudioPlayer {
  const { assetId } = RINGTONES.find(({ id }) => id === ringtoneId) ?? RINGTONES[0];
  const player = audioPlayback.createPlayer({ assetId }, ({ state }) => {
    if (state === "finished") player.play();
  });
  player.play();
  return player;
}
