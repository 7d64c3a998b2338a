import { test } from "./fixtures";
import { tapFirstButton } from "./support/page-state";

test("voicemail screens", async ({ openDemoPhone, inspectScreen }) => {
  const phone = await openDemoPhone("leo");
  await phone.openTab("Voicemail");
  await inspectScreen(phone, "voicemail", "this is Sam");
  await phone.tapButton("Play voicemail from Juniper Freight");
  await inspectScreen(phone, "voicemail-details", phone.getButton(/^Pause/));
  await phone.tapButton("Delete voicemail");
  await inspectScreen(phone, "voicemail-undo-toast", "Undo");
});

test("greeting screens", async ({ openDemoPhone, inspectScreen }) => {
  const phone = await openDemoPhone("leo");
  await phone.openTab("Voicemail");
  await phone.tapButton("Greetings");
  await inspectScreen(phone, "greetings", "Your greetings");
  await tapFirstButton(phone, /^Delete/);
  await inspectScreen(phone, "greetings-delete-dialog", "Delete this greeting?");
  await phone.tapButton("Cancel");
  await phone.tapButton("Record a greeting");
  await inspectScreen(phone, "greeting-recorder", "Say who you are");
  await phone.tapButton("Start recording");
  const elapsedTimer = phone.page.getByRole("timer").filter({ hasNotText: "0:00" });
  await inspectScreen(phone, "greeting-recorder-recording", elapsedTimer);
  await phone.tapButton("Stop recording");
  await inspectScreen(phone, "greeting-recorder-review", "Listen to it");
});
