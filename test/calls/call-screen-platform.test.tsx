import { act, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo, BackHandler, Keyboard, Platform } from "react-native";

import { pressButton } from "../support/user-actions";
import { renderActiveCall } from "./screen-support";

afterEach(() => jest.restoreAllMocks());

describe("the call screen", () => {
  it("returns from the keypad to the controls on Android's back button", async () => {
    await renderActiveCall();
    jest.replaceProperty(Platform, "OS", "android");
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await pressButton("Keypad");
    const [, pressBack] = addListener.mock.lastCall;

    act(() => void pressBack());

    expect(screen.getByRole("button", { name: "Hold" })).toBeOnTheScreen();
  });

  it("closes the keyboard when it opens", async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();

    await renderActiveCall();

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it("announces a change of status to VoiceOver", async () => {
    const { backend, callId } = await renderActiveCall();
    jest.replaceProperty(Platform, "OS", "ios");

    act(() => void backend.calls.updateCall(callId, { isHeldByRemote: true }));

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
        "You’re on hold",
        { queue: true },
      ),
    );
  });
});
