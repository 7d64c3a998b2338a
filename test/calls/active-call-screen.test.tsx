import { act, screen, waitFor } from "@testing-library/react-native";

import { createCallRecord } from "@/dev/fake-backend/call-history-routes";
import { createMe } from "@/dev/fake-backend/factories";
import { FakeApiError } from "@/dev/fake-backend/router";

import { renderApp } from "../support/render-app";
import { pressButton, pressRadio } from "../support/user-actions";
import { answerOnSystemScreen, renderActiveCall } from "./screen-support";

const findButton = (name) => screen.findByRole("button", { name });

describe("the call screen", () => {
  it("opens with the caller's name when the user answers on the system's screen", async () => {
    await renderActiveCall();

    expect(screen.getByRole("heading", { name: "Leo Park" })).toBeOnTheScreen();
  });

  it.each([
    ["recordingAllowed", "Record"],
    ["videoEnabled", "Add video"],
  ])("without %s has no %s button", async (setting, name) => {
    await renderActiveCall({
      arrange: ({ backend }) =>
        (backend.auth.me = createMe({ companySettings: { [setting]: false } })),
    });

    expect(screen.queryByRole("button", { name })).toBeNull();
  });

  it.each([
    [{ isHeldByRemote: true }, "You’re on hold"],
    [{ isRemoteRecording: true }, "Being recorded"],
    [{ isWaitingInQueue: true }, "Waiting for an agent…"],
    [{ hasReachedVoicemail: true }, "Speak after the beep, then hang up."],
    [{ queueName: "Support" }, "Support"],
  ])("shows %j as %s", async (changes, text) => {
    const { backend, callId } = await renderActiveCall();

    act(() => void backend.calls.updateCall(callId, changes));

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("names the caller from the device contacts", async () => {
    const contact = { localId: "1", name: "Mom", numbers: ["202.555.0143"] };
    const app = await renderApp({
      arrange: ({ adapters }) => (adapters.contacts.contacts = [contact]),
    });

    await answerOnSystemScreen(app, { remoteNumber: "+12025550143", remoteUserId: null });

    expect(await screen.findByRole("heading", { name: "Mom" })).toBeOnTheScreen();
  });

  it("disables Record while the other party holds the call", async () => {
    const { backend, callId } = await renderActiveCall();

    act(() => void backend.calls.updateCall(callId, { isHeldByRemote: true }));

    expect(await findButton("Record")).toBeDisabled();
  });

  it.each(["Transfer", "Park"])("disables %s while the call is parked", async (name) => {
    const { backend, callId } = await renderActiveCall();

    act(() => void backend.calls.updateCall(callId, { isHeldByRemote: true, isParked: true }));

    expect(await findButton(name)).toBeDisabled();
  });

  it("says that the call is reconnecting", async () => {
    const { adapters } = await renderActiveCall();
    adapters.webRtc.canConnect = false;

    await act(async () => adapters.networkStatus.setState({ type: "cellular" }));

    expect(screen.getByText("Reconnecting…")).toBeOnTheScreen();
  });

  it("shows a held call as on hold while it reconnects", async () => {
    const { adapters } = await renderActiveCall();
    await pressButton("Hold");
    await findButton("Resume");
    adapters.webRtc.canConnect = false;

    await act(async () => adapters.networkStatus.setState({ type: "cellular" }));

    expect(screen.getByText("On hold")).toBeOnTheScreen();
  });

  it("offers Resume when a cellular call holds the call", async () => {
    const { adapters, backend, callId } = await renderActiveCall();
    backend.router.failNext("post", "/calls/{call_id}/hold", "network");

    await act(async () => adapters.systemCallUi.emit({ type: "hold", callId, isHeld: true }));

    expect(await findButton("Resume")).toBeEnabled();
  });

  it("says why a command failed, and keeps the call", async () => {
    const { backend } = await renderActiveCall();
    const error = new FakeApiError(409, "parking_lot_full");
    backend.router.failNext("post", "/calls/{call_id}/park", error);

    await pressButton("Park");

    expect(await screen.findByText(/All parking slots are taken/)).toBeOnTheScreen();
    expect(await findButton("End call")).toBeOnTheScreen();
  });

  it("swaps two calls", async () => {
    const app = await renderActiveCall();
    await answerOnSystemScreen(app, { remoteNumber: "103", remoteName: "Priya Nair" });

    await pressButton("Swap");

    expect(await screen.findByRole("heading", { name: "Leo Park" })).toBeOnTheScreen();
  });

  it("reports a call that was missed during this one", async () => {
    const { backend } = await renderActiveCall();

    act(() => backend.callHistory.addRecord(createCallRecord({ result: "missed" })));

    expect(await screen.findByText("Missed call")).toBeOnTheScreen();
  });

  it("comes back from the return-to-call bar", async () => {
    await renderActiveCall();
    await pressButton("Hide call");

    await pressButton("Return to call with Leo Park");

    expect(await findButton("End call")).toBeOnTheScreen();
  });
});

describe("the audio button", () => {
  it("toggles the speaker when there is no accessory", async () => {
    await renderActiveCall();

    await pressButton("Turn speaker on");

    expect(await findButton("Turn speaker off")).toBeOnTheScreen();
  });

  it("follows a Bluetooth device, and offers the other routes", async () => {
    const { adapters } = await renderActiveCall();
    await act(async () => adapters.systemCallUi.connectBluetoothDevice("Jabra Evolve"));

    await pressButton("Audio: Jabra Evolve");
    await pressRadio("Speaker");

    expect(await findButton("Audio: Speaker")).toBeOnTheScreen();
  });
});

describe("an ended call", () => {
  it("closes the screen by itself after a hang-up", async () => {
    await renderActiveCall();

    await pressButton("End call");

    expect(screen.getByText("Call ended")).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText("Call ended")).toBeNull());
  });

  it("shows how long the call lasted", async () => {
    await renderActiveCall();

    await pressButton("End call");

    expect(screen.getByText(/^\d+ sec$/)).toBeOnTheScreen();
  });

  it("disables the call back while offline", async () => {
    const { backend, callId, setOnline } = await renderActiveCall();
    act(() => void backend.calls.endCall(callId, "media_timeout"));

    act(() => setOnline(false));

    expect(await findButton("No connection")).toBeDisabled();
  });

  it("shows the slot after Park", async () => {
    await renderActiveCall();

    await pressButton("Park");

    expect(await screen.findByText("701")).toBeOnTheScreen();
  });

  it.each([
    ["busy", "Line busy"],
    ["rejected", "Call declined"],
    ["unknown_number", "Number not in service"],
    ["media_timeout", "Call failed"],
  ] as const)("shows %s as %s", async (endReason, text) => {
    const { backend, callId } = await renderActiveCall();

    act(() => void backend.calls.endCall(callId, endReason));

    expect(screen.getByRole("alert", { name: text })).toBeOnTheScreen();
  });

  it("opens an unknown number in the Dialer for correction", async () => {
    const { backend, callId } = await renderActiveCall();
    act(() => void backend.calls.endCall(callId, "unknown_number"));

    await pressButton("Edit number");

    expect(await screen.findByLabelText("Number")).toHaveDisplayValue("102");
  });

  it("offers no call back to a withheld number", async () => {
    const app = await renderApp();
    const callId = await answerOnSystemScreen(app, { remoteNumber: null, remoteName: null });
    await screen.findByRole("heading", { name: "Unknown caller" });

    act(() => void app.backend.calls.endCall(callId, "failed"));

    expect(screen.queryByRole("button", { name: "Call back" })).toBeNull();
  });

  it("links to the system's settings when the microphone is denied", async () => {
    const app = await renderApp({
      arrange: ({ adapters }) => (adapters.permissions.statuses.microphone = "denied"),
    });
    await answerOnSystemScreen(app);

    await pressButton("Open settings");

    expect(app.adapters.permissions.openedSettings).toEqual(["microphone"]);
  });
});
