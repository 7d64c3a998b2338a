import { Platform } from "react-native";
import { RTCAudioSession } from "react-native-webrtc";

import { DesklineNative } from "@/modules/deskline-native";

/** Lets WebRTC use the audio device only while CallKit has activated the audio session. */
export function followAudioSession(isActive: boolean): void {
  // callkeep sends the activation event on Android too, where there is no audio session.
  if (Platform.OS !== "ios") return;
  if (isActive) RTCAudioSession.audioSessionDidActivate();
  else RTCAudioSession.audioSessionDidDeactivate();
  void DesklineNative.setCallAudioEnabled(isActive);
}
