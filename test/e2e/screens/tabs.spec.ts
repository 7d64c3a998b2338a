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

test("team screens", async ({ openDemoPhone, inspectScreen }) => {
  const phone = await openDemoPhone("maya");
  const searchField = phone.page.getByRole("searchbox");
  await phone.openTab("Team");
  await inspectScreen(phone, "team", "Amara Diallo");
  await tapFirstButton(phone, /^More actions/);
  await inspectScreen(phone, "team-actions-sheet", phone.page.getByRole("dialog"));
  await closeSheet(phone);
  await tapFirstButton(phone, /^Amara Diallo,/);
  await inspectScreen(phone, "team-colleague", phone.getButton("Video"));
  await goBack(phone);

  await searchField.fill("al");
  await inspectScreen(phone, "team-search", "Call your own contacts too");
  await phone.tapButton("Allow");
  await inspectScreen(phone, "team-search-contacts", phone.page.getByText("Contacts"));
  await searchField.fill("zzz");
  await inspectScreen(
    phone,
    "team-search-empty",
    phone.page.getByRole("heading", { name: /^No / }),
  );
});

test("queue screens", async ({ openDemoPhone, devApi, inspectScreen }) => {
  const phone = await openDemoPhone("priya");
  await phone.openTab("Queues");
  await devApi.sendRequest("POST", "/queue-callers", { queueNumber: "600", callerCount: 3 });
  await inspectScreen(phone, "queues", phone.getButton(/Ext\. 600/));
  await phone.tapButton(/Ext\. 601/);
  await inspectScreen(phone, "queues-agents", "Hiro Tanaka");
});

test("settings screens", async ({ openDemoPhone, inspectScreen }) => {
  const phone = await openDemoPhone("priya");
  const { page } = phone;
  await phone.openTab("Settings");
  await inspectScreen(phone, "settings", "Signed in as");
  await phone.tapButton(/^Audio/);
  await inspectScreen(phone, "settings-audio-sheet", "Codec");
  await closeSheet(phone);
  await phone.tapButton(/^Ringtone/);
  await inspectScreen(phone, "settings-ringtone", page.getByRole("radio"));
  await goBack(phone);
  await phone.tapButton("Change password");
  await inspectScreen(phone, "settings-password", "New password");
  await goBack(phone);
  await phone.tapButton("Sign out");
  await inspectScreen(phone, "settings-sign-out-dialog", page.getByRole("alertdialog"));
});

test("status screens", async ({ openPhone, inspectScreen }) => {
  const phone = await openPhone({ name: "Tessa Brooks" });
  const { page } = phone;
  await phone.openTab("Settings");
  await phone.tapButton(/^Status/);
  await inspectScreen(phone, "status", page.getByRole("radio"));
  await page.getByRole("radio", { name: /^Do not/ }).click();
  await page.getByRole("radio", { name: /answer/ }).click();
  await phone.tapButton("Save forwarding");
  await inspectScreen(phone, "status-forwarding-error", page.getByRole("alert"));
  await goBack(phone);
  await inspectScreen(phone, "status-discard-dialog", page.getByRole("alertdialog"));
  await phone.tapButton("Discard");
  await phone.openTab("Calls");
  await inspectScreen(phone, "calls-do-not-disturb", /Do not disturb/);
});
