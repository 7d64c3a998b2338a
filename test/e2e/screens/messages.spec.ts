import { attachFile, getComposer, sendMessage } from "../support/chat";
import { test } from "./fixtures";
import { closeSheet, goBack, launchWithoutCache } from "./support/page-state";

const MESSAGES_URL = /\/messages(\?|$)/;

test("group screens", async ({ openDemoPhone, inspectScreen }) => {
  const phone = await openDemoPhone("maya");
  const { page } = phone;
  await phone.openTab("Messages");
  await inspectScreen(phone, "messages", "Sales team");
  await phone.tapButton(/^Sales team/);
  await inspectScreen(phone, "chat-group", phone.getButton(/^Photo/).locator("img"));
  await phone.tapButton(/^Photo/);
  await inspectScreen(phone, "chat-photo", page.getByRole("img", { name: "Weekly orders.png" }));
  await goBack(phone);
  await phone.tapButton("Group details");
  await inspectScreen(phone, "group-details", phone.getButton("Rename"));
  await phone.tapButton("Rename");
  await inspectScreen(phone, "group-rename", "Group name");
  await goBack(phone);
  await phone.tapButton("Add members");
  await inspectScreen(phone, "group-add-members", page.getByRole("checkbox"));
  await goBack(phone);
  await phone.tapButton("Leave group");
  await inspectScreen(phone, "group-leave-dialog", page.getByRole("alertdialog"));
});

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
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await goBack(phone);

  await phone.tapButton("New chat");
  await inspectScreen(phone, "chat-new", phone.getButton("New group"));
  await phone.tapButton("New group");
  await page.getByRole("checkbox", { name: /Ben Whitaker/ }).click();
  await page.getByRole("checkbox", { name: /Amara Diallo/ }).click();
  await page.getByLabel("Group name").fill("Spring catalog");
  await inspectScreen(phone, "group-new", phone.getButton("Create group"));
  await phone.tapButton("Create group");
  await inspectScreen(phone, "chat-empty", "Write the first message");
});

test("SMS screens", async ({ openDemoPhone, inspectScreen }) => {
  const phone = await openDemoPhone("leo");
  await phone.openTab("Messages");
  await phone.openTab("SMS");
  await inspectScreen(phone, "messages-sms", "555-0143");
  await phone.tapButton(/555-0143/);
  await getComposer(phone).fill("Of course. I’ve added them.");
  await inspectScreen(phone, "sms-thread", "Your order 4821");
  await goBack(phone);
  await phone.tapButton("New SMS");
  await inspectScreen(phone, "sms-new", "Who do you want to text?");
  await phone.page.getByLabel("To", { exact: true }).fill("2025550161");
  await inspectScreen(phone, "sms-new-number", phone.getButton(/^Text \(/));
});
