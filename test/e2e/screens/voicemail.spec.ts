import { test } from "./fixtures";
import { launchFromUnknownAlert } from "./support/alerts";
import { goBack, launchWithoutCache, swipeRowOpen, tapFirstButton } from "./support/page-state";

const VOICEMAIL_URL = /\/voicemails\/[\da-f-]{36}$/;
const GREETINGS_URL = "**/greetings";
/** Leaves the withheld number's voicemail without a transcript, and Carmen's waiting for one. */
const REMOVE_TRANSCRIPTS_SQL = `
  UPDATE voicemails
  SET transcript = NULL,
    transcription_due_at = CASE WHEN from_number IS NOT NULL THEN now() + interval '1 day' END
  WHERE user_id = $1 AND (from_number IS NULL OR from_name LIKE 'Carmen%')`;

test("voicemail screens", async ({ openDemoPhone, inspectScreen }) => {
  const phone = await openDemoPhone("leo");
  await phone.openTab("Voicemail");
  await inspectScreen(phone, "voicemail", "this is Sam");
  await phone.tapButton("Play voicemail from Juniper Freight");
  await inspectScreen(phone, "voicemail-details", phone.getButton(/^Pause/));
  await goBack(phone);
  await swipeRowOpen(phone, phone.getButton(/^Juniper Freight, Read/));
  await inspectScreen(phone, "voicemail-swipe", phone.page.getByText("Delete", { exact: true }));
  await phone.page.mouse.up();
  await inspectScreen(phone, "voicemail-undo-toast", "Undo");
});

test("voicemail details that cannot play or call back", async ({
  openDemoPhone,
  inspectScreen,
  server,
}) => {
  const phone = await openDemoPhone("maya");
  const { page } = phone;
  await server.database.query(REMOVE_TRANSCRIPTS_SQL, [phone.user.id]);
  await page.evaluate(() => sessionStorage.setItem("permission.microphone", "denied"));
  await launchWithoutCache(phone);
  await phone.openTab("Voicemail");
  await phone.tapButton(/^Carmen/);
  await inspectScreen(phone, "voicemail-details-denied-transcribing", phone.getButton("Play"));
  await goBack(phone);
  await phone.tapButton(/^Unknown caller/);
  await inspectScreen(phone, "voicemail-details-no-transcript", "Transcript not available");
  await goBack(phone);
  await page.context().setOffline(true);
  await phone.tapButton(/^Harbor Dental/);
  await inspectScreen(phone, "voicemail-details-offline", "It isn’t on this phone yet");
});

test("voicemail details without data", async ({ openDemoPhone, inspectScreen }) => {
  const phone = await openDemoPhone("leo");
  const { page } = phone;
  await launchFromUnknownAlert(phone, "voicemail");
  await inspectScreen(phone, "voicemail-details-deleted", "This voicemail was deleted");
  await page.route(VOICEMAIL_URL, () => {});
  await launchFromUnknownAlert(phone, "voicemail");
  await inspectScreen(
    phone,
    "voicemail-details-loading",
    page.getByRole("progressbar", { name: "Loading" }),
  );
  await page.route(VOICEMAIL_URL, (route) => route.fulfill({ status: 500 }));
  await launchFromUnknownAlert(phone, "voicemail");
  await inspectScreen(phone, "voicemail-details-error", phone.getButton("Retry"));
  await page.context().setOffline(true);
  await inspectScreen(phone, "voicemail-details-offline-uncached", "This will load when");
});

test("greetings without data", async ({ openDemoPhone, inspectScreen }) => {
  const phone = await openDemoPhone("leo");
  const { page } = phone;
  async function openGreetings() {
    await launchWithoutCache(phone);
    await phone.openTab("Voicemail");
    await phone.tapButton("Greetings");
  }

  await page.route(GREETINGS_URL, () => {});
  await openGreetings();
  await inspectScreen(
    phone,
    "greetings-loading",
    page.getByRole("progressbar", { name: "Loading" }),
  );
  await page.route(GREETINGS_URL, (route) => route.fulfill({ status: 500 }));
  await openGreetings();
  await inspectScreen(phone, "greetings-error", phone.getButton("Retry"));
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
  const json = { code: "storage_full", message: "the disk is full" };
  await phone.page.route("**/files", (route) => route.fulfill({ status: 507, json }));
  await phone.tapButton("Save greeting");
  await inspectScreen(phone, "greeting-recorder-error", "Couldn’t save the greeting");
  await phone.page.context().setOffline(true);
  await inspectScreen(phone, "greeting-recorder-offline", "Record now");
  await goBack(phone);
  await inspectScreen(
    phone,
    "greeting-recorder-discard-dialog",
    phone.page.getByRole("alertdialog"),
  );
  await phone.tapButton("Discard");
  await inspectScreen(phone, "greetings-offline", "Connect to change");
});
