import { AppRegistry, Platform } from "react-native";
import { RTCAudioSession } from "react-native-webrtc";

import { createSystemCallUi } from "@/native/calls/system-call-ui";

import { callKeepStub, emitCallKeepEvent } from "./support/callkeep-stub";
import { DesklineNative } from "./support/deskline-native-stub";
import { readSource } from "./support/native-sources";

jest.mock(
  "react-native-callkeep",
  () => jest.requireActual("./support/callkeep-stub").callKeepModule,
);
jest.mock("@/modules/deskline-native", () => jest.requireActual("./support/deskline-native-stub"));
jest.mock("react-native-webrtc", () => ({
  RTCAudioSession: { audioSessionDidActivate: jest.fn(), audioSessionDidDeactivate: jest.fn() },
}));

const CALL_SERVICE_PATH =
  "modules/deskline-native/android/src/main/java/app/deskline/platform/CallService.kt";

const callId = "0b8e1c52-7d0a-4f0e-9f5e-3c1d2a4b6c7d";
const call = { callId, number: "102", displayName: "Ben Ortiz", isVideo: false };

const registerTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();

function startCallUi(platformName) {
  jest.replaceProperty(Platform, "OS", platformName);
  const callUi = createSystemCallUi();
  const events = [];
  callUi.subscribe((event) => events.push(event));
  return { callUi, events };
}

beforeEach(() => jest.clearAllMocks());

describe("events", () => {
  it.each([
    ["answerCall", {}, { type: "answer" }],
    ["endCall", {}, { type: "end" }],
    ["didPerformSetMutedCallAction", { muted: true }, { type: "mute", isMuted: true }],
    ["didToggleHoldCallAction", { hold: true }, { type: "hold", isHeld: true }],
    ["didPerformDTMFAction", { digits: "5" }, { type: "dtmf", digits: "5" }],
    ["didDisplayIncomingCall", { errorCode: "FilteredByDoNotDisturb" }, { type: "refuse" }],
    ["createIncomingConnectionFailed", {}, { type: "refuse" }],
  ])("converts %s", (type, data, expectedEvent) => {
    const { events } = startCallUi("ios");
    emitCallKeepEvent(type, { callUUID: callId, ...data });
    expect(events).toEqual([{ callId, ...expectedEvent }]);
  });

  it("replays the events from before JavaScript loaded in order", () => {
    const { events } = startCallUi("ios");
    emitCallKeepEvent("didLoadWithEvents", [
      { name: "RNCallKeepPerformAnswerCallAction", data: { callUUID: callId } },
      { name: "RNCallKeepPerformEndCallAction", data: { callUUID: callId } },
    ]);
    expect(events.map((event) => event.type)).toEqual(["answer", "end"]);
  });

  it("does not treat a duplicate report as a refusal", () => {
    const { events } = startCallUi("ios");
    const data = { callUUID: callId, errorCode: "CallUUIDAlreadyExists" };
    emitCallKeepEvent("didDisplayIncomingCall", data);
    expect(events).toEqual([]);
  });

  it("does not treat the app's own outgoing call as a call back", () => {
    const { callUi, events } = startCallUi("ios");
    callUi.reportOutgoingCall(call);
    emitCallKeepEvent("didReceiveStartCallAction", { callUUID: callId, handle: "102" });
    expect(events).toEqual([]);
  });

  it.each([
    ["ios", undefined, null],
    ["android", callId, callId],
  ])("reports a call back from recents on %s", (platformName, callUUID, expectedCallId) => {
    const { events } = startCallUi(platformName);
    emitCallKeepEvent("didReceiveStartCallAction", { callUUID, handle: "102" });
    expect(events).toEqual([{ type: "call_back", number: "102", callId: expectedCallId }]);
  });

  it("ends every call when CallKit resets", () => {
    const { callUi, events } = startCallUi("ios");
    callUi.reportOutgoingCall(call);
    emitCallKeepEvent("didResetProvider");
    expect(events).toEqual([{ type: "end", callId }]);
  });
});

describe("the screen", () => {
  function getScreenBehavior() {
    const [usesProximitySensor, keepsScreenOn] = DesklineNative.setScreenBehavior.mock.lastCall;
    return { usesProximitySensor, keepsScreenOn };
  }

  it.each([
    ["Receiver", true],
    ["EARPIECE", true],
    ["Speaker", false],
    ["BLUETOOTH", false],
  ])("on the output %s uses the proximity sensor: %s", (output, usesProximitySensor) => {
    startCallUi("ios").callUi.reportOutgoingCall(call);
    emitCallKeepEvent("didChangeAudioRoute", { output });
    expect(getScreenBehavior()).toEqual({ usesProximitySensor, keepsScreenOn: false });
  });

  it("stays on during video", () => {
    startCallUi("ios").callUi.reportOutgoingCall({ ...call, isVideo: true });
    expect(getScreenBehavior()).toEqual({ usesProximitySensor: false, keepsScreenOn: true });
  });

  it("returns to normal when the call ends", () => {
    const { callUi } = startCallUi("ios");
    callUi.reportOutgoingCall(call);
    callUi.endCall(callId, "remote");
    expect(getScreenBehavior()).toEqual({ usesProximitySensor: false, keepsScreenOn: false });
  });
});

