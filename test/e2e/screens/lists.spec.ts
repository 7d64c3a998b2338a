import { test } from "./fixtures";
import { launchWithoutCache } from "./support/page-state";

const TAB_NAMES = ["Calls", "Team", "Messages", "Voicemail", "Queues"];
const LIST_URL = /\/(call-records|colleagues|conversations|voicemails|queues|greetings)(\?|$)/;

test("lists while loading", async ({ openDemoPhone, inspectScreen }) => {
  const phone = await openDemoPhone("priya");
  const skeleton = phone.page.getByRole("progressbar", { name: "Loading" });
  await phone.page.route(LIST_URL, () => {});
  for (const tabName of TAB_NAMES) {
    // A restart for each tab keeps its request from timing out.
    await launchWithoutCache(phone);
    await phone.openTab(tabName);
    await inspectScreen(phone, `${tabName.toLowerCase()}-loading`, skeleton);
  }
});

test("lists that fail to load", async ({ openDemoPhone, inspectScreen }) => {
  const phone = await openDemoPhone("priya");
  await phone.page.route(LIST_URL, (route) => route.fulfill({ status: 500 }));
  await launchWithoutCache(phone);
  for (const tabName of TAB_NAMES) {
    await phone.openTab(tabName);
    await inspectScreen(phone, `${tabName.toLowerCase()}-error`, phone.getButton("Retry"));
  }
  await phone.page.context().setOffline(true);
  await inspectScreen(phone, "queues-offline-uncached", "This will load when");
});

test("empty lists", async ({ openPhone, inspectScreen }) => {
  const phone = await openPhone({ name: "Omar Siddiqui", role: "supervisor" });
  await phone.page.route(/\/(colleagues|queues)$/, (route) => route.fulfill({ json: [] }));
  await launchWithoutCache(phone);
  const emptyTitle = phone.page.getByRole("heading", { name: /^No / });
  for (const tabName of TAB_NAMES) {
    await phone.openTab(tabName);
    await inspectScreen(phone, `${tabName.toLowerCase()}-empty`, emptyTitle);
  }
  await phone.openTab("Messages");
  await phone.openTab("SMS");
  await inspectScreen(phone, "messages-sms-empty", "No texts yet");
  await phone.openTab("Voicemail");
  await phone.tapButton("Greetings");
  await inspectScreen(phone, "greetings-empty", "No greetings of your own");
});

test("cached lists while offline", async ({ openDemoPhone, inspectScreen }) => {
  const phone = await openDemoPhone("priya");
  const rowNames = [/^Details for/, /Ext\. 101/, /^Sales team/, /^Play voicemail/, /Ext\. 600/];
  for (const [index, tabName] of TAB_NAMES.entries()) {
    await phone.openTab(tabName);
    await phone.getButton(rowNames[index]!).first().waitFor();
  }
  await phone.page.context().setOffline(true);
  for (const tabName of ["Settings", ...TAB_NAMES].reverse()) {
    await phone.openTab(tabName);
    await inspectScreen(phone, `${tabName.toLowerCase()}-offline`, "No connection");
  }
  await phone.openTab("Calls");
  await phone.enterNumber("101");
  await inspectScreen(phone, "dialer-offline", "No connection");
});
