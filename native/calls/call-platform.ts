import RNCallKeep from "react-native-callkeep";

import type { AudioRoute, SystemCall, SystemCallUi } from "@/lib/adapters/system-call-ui";
import { DesklineNative } from "@/modules/deskline-native";

import { convertAndroidRoutes, convertIosRoutes } from "./audio-routes";
import { createCallService, type ServiceCall } from "./call-service";

/** What differs between CallKit and ConnectionService. */
export interface CallPlatform extends Pick<
  SystemCallUi,
  "listCallIds" | "reportConnected" | "updateCall" | "applyPreferences"
> {
  /** callkeep's code for an incoming call that timed out. */
  unansweredReason: number;
  /** Makes callkeep deliver its events. The listeners must exist first. */
  startEvents(): void;
  handleCallsChange(): void;
  listAudioRoutes(lastOutput: string | null): Promise<AudioRoute[]>;
}

const ANDROID_SETTINGS = {
  imageName: "notification_icon",
  // Gives a call that is answered on the lock screen its microphone. The notification is the same
  // as that of CallService.kt. callkeep looks for the icon among the mipmaps unless a type is given.
  foregroundService: {
    channelId: "ongoing_call",
    channelName: "Call in progress",
    notificationTitle: "Call in progress",
    notificationIcon: "drawable/notification_icon",
  },
};

export function getCallHandle(call: SystemCall): string {
  return call.number ?? call.displayName;
}

/** The Swift module has already set up callkeep. */
export function createIosPlatform(): CallPlatform {
  return {
    unansweredReason: 3,
    // The first listener has triggered the replay. callkeep would repeat it after a reload.
    startEvents: () => RNCallKeep.clearInitialEvents(),
    handleCallsChange() {},
    async listCallIds() {
      // The list has other apps' calls too, and CallKit ignores our reports about those.
      const calls = (await RNCallKeep.getCalls()) ?? [];
      return calls.filter((call) => !call.hasEnded).map((call) => call.callUUID.toLowerCase());
    },
    listAudioRoutes: async () => convertIosRoutes(await RNCallKeep.getAudioRoutes()),
    reportConnected: (callId) => RNCallKeep.reportConnectedOutgoingCallWithUUID(callId),
    updateCall: (call) =>
      RNCallKeep.updateDisplay(call.callId, call.displayName, getCallHandle(call), {
        ios: { hasVideo: call.isVideo },
      }),
    applyPreferences: ({ ringtoneId, isShownInRecents }) =>
      DesklineNative.setCallPreferences(`${ringtoneId}.wav`, isShownInRecents),
  };
}

export function createAndroidPlatform(calls: ReadonlyMap<string, ServiceCall>): CallPlatform {
  // `setup()` would do the same, but it also shows an alert and rejects without an activity.
  RNCallKeep.registerPhoneAccount({ android: ANDROID_SETTINGS });
  return {
    // Android's "unanswered" code is logged as busy. This one is logged as missed.
    unansweredReason: 6,
    startEvents() {
      RNCallKeep.registerAndroidEvents();
      RNCallKeep.setAvailable(true);
    },
    handleCallsChange: createCallService(calls),
    // A connection ends with the process, so none is older than `calls`.
    listCallIds: async () => [...calls.keys()],
    listAudioRoutes: async (lastOutput) =>
      convertAndroidRoutes(await RNCallKeep.getAudioRoutes(), lastOutput),
    reportConnected: (callId) => RNCallKeep.setCurrentCallActive(callId),
    updateCall: ({ callId, displayName, number }) =>
      RNCallKeep.updateDisplay(callId, displayName, `tel:${encodeURIComponent(number ?? "")}`),
    // The system's phone app plays its own ringtone and logs every managed call.
    async applyPreferences() {},
  };
}
