import { act, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo, Keyboard, Platform } from "react-native";

import { renderActiveCall } from "./screen-support";

describe("the call screen", () => {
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
