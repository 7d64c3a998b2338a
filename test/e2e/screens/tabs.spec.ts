import { test } from "./fixtures";
import { closeSheet, goBack, tapFirstButton } from "./support/page-state";

test("call history and dialer screens", async ({ openDemoPhone, inspectScreen }) => {
  const phone = await openDemoPhone("priya");
  const numberField = phone.page.getByLabel("Number", { exact: true });
  await inspectScreen(phone, "calls", phone.getButton(/^Details for/));
  await tapFirstButton(phone, /^Details for/);
  await inspectScreen(phone, "call-details", "Call details");
  await goBack(phone);
  await phone.openTab("Missed");
  await inspectScreen(phone, "calls-missed", phone.getButton(/^Details for/));

  await phone.tapButton("Open keypad");
  await inspectScreen(phone, "dialer", numberField);
  await numberField.fill("101");
  await inspectScreen(phone, "dialer-match", "Maya Okafor");
  await numberField.fill("911");
  await inspectScreen(phone, "dialer-emergency", /emergency/i);
  await numberField.fill("2025550143");
  await inspectScreen(phone, "dialer-external", phone.getButton(/^Caller ID/));
  await phone.tapButton(/^Caller ID/);
  await inspectScreen(phone, "dialer-caller-id-sheet", phone.page.getByRole("radio"));
  await closeSheet(phone);
  await numberField.fill("5550143");
  await phone.tapButton("Call");
  await inspectScreen(phone, "dialer-error-toast", /valid number/);
});
