import { screen, waitFor } from "@testing-library/react-native";

import { createGreeting } from "@/dev/fake-backend/voicemail-routes";

import type { TestAppOptions } from "../support/test-app";
import { pressButton, pressRadio } from "../support/user-actions";
import { openVoicemailTab, waitForPlayer } from "./support";

async function openGreetings(arrange?: TestAppOptions["arrange"]) {
  const app = await openVoicemailTab(arrange);
  await pressButton("Greetings");
  return app;
}

function openGreetingsWithOne(active = false) {
  return openGreetings(({ backend }) =>
    backend.voicemail.greetings.push(createGreeting({ active })),
  );
}

async function startRecording() {
  const app = await openGreetings();
  await pressButton("Record a greeting");
  await pressButton("Start recording");
  await screen.findByRole("button", { name: "Stop recording" });
  return app;
}

describe("the Greetings screen", () => {
  it("sets a greeting active", async () => {
    await openGreetingsWithOne();

    await pressRadio(/10 sec/);

    expect(await screen.findByText("Active · 10 sec")).toBeOnTheScreen();
  });

  it("plays a greeting", async () => {
    const app = await openGreetingsWithOne();

    await pressButton(/^Play greeting/);

    expect((await waitForPlayer(app)).status.state).toBe("playing");
  });

  it("selects the default after the active greeting is deleted", async () => {
    await openGreetingsWithOne(true);

    await pressButton(/^Delete greeting/);
    await pressButton("Delete");

    expect(await screen.findByRole("radio", { name: /^Default/, checked: true })).toBeOnTheScreen();
  });
});

describe("recording a greeting", () => {
  it("shows the elapsed time", async () => {
    const { adapters } = await startRecording();

    adapters.audioRecorder.emitStatus(7.2);

    expect(await screen.findByText("0:07")).toBeOnTheScreen();
  });

  it("shows the input level", async () => {
    const { adapters } = await startRecording();

    adapters.audioRecorder.emitStatus(1, 0);

    await waitFor(() =>
      expect(screen.getByLabelText("Microphone level")).toHaveAccessibilityValue({ now: 100 }),
    );
  });

  it("stops at 120 seconds", async () => {
    const { adapters } = await startRecording();

    adapters.audioRecorder.emitStatus(120.1);

    await screen.findByRole("button", { name: "Save greeting" });
    expect(adapters.audioRecorder.isRecording).toBe(false);
  });

  it("releases the microphone when a call rings", async () => {
    const { adapters, backend } = await startRecording();

    backend.calls.ringUser();

    await waitFor(() => expect(adapters.audioRecorder.isRecording).toBe(false));
  });

  it("keeps the recording after a failed save, for another attempt", async () => {
    const { backend } = await startRecording();
    await pressButton("Stop recording");
    backend.router.failNext("post", "/files", "network");
    await pressButton("Save greeting");
    await screen.findByText("Couldn’t save the greeting");

    await pressButton("Save greeting");

    expect(await screen.findByRole("radio", { name: /10 sec/ })).toBeOnTheScreen();
  });

  it("stores one greeting when Save is repeated after a lost response", async () => {
    const { backend } = await startRecording();
    await pressButton("Stop recording");
    backend.router.failNext("post", "/greetings", "lost_response");
    await pressButton("Save greeting");
    await screen.findByText("Couldn’t save the greeting");

    await pressButton("Save greeting");

    await waitFor(() => expect(backend.router.getRequests("post", "/greetings")).toHaveLength(2));
    expect(backend.voicemail.greetings).toHaveLength(1);
  });

  it("links to settings without the microphone permission", async () => {
    const { adapters } = await openGreetings((phone) => {
      phone.adapters.permissions.statuses.microphone = "denied";
    });
    await pressButton("Record a greeting");

    await pressButton("Open settings");

    expect(adapters.permissions.openedSettings).toEqual(["microphone"]);
  });
});
