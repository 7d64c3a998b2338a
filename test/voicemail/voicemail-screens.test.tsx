import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createVoicemail } from "@/dev/fake-backend/voicemail-routes";
import type { Voicemail } from "@/lib/voicemail/voicemail";

import { expectCallRequest } from "../support/expect-call-request";
import { pressButton } from "../support/user-actions";
import { openMailboxWith, openVoicemailTab, waitForPlayer } from "./support";

async function openDetails(fields?: Partial<Voicemail>) {
  const app = await openMailboxWith(fields);
  await pressButton(/, Unread, /);
  return app;
}

async function startPlayback() {
  const app = await openMailboxWith();
  await pressButton("Play voicemail from Harbor Dental");
  const player = await waitForPlayer(app);
  await screen.findByRole("button", { name: "Pause" });
  return { ...app, player };
}

describe("the Voicemail tab", () => {
  it("offers to set up a greeting when it is empty", async () => {
    await openVoicemailTab();

    await pressButton("Set up your greeting");

    expect(await screen.findByText("Default greeting")).toBeOnTheScreen();
  });

  it("shows a new voicemail's transcript at once", async () => {
    const { backend } = await openVoicemailTab();
    await screen.findByText("No voicemail");

    backend.voicemail.addVoicemail(createVoicemail({ transcript: "Call me back" }));

    expect(await screen.findByText("Call me back")).toBeOnTheScreen();
  });

  it("counts a new voicemail on its badge", async () => {
    const { backend } = await openVoicemailTab();
    await screen.findByText("No voicemail");

    backend.voicemail.addVoicemail(createVoicemail());

    expect(await screen.findByLabelText("Voicemail, 1 new")).toBeOnTheScreen();
  });

  it("names the caller from the device contacts", async () => {
    await openVoicemailTab(({ adapters, backend }) => {
      adapters.contacts.contacts = [{ localId: "1", name: "Mom", numbers: ["202.555.0143"] }];
      backend.voicemail.addVoicemail(createVoicemail({ fromNumber: "+12025550143" }));
    });

    expect(await screen.findByText("Mom")).toBeOnTheScreen();
  });

  it("stays readable offline", async () => {
    const { setOnline } = await openMailboxWith();
    await screen.findByText("Harbor Dental");

    setOnline(false);

    await screen.findAllByText("No connection");
    expect(screen.getByText("Harbor Dental")).toBeOnTheScreen();
  });
});

describe("the details of a voicemail", () => {
  it("mark it read", async () => {
    const { voicemail } = await openDetails();

    await waitFor(() => expect(voicemail.read).toBe(true));
  });

  it("say so when there is no transcript", async () => {
    await openDetails();

    expect(await screen.findByText("Transcript not available")).toBeOnTheScreen();
  });

  it("mark a transcript as automatic", async () => {
    await openDetails({ transcript: "Call me back" });

    expect(await screen.findByText(/^Transcribed automatically/)).toBeOnTheScreen();
  });

  it("call the sender back", async () => {
    const { backend } = await openDetails();

    await pressButton("Call back");

    await expectCallRequest(backend, { target: "+12025550143" });
  });

  it("open an SMS thread with an outside caller", async () => {
    await openDetails();

    await pressButton("SMS");

    expect(await screen.findByLabelText("Text message")).toBeOnTheScreen();
  });

  it("have no call back for a withheld number", async () => {
    await openDetails({ fromNumber: null, fromName: null });

    await screen.findByText("Transcript not available");
    expect(screen.queryByRole("button", { name: "Call back" })).toBeNull();
  });

  it("restore it when Undo follows Delete", async () => {
    await openDetails();
    await pressButton("Delete voicemail");
    await screen.findByText("No voicemail");

    fireEvent.press(await screen.findByText("Undo"));

    expect(await screen.findByRole("button", { name: /^Harbor Dental, / })).toBeOnTheScreen();
  });

  it("stay open and explain when Delete fails", async () => {
    const { backend } = await openDetails();
    backend.router.failNext("delete", "/voicemails/{voicemail_id}", "network");

    await pressButton("Delete voicemail");

    expect(await screen.findByText(/^No connection\. Check/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Call back" })).toBeOnTheScreen();
  });

  it("explain an alert whose voicemail is gone", async () => {
    const { adapters, backend } = await openVoicemailTab();
    const userId = backend.auth.me.account.id;

    const targetId = crypto.randomUUID();
    adapters.notifications.emitAlertTap({ type: "alert", userId, screen: "voicemail", targetId });

    expect(await screen.findByText("This voicemail was deleted")).toBeOnTheScreen();
  });
});

describe("the voicemail player", () => {
  it("pauses when a call rings", async () => {
    const { backend, player } = await startPlayback();

    backend.calls.ringUser();

    await waitFor(() => expect(player.status.state).toBe("paused"));
  });

  it("pauses again when the system resumes it during a call", async () => {
    const { backend, player } = await startPlayback();
    backend.calls.ringUser();
    await screen.findByRole("button", { name: "Play" });

    act(() => player.play());

    await waitFor(() => expect(player.status.state).toBe("paused"));
  });

  it("pauses when another screen opens", async () => {
    const { player } = await startPlayback();

    await pressButton("SMS");

    await waitFor(() => expect(player.status.state).toBe("paused"));
  });

  it("stays paused when its download ends behind another screen", async () => {
    let finishDownload!: (uri: string) => void;
    const download = new Promise<string>((resolve) => (finishDownload = resolve));
    const app = await openVoicemailTab(({ adapters, backend }) => {
      jest.spyOn(adapters.audioCache, "downloadFile").mockReturnValue(download);
      backend.voicemail.addVoicemail(createVoicemail());
    });
    await pressButton("Play voicemail from Harbor Dental");
    await pressButton("SMS");
    await screen.findByLabelText("Text message");

    finishDownload("cached:audio");

    const player = await waitForPlayer(app);
    await waitFor(() => expect(player.status.state).toBe("paused"));
  });

  it("changes speed", async () => {
    const { player } = await startPlayback();

    await pressButton("Playback speed, 1×");

    await waitFor(() => expect(player.rate).toBe(1.5));
  });

  it("switches to the earpiece", async () => {
    const { adapters } = await startPlayback();

    fireEvent.press(screen.getByRole("switch", { name: "Speaker" }));

    await waitFor(() => expect(adapters.audioPlayback.isSpeakerEnabled).toBe(false));
  });

  it("loads again on Retry after a failure", async () => {
    const app = await startPlayback();
    app.player.emitStatus({ state: "failed" });

    await pressButton("Retry");

    expect((await waitForPlayer(app, 1)).isReleased).toBe(false);
  });
});
