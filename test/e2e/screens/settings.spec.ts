import { test } from "./fixtures";
import { closeSheet, goBack, launchWithoutCache } from "./support/page-state";

test("settings screens", async ({ openDemoPhone, inspectScreen }) => {
  const phone = await openDemoPhone("priya");
  const { page } = phone;
  await phone.openTab("Settings");
  await inspectScreen(phone, "settings", "Default caller ID");
  await phone.tapButton(/^Default caller ID/);
  await inspectScreen(phone, "settings-caller-id-sheet", page.getByRole("radio"));
  await closeSheet(phone);
  await phone.tapButton(/^Audio/);
  await inspectScreen(phone, "settings-audio-sheet", "Codec");
  await closeSheet(phone);
  await phone.tapButton(/^Ringtone/);
  await inspectScreen(phone, "settings-ringtone", page.getByRole("radio"));
  await goBack(phone);
  await phone.tapButton("Change password");
  await inspectScreen(phone, "settings-password", "New password");
  await phone.tapButton("Change password");
  await inspectScreen(phone, "settings-password-error", "Enter your current password");
  await goBack(phone);
  await phone.tapButton("Sign out");
  await inspectScreen(phone, "settings-sign-out-dialog", page.getByRole("alertdialog"));
});

test("permissions and settings on Android", async ({
  createPhone,
  devApi,
  findDemoUser,
  inspectScreen,
}) => {
  const user = await findDemoUser("leo");
  const phone = await createPhone(user);
  const { appLink } = await devApi.createSetupCode(user);
  await phone.launchApp({ link: appLink, os: "android", deny: "phoneAccount,notifications" });
  await phone.page.getByLabel("Password", { exact: true }).fill(user.password);
  await phone.tapButton("Sign in");
  await inspectScreen(phone, "setup-permissions-android", "Calling account");

  await phone.tapButton("Continue");
  await phone.openTab("Settings");
  await inspectScreen(phone, "settings-denied", "Calling account is off");
  await phone.getButton("Change password").scrollIntoViewIfNeeded();
  await inspectScreen(phone, "settings-android", "Open Deskline when you answer");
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
  await page.getByLabel("Forward to").fill("102");
  await inspectScreen(phone, "status-forwarding", "Leo Brandt");
  await goBack(phone);
  await inspectScreen(phone, "status-discard-dialog", page.getByRole("alertdialog"));
  await phone.tapButton("Discard");
  await phone.openTab("Calls");
  await inspectScreen(phone, "calls-do-not-disturb", /Do not disturb/);

  await phone.tapButton(/^Your status/);
  await page.context().setOffline(true);
  await inspectScreen(phone, "status-offline", "Changes need a connection");
});

test("settings and status without the account", async ({ openDemoPhone, inspectScreen }) => {
  const phone = await openDemoPhone("maya");
  const { page } = phone;
  const skeleton = page.getByRole("progressbar");
  await page.route("**/me", () => {});
  await launchWithoutCache(phone);
  await phone.openTab("Settings");
  await inspectScreen(phone, "settings-loading", skeleton);
  await phone.tapButton(/^Status/);
  await inspectScreen(phone, "status-loading", skeleton);

  await page.route("**/me", (route) => route.fulfill({ status: 500 }));
  await launchWithoutCache(phone);
  await phone.openTab("Settings");
  await inspectScreen(phone, "settings-error", "Couldn’t load your account");
  await phone.tapButton(/^Status/);
  await inspectScreen(phone, "status-error", "Couldn’t load this");
});
