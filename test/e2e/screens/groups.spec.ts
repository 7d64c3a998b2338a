import { test } from "./fixtures";
import { goBack, launchWithoutCache } from "./support/page-state";

const COLLEAGUES_URL = "**/colleagues";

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
  await phone.tapButton("Add members");
  await inspectScreen(phone, "group-add-members", page.getByRole("checkbox"));
  await page.getByRole("searchbox", { name: "Search colleagues" }).fill("zz");
  await inspectScreen(phone, "group-add-members-no-matches", "No matches");
  await goBack(phone);
  await phone.tapButton("Leave group");
  await inspectScreen(phone, "group-leave-dialog", page.getByRole("alertdialog"));
  await phone.tapButton("Cancel");

  await phone.tapButton("Rename");
  await inspectScreen(phone, "group-rename", "Group name");
  await page.context().setOffline(true);
  await page.getByLabel("Group name").clear();
  await phone.tapButton("Save");
  await inspectScreen(phone, "group-rename-offline-invalid", "Enter a name");
  await goBack(phone);
  await phone.tapButton("Discard");
  await inspectScreen(phone, "group-details-offline", "Connect to change");
});

test("group screens without the directory", async ({ openDemoPhone, inspectScreen }) => {
  const phone = await openDemoPhone("maya");
  const { page } = phone;
  const skeleton = page.getByRole("progressbar", { name: "Loading" });
  async function openGroupDetails() {
    await launchWithoutCache(phone);
    await phone.openTab("Messages");
    await phone.tapButton(/^Warehouse/);
    await phone.tapButton("Group details");
  }

  await page.route(COLLEAGUES_URL, () => {});
  await openGroupDetails();
  await inspectScreen(phone, "group-details-loading", skeleton);
  await phone.tapButton("Add members");
  await inspectScreen(phone, "group-add-members-loading", skeleton);

  await page.route(COLLEAGUES_URL, (route) => route.fulfill({ status: 500 }));
  await openGroupDetails();
  await inspectScreen(phone, "group-details-error", phone.getButton("Retry"));
  await phone.tapButton("Add members");
  await inspectScreen(phone, "group-add-members-error", phone.getButton("Retry"));
  await goBack(phone);
  await goBack(phone);
  await goBack(phone);
  await phone.tapButton("New chat");
  await inspectScreen(phone, "chat-new-error", phone.getButton("Retry"));
  await phone.tapButton("New group");
  await page.context().setOffline(true);
  await inspectScreen(phone, "group-new-offline", "This will load when");
});

test("screens of a new group", async ({ openDemoPhone, inspectScreen }) => {
  const phone = await openDemoPhone("leo");
  const { page } = phone;
  await phone.openTab("Messages");
  await phone.tapButton("New chat");
  await inspectScreen(phone, "chat-new", phone.getButton(/Ben Whitaker/));
  await phone.tapButton("New group");
  await phone.tapButton("Create group");
  await inspectScreen(phone, "group-new-invalid", "Choose at least one");
  await page.getByRole("checkbox", { name: /Ben Whitaker/ }).click();
  await page.getByRole("checkbox", { name: /Amara Diallo/ }).click();
  await page.getByLabel("Group name").fill("Spring catalog");
  await inspectScreen(phone, "group-new", phone.getButton("Create group"));
  await phone.tapButton("Create group");
  await inspectScreen(phone, "chat-empty", "Write the first message");
});
