import type { Events, InitialEvents, NativeEvents } from "react-native-callkeep";

import type { SystemCallEvent } from "@/lib/adapters/system-call-ui";

/** An event in the form in which callkeep replays those from before JavaScript loaded. */
export type CallKeepEvent = InitialEvents[number];

/** The events that the app uses: each one's listener name, and its name in a replay. */
export const CALLKEEP_EVENT_NAMES = {
  answerCall: "RNCallKeepPerformAnswerCallAction",
  endCall: "RNCallKeepPerformEndCallAction",
  didPerformSetMutedCallAction: "RNCallKeepDidPerformSetMutedCallAction",
  didToggleHoldCallAction: "RNCallKeepDidToggleHoldAction",
  didPerformDTMFAction: "RNCallKeepDidPerformDTMFAction",
  didDisplayIncomingCall: "RNCallKeepDidDisplayIncomingCall",
  createIncomingConnectionFailed: "RNCallKeepOnIncomingConnectionFailed",
  didReceiveStartCallAction: "RNCallKeepDidReceiveStartCallAction",
  didChangeAudioRoute: "RNCallKeepDidChangeAudioRoute",
  didActivateAudioSession: "RNCallKeepDidActivateAudioSession",
  didDeactivateAudioSession: "RNCallKeepDidDeactivateAudioSession",
  didResetProvider: "RNCallKeepProviderReset",
} satisfies { [Name in Events]?: NativeEvents[Name] };

/** Returns the app's event for `event`, or `null` if the app has nothing to do. */
export function convertCallKeepEvent({ name, data }: CallKeepEvent): SystemCallEvent | null {
  switch (name) {
    case "RNCallKeepPerformAnswerCallAction":
      return { type: "answer", callId: data.callUUID };
    case "RNCallKeepPerformEndCallAction":
      return { type: "end", callId: data.callUUID };
    case "RNCallKeepDidPerformSetMutedCallAction":
      return { type: "mute", callId: data.callUUID, isMuted: data.muted };
    case "RNCallKeepDidToggleHoldAction":
      return { type: "hold", callId: data.callUUID, isHeld: data.hold };
    case "RNCallKeepDidPerformDTMFAction":
      return { type: "dtmf", callId: data.callUUID, digits: data.digits };
    case "RNCallKeepDidDisplayIncomingCall":
      // The push and the socket may both report one call, and CallKit rejects the second report.
      if (!data.errorCode || data.errorCode === "CallUUIDAlreadyExists") return null;
      return { type: "refuse", callId: data.callUUID };
    case "RNCallKeepOnIncomingConnectionFailed":
      return { type: "refuse", callId: data.callUUID };
    case "RNCallKeepDidReceiveStartCallAction":
      return { type: "call_back", number: data.handle, callId: data.callUUID ?? null };
    case "RNCallKeepDidChangeAudioRoute":
      return { type: "audio_route_change" };
    default:
      return null;
  }
}
