import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Platform } from "react-native";

import { OpenOnAnswerRow, RingtoneRow } from "@/components/settings/system-call-rows";
import { FakeApiError } from "@/dev/fake-backend/router";

import { renderScreen } from "../support/render";
import { renderApp } from "../support/render-app";
import { enterText, openTab, pressButton, pressRadio } from "../support/user-actions";

async function openSettings() {
  const app = await renderApp();
  await openTab("Settings");
  return app;
}

afterEach(() => jest.restoreAllMocks());

describe("Settings", () => {
  it("shows the signed-in server", async () => {
    await openSettings();

    expect(await screen.findByText("phone.example.com")).toBeOnTheScreen();
  });

  it("changes the default caller ID", async () => {
    const { backend } = await openSettings();
    await pressButton(/Default caller ID/);

    await pressRadio("(202) 555-0101");

    await waitFor(() => expect(backend.auth.me.extension.defaultCallerId).toBe("+12025550101"));
  });

  it("opens Status & Forwarding from the account card", async () => {
    await openSettings();

    await pressButton(/^Ext\. 101/);

    expect(await screen.findByText("Forward my calls")).toBeOnTheScreen();
  });

  it("shows the audio codec", async () => {
    await openSettings();

    await pressButton(/Audio/);

    expect(await screen.findByText("Opus")).toBeOnTheScreen();
  });

  it("opens the server's privacy page", async () => {
    const { adapters } = await openSettings();

    await pressButton("Privacy");

    expect(adapters.links.browsedUrls).toEqual(["https://phone.example.com/privacy"]);
  });

  it("returns to Sign-in after a confirmed sign-out", async () => {
    await openSettings();
    await pressButton("Sign out");

    fireEvent.press(within(screen.getByLabelText("Sign out of Deskline?")).getByText("Sign out"));

    expect(await screen.findByLabelText("Username")).toHaveDisplayValue("maya");
  });
});

describe("Settings on iOS", () => {
  beforeEach(() => jest.replaceProperty(Platform, "OS", "ios"));

  async function chooseRingtone(name: string) {
    const app = await openSettings();
    await pressButton(/Ringtone/);
    await pressRadio(name);
    return app;
  }

  it("hands the chosen ringtone to the system's call screen", async () => {
    const { adapters } = await chooseRingtone("Glass");

    await waitFor(() => expect(adapters.systemCallUi.preferences.ringtoneId).toBe("glass"));
  });

  it("plays a preview of the chosen ringtone", async () => {
    const { adapters } = await chooseRingtone("Glass");

    expect(adapters.audioPlayback.players).toMatchObject([{ status: { state: "playing" } }]);
  });

  it("stops the preview when the screen closes", async () => {
    const { adapters, services } = await chooseRingtone("Glass");

    act(() => services.navigation.ref.goBack());

    expect(adapters.audioPlayback.players).toMatchObject([{ isReleased: true }]);
  });

  it("hides calls from the system's recents", async () => {
    const { adapters } = await openSettings();

    fireEvent.press(await screen.findByRole("switch", { name: "Show in phone’s recents" }));

    await waitFor(() => expect(adapters.systemCallUi.preferences.isShownInRecents).toBe(false));
  });
});

describe("Settings on Android", () => {
  it("opens the system's sound settings for the ringtone", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    const { adapters } = await renderScreen(<RingtoneRow />);

    await pressButton(/Ringtone/);

    expect(adapters.links.isSoundSettingsOpen).toBe(true);
  });

  it("opens the system's overlay setting while opening on answer is off", async () => {
    const { adapters } = await renderScreen(<OpenOnAnswerRow />, {
      arrange: (phone) => (phone.adapters.permissions.statuses.overlay = "undetermined"),
    });

    await pressButton(/^Off\./);

    expect(adapters.permissions.openedSettings).toEqual(["overlay"]);
  });
});

describe("Change password", () => {
  async function submitPasswords() {
    await pressButton("Change password");
    await enterText("Current password", "old passphrase");
    await enterText("New password", "new passphrase");
    await pressButton("Change password");
  }

  it("sends both passwords", async () => {
    const { backend } = await openSettings();
    backend.router.handle("post", "/auth/change-password", () => undefined);

    await submitPasswords();

    await screen.findByText("Password changed");
    expect(backend.router.getRequests("post", "/auth/change-password")).toMatchObject([
      { body: { currentPassword: "old passphrase", newPassword: "new passphrase" } },
    ]);
  });

  it("reports an unreachable server in a toast", async () => {
    const { backend } = await openSettings();
    backend.router.handle("post", "/auth/change-password", () => undefined);
    backend.router.failNext("post", "/auth/change-password", "network");

    await submitPasswords();

    expect(await screen.findByText("Couldn’t change your password")).toBeOnTheScreen();
  });

  it("shows an error for a wrong current password", async () => {
    const { backend } = await openSettings();
    backend.router.handle("post", "/auth/change-password", () => {
      throw new FakeApiError(422, "wrong_password");
    });

    await submitPasswords();

    expect(await screen.findByRole("alert")).toHaveTextContent(/isn’t your current password/);
  });
});
