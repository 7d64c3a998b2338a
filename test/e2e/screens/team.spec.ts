import { expect, test } from "./fixtures";
import {
  closeSheet,
  goBack,
  launchWithoutCache,
  swipeRowOpen,
  tapFirstButton,
} from "./support/page-state";

test("team screens", async ({ openDemoPhone, inspectScreen }) => {
  const phone = await openDemoPhone("maya");
  const { page } = phone;
  const searchField = page.getByRole("searchbox");
  await phone.openTab("Team");
  await inspectScreen(phone, "team", "Amara Diallo");
  await tapFirstButton(phone, /^More actions/);
  await inspectScreen(phone, "team-actions-sheet", page.getByRole("dialog"));
  await closeSheet(phone);
  await tapFirstButton(phone, /^Leo Brandt,/);
  await inspectScreen(phone, "colleague", phone.getButton("Video"));
  await goBack(phone);

  await searchField.fill("be");
  await inspectScreen(phone, "team-search", "Call your own contacts too");
  await phone.tapButton("Allow");
  await inspectScreen(phone, "team-search-contacts", "Beatriz Álvarez");
  await phone.tapButton("Call Beatriz Álvarez");
  await inspectScreen(phone, "team-contact-sheet", page.getByRole("dialog"));
  await closeSheet(phone);
  await searchField.fill("zzz");
  await inspectScreen(phone, "team-search-empty", "No matches");

  await phone.tapButton("Show everyone");
  await page.context().setOffline(true);
  await tapFirstButton(phone, /^More actions/);
  await inspectScreen(phone, "team-actions-sheet-offline", page.getByRole("dialog"));
  await closeSheet(phone);
  await tapFirstButton(phone, /^Amara Diallo,/);
  await inspectScreen(phone, "colleague-offline", "Calling is paused");
});

test("a swipe stars a colleague without opening the row", async ({ openPhone, inspectScreen }) => {
  const phone = await openPhone({ name: "Ingrid Solberg" });
  await phone.openTab("Team");
  await inspectScreen(phone, "team-no-favorites", "Keep favorites on top");

  await swipeRowOpen(phone, phone.getButton(/^Ben Whitaker,/));
  await inspectScreen(phone, "team-swipe", phone.page.getByText("Star", { exact: true }));
  await phone.page.mouse.up();

  await expect(phone.page.getByRole("heading", { name: "Favorites" })).toBeVisible();
});

test("team screens with permissions denied", async ({ openPhone, findDemoUser, inspectScreen }) => {
  const phone = await openPhone(await findDemoUser("maya"), { deny: "microphone,contacts" });
  await phone.openTab("Team");
  await phone.page.getByRole("searchbox").fill("am");
  await phone.tapButton("Allow");
  await inspectScreen(phone, "team-denied", phone.getButton("Open settings").nth(1));
  await tapFirstButton(phone, /^Amara Diallo,/);
  await inspectScreen(phone, "colleague-denied", phone.getButton("Video"));
});

test("the colleague screen without the directory", async ({ openDemoPhone, inspectScreen }) => {
  const phone = await openDemoPhone("priya");
  const { page } = phone;
  async function openAgent() {
    await launchWithoutCache(phone);
    await phone.openTab("Queues");
    await phone.tapButton(/Ext\. 601/);
    await phone.tapButton(/^Hiro Tanaka,/);
  }

  await page.route("**/colleagues", () => {});
  await openAgent();
  await inspectScreen(phone, "colleague-loading", page.getByRole("progressbar"));
  await page.route("**/colleagues", (route) => route.fulfill({ status: 500 }));
  await openAgent();
  await inspectScreen(phone, "colleague-error", phone.getButton("Retry"));
  await page.route("**/colleagues", (route) => route.fulfill({ json: [] }));
  await phone.tapButton("Retry");
  await inspectScreen(phone, "colleague-removed", "No longer in the directory");
});
