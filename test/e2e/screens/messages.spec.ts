import { attachFile, getComposer, sendMessage } from "../support/chat";
import { test } from "./fixtures";
import { launchFromUnknownAlert } from "./support/alerts";
import { closeSheet, goBack, launchWithoutCache } from "./support/page-state";

const MESSAGES_URL = /\/messages(\?|$)/;
const SIGNED_FILE_URL = "**/signed-files/**";
const FAIL_SMS_SQL = `
  UPDATE messages SET delivery_status = 'undelivered' WHERE sender_id = $1 AND body LIKE 'Dock 1%'`;

test("chat screens", async ({ openDemoPhone, inspectScreen }) => {
  const phone = await openDemoPhone("leo");
  const { page } = phone;
  await phone.openTab("Messages");
  await phone.tapButton(/^Daniel Cho/);
  await inspectScreen(phone, "chat", "Delivery is included");
  await phone.tapButton("Attach");
  await inspectScreen(phone, "chat-attach-sheet", phone.getButton("File"));
  await closeSheet(phone);

  const json = { code: "storage_full", message: "the disk is full" };
  await page.route("**/files", (route) => route.fulfill({ status: 507, json }));
  const buffer = Buffer.alloc(240_000);
  await attachFile(phone, { name: "Quote 4821.pdf", mimeType: "application/pdf", buffer });
  await inspectScreen(phone, "chat-send-error", /Tap to retry/);
  await page.context().setOffline(true);
  await sendMessage(phone, "I’ll bring a printed copy.");
  await getComposer(phone).fill("A draft that is long enough to run over more than one line");
  await inspectScreen(phone, "chat-offline", "Messages will send");

  await goBack(phone);
  await inspectScreen(phone, "messages-unsent", "Not sent");
  await page.getByRole("searchbox", { name: "Search conversations" }).fill("zz");
  await inspectScreen(phone, "messages-no-matches", "No matches");
});

test("chat screens with permissions denied", async ({ openDemoPhone, inspectScreen }) => {
  const phone = await openDemoPhone("leo");
  await phone.page.evaluate(() => {
    for (const name of ["microphone", "camera", "contacts"]) {
      sessionStorage.setItem(`permission.${name}`, "denied");
    }
  });
  await phone.launchApp();
  await phone.openTab("Messages");
  await phone.openTab("SMS");
  await phone.tapButton("New SMS");
  await inspectScreen(phone, "sms-new-denied", phone.getButton("Open settings"));
  await goBack(phone);
  await phone.openTab("Chat");
  await phone.tapButton(/^Amara/);
  await inspectScreen(phone, "chat-microphone-denied", "Microphone is off");
  await phone.tapButton("Attach");
  await phone.tapButton("Camera");
  await inspectScreen(phone, "chat-camera-denied", "Camera is off");
});

test("media screens", async ({ openDemoPhone, inspectScreen }) => {
  const phone = await openDemoPhone("priya");
  const { page } = phone;
  await page.route(SIGNED_FILE_URL, (route) => route.fulfill({ status: 500 }));
  await phone.openTab("Messages");
  await phone.tapButton(/^Sales team/);
  await inspectScreen(phone, "chat-thumbnail-error", "Couldn’t load the photo");
  await phone.tapButton(/^Photo/);
  await inspectScreen(phone, "chat-photo-error", "Couldn’t load this photo");
  await page.context().setOffline(true);
  await inspectScreen(phone, "chat-photo-offline", "isn’t on this phone");
  await page.context().setOffline(false);
  await goBack(phone);
  await goBack(phone);

  await phone.tapButton(/^Carmen/);
  const video = { name: "Showroom tour.mp4", mimeType: "video/mp4", buffer: Buffer.alloc(900_000) };
  await attachFile(phone, video);
  await page.getByText("Sent", { exact: true }).waitFor();
  await page.route("**/files", () => {});
  await attachFile(phone, { ...video, name: "Floor plan.pdf", mimeType: "application/pdf" });
  await inspectScreen(
    phone,
    "chat-uploading",
    page.getByRole("progressbar", { name: "Uploading" }),
  );
  await phone.tapButton("Cancel sending");
  await inspectScreen(phone, "chat-delete-dialog", page.getByRole("alertdialog"));
  await phone.tapButton("Keep");
  await page.route("**/signed-url", () => {});
  await phone.tapButton(/^Video: /);
  await inspectScreen(phone, "chat-video-loading", phone.getButton("Share or save"));
});

test("conversation screens without messages", async ({ openDemoPhone, inspectScreen }) => {
  const phone = await openDemoPhone("leo");
  const { page } = phone;
  await page.route(MESSAGES_URL, () => {});
  await launchWithoutCache(phone);
  await phone.openTab("Messages");
  await phone.tapButton(/^Carmen/);
  await inspectScreen(phone, "chat-loading", page.getByRole("progressbar"));
  await goBack(phone);
  await page.route(MESSAGES_URL, (route) => route.fulfill({ status: 500 }));
  await phone.tapButton(/^Warehouse/);
  await inspectScreen(phone, "chat-error", phone.getButton(/^Retry|^Load earlier/));
  await page.context().setOffline(true);
  await inspectScreen(phone, "chat-offline-uncached", "Not available offline");
  await page.context().setOffline(false);
  await launchFromUnknownAlert(phone, "conversation");
  await inspectScreen(phone, "chat-unavailable", "Conversation not available");
});

test("SMS screens", async ({ findDemoUser, openDemoPhone, inspectScreen, server }) => {
  await server.database.query(FAIL_SMS_SQL, [(await findDemoUser("leo")).id]);
  const phone = await openDemoPhone("leo");
  await phone.openTab("Messages");
  await phone.openTab("SMS");
  await inspectScreen(phone, "messages-sms", "555-0143");
  await phone.tapButton(/555-0143/);
  await getComposer(phone).fill("Of course. I’ve added them.");
  await inspectScreen(phone, "sms-thread", "Your order 4821");
  await goBack(phone);
  await phone.tapButton(/555-0132/);
  await inspectScreen(phone, "sms-thread-failed", "It couldn’t be delivered.");
  await getComposer(phone).fill("Please use dock 1. ".repeat(90));
  await inspectScreen(phone, "sms-thread-too-long", "Too long");
  await goBack(phone);
  await phone.tapButton("New SMS");
  await inspectScreen(phone, "sms-new", "Who do you want to text?");
  await phone.tapButton(/^From /);
  await inspectScreen(phone, "sms-sender-sheet", "Send from");
  await closeSheet(phone);
  await phone.tapButton("Allow");
  await inspectScreen(phone, "sms-new-contacts", phone.getButton(/^(?!From )[A-Z].*555-01/));
  await phone.page.getByLabel("To", { exact: true }).fill("2025550161");
  await inspectScreen(phone, "sms-new-number", phone.getButton(/^Text \(/));
  await phone.page.context().setOffline(true);
  await phone.tapButton(/^Text \(/);
  await inspectScreen(phone, "sms-new-offline", /^No connection\. /);
});
