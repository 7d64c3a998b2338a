import { test } from "./fixtures";
import { goBack } from "./support/page-state";

const AGENTS_URL = "**/queues/*/agents";

test("queue screens", async ({ openDemoPhone, devApi, inspectScreen }) => {
  const phone = await openDemoPhone("priya");
  await phone.openTab("Queues");
  await devApi.sendRequest("POST", "/queue-callers", { queueNumber: "600", callerCount: 3 });
  await inspectScreen(phone, "queues", phone.getButton(/Ext\. 600/));
  await phone.tapButton(/Ext\. 601/);
  await inspectScreen(phone, "agents", "Hiro Tanaka");
  await phone.page.context().setOffline(true);
  await inspectScreen(phone, "agents-offline", "No connection");
});

test("the agents screen without agents", async ({ openDemoPhone, inspectScreen }) => {
  const phone = await openDemoPhone("priya");
  const { page } = phone;
  await phone.openTab("Queues");
  await page.route(AGENTS_URL, () => {});
  await phone.tapButton(/Ext\. 601/);
  await inspectScreen(phone, "agents-loading", page.getByRole("progressbar"));
  await goBack(phone);

  await page.route(AGENTS_URL, (route) => route.fulfill({ status: 500 }));
  await phone.tapButton(/Ext\. 602/);
  await inspectScreen(phone, "agents-error", phone.getButton("Retry"));
  await page.route(AGENTS_URL, (route) => route.fulfill({ json: [] }));
  await phone.tapButton("Retry");
  await inspectScreen(phone, "agents-empty", "No agents");
});