describe("on iOS", () => {
  it("hands WebRTC an audio session that was activated before JavaScript loaded", () => {
    startCallUi("ios");
    emitCallKeepEvent("didLoadWithEvents", [{ name: "RNCallKeepDidActivateAudioSession" }]);
    expect(RTCAudioSession.audioSessionDidActivate).toHaveBeenCalledTimes(1);
  });

  it.each([
    ["RNCallKeepDidActivateAudioSession", true],
    ["RNCallKeepDidDeactivateAudioSession", false],
  ])("on %s, sets WebRTC's audio to enabled: %s", (name, isEnabled) => {
    startCallUi("ios");
    emitCallKeepEvent("didLoadWithEvents", [{ name }]);
    expect(DesklineNative.setCallAudioEnabled).toHaveBeenLastCalledWith(isEnabled);
  });

  it("does not ring again for a call that was declined before JavaScript loaded", () => {
    const { callUi } = startCallUi("ios");
    emitCallKeepEvent("didLoadWithEvents", [
      { name: "RNCallKeepDidDisplayIncomingCall", data: { callUUID: callId, errorCode: "" } },
      { name: "RNCallKeepPerformEndCallAction", data: { callUUID: callId } },
    ]);
    callUi.reportIncomingCall(call);
    expect(callKeepStub.displayIncomingCall).not.toHaveBeenCalled();
  });

  it("lists CallKit's call IDs in lowercase", async () => {
    const { callUi } = startCallUi("ios");
    callKeepStub.getCalls.mockResolvedValue([{ callUUID: callId.toUpperCase(), hasEnded: false }]);
    expect(await callUi.listCallIds()).toEqual([callId]);
  });

  it("leaves the audio session alone when no call exists", async () => {
    const { callUi } = startCallUi("ios");
    await callUi.listAudioRoutes();
    expect(callKeepStub.getAudioRoutes).not.toHaveBeenCalled();
  });

  it("leaves the audio session alone while a call only rings", async () => {
    const { callUi } = startCallUi("ios");
    callUi.reportIncomingCall(call);
    await callUi.listAudioRoutes();
    expect(callKeepStub.getAudioRoutes).not.toHaveBeenCalled();
  });

  it("passes the ringtone's file name to native code", async () => {
    const { callUi } = startCallUi("ios");
    await callUi.applyPreferences({ ringtoneId: "glass", isShownInRecents: false });
    expect(DesklineNative.setCallPreferences).toHaveBeenCalledWith("glass.wav", false);
  });

  it("settles a route selection that callkeep never answers", async () => {
    jest.useFakeTimers();
    const { callUi } = startCallUi("ios");
    callKeepStub.setAudioRoute.mockReturnValue(new Promise(() => {}));
    const selection = callUi.selectAudioRoute(callId, "Unknown port");
    jest.runAllTimers();
    jest.useRealTimers();
    await expect(selection).resolves.toBeUndefined();
  });
});

describe("on Android", () => {
  it("rings once for a call that is reported twice", () => {
    const { callUi } = startCallUi("android");
    callUi.reportIncomingCall(call);
    callUi.reportIncomingCall(call);
    expect(callKeepStub.displayIncomingCall).toHaveBeenCalledTimes(1);
  });

  it("runs callkeep's foreground service on the channel of CallService", () => {
    startCallUi("android");
    const [{ android }] = callKeepStub.registerPhoneAccount.mock.lastCall;
    expect(readSource(CALL_SERVICE_PATH)).toContain(
      `CHANNEL_ID = "${android.foregroundService.channelId}"`,
    );
  });

  it("adds the microphone service type only at answer", () => {
    const { callUi } = startCallUi("android");
    callUi.reportIncomingCall(call);
    emitCallKeepEvent("answerCall", { callUUID: callId });
    expect(DesklineNative.startCallService.mock.calls).toEqual([
      [false, false],
      [true, false],
    ]);
  });

  it("finishes the service's task when the last call ends", async () => {
    const { callUi } = startCallUi("android");
    callUi.reportOutgoingCall(call);
    const task = registerTask.mock.lastCall[1]()({});
    callUi.endCall(callId, "remote");
    await expect(task).resolves.toBeUndefined();
  });

  it("activates a call that connected before Telecom created its connection", () => {
    const { callUi } = startCallUi("android");
    callUi.reportOutgoingCall(call);
    callUi.reportConnected(callId);
    emitCallKeepEvent("didReceiveStartCallAction", { callUUID: callId, handle: "102" });
    expect(callKeepStub.setCurrentCallActive).toHaveBeenCalledTimes(2);
  });

  it("logs an unanswered call as missed", () => {
    const { callUi } = startCallUi("android");
    callUi.endCall(callId, "unanswered");
    expect(callKeepStub.reportEndCallWithUUID).toHaveBeenCalledWith(callId, 6);
  });
});
