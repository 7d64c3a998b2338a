import { act, screen, waitFor } from "@testing-library/react-native";

import { createCallRecord } from "@/dev/fake-backend/call-history-routes";
import { createMe } from "@/dev/fake-backend/factories";

import { pressButton } from "../support/user-actions";
import { createMissedRecord, renderCalls } from "./support";

const findRecording = () => screen.findByRole("heading", { name: "Recording" });

/** Opens the details of `record`, which the server has but no loaded page holds. */
async function openUnlistedRecord(record, serverRecord = record) {
  const app = await renderCalls([]);
  await screen.findByText("No calls yet");
  app.backend.callHistory.records = [serverRecord];
  act(() => app.services.navigation.ref.navigate("CallDetails", { record }));
  await screen.findByText("Voice call");
  return app;
}

describe("Call details", () => {
  it("offers no call back to a withheld number", async () => {
    await renderCalls([createCallRecord({ remoteNumber: null })]);

    await pressButton(/^Unknown caller/);

    await screen.findByText("The caller withheld their number.");
    expect(screen.queryByRole("button", { name: "Call" })).not.toBeOnTheScreen();
  });

  it("offers an SMS to an outside number only while the company allows it", async () => {
    const { backend } = await renderCalls([createMissedRecord()]);
    await pressButton("Details for Dana Reyes");
    await screen.findByRole("button", { name: "SMS" });

    backend.auth.updateMe(createMe({ companySettings: { smsEnabled: false } }));

    await waitFor(() =>
      expect(screen.queryByRole("button", { name: "SMS" })).not.toBeOnTheScreen(),
    );
  });

  it("lists the other calls with the same number", async () => {
    await renderCalls([
      createMissedRecord(),
      createCallRecord({ direction: "out", durationSec: 90 }),
    ]);

    await pressButton("Details for Dana Reyes");

    expect(await screen.findByRole("heading", { name: "Other calls" })).toBeOnTheScreen();
  });

  it("opens one of the other calls", async () => {
    const recordedCall = createCallRecord({ direction: "out", recordingId: "recording-key" });
    await renderCalls([createMissedRecord(), recordedCall]);
    await pressButton("Details for Dana Reyes");

    await pressButton(/^Outgoing/);

    expect(await findRecording()).toBeOnTheScreen();
  });

  it("says that a call ended with a transfer", async () => {
    await renderCalls([createCallRecord({ endReason: "transferred" })]);

    await pressButton(/^Details for/);

    expect(await screen.findByText("Transferred")).toBeOnTheScreen();
  });

  it("stays readable offline", async () => {
    const { setOnline } = await renderCalls([createCallRecord({ durationSec: 90 })]);
    await screen.findByRole("button", { name: /^Details for/ });
    act(() => setOnline(false));

    await pressButton(/^Details for/);

    expect(await screen.findByText("Duration")).toBeOnTheScreen();
  });
});

describe("Call details of a record outside the loaded pages", () => {
  it("shows the server's current version", async () => {
    const record = createCallRecord();

    await openUnlistedRecord(record, { ...record, recordingId: "recording-key" });

    expect(await findRecording()).toBeOnTheScreen();
  });

  it("shows a recording that is stored while the screen is open", async () => {
    const { backend, socket } = await openUnlistedRecord(createCallRecord());
    const record = { ...backend.callHistory.records[0], recordingId: "recording-key" };
    backend.callHistory.records = [record];

    socket.emit({ type: "call_record.updated", record });

    expect(await findRecording()).toBeOnTheScreen();
  });
});
