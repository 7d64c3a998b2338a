import { test } from "./fixtures";
import { goBack, launchWithoutCache, tapFirstButton } from "./support/page-state";

test("screens before a setup code", async ({ createPhone, findDemoUser, inspectScreen }) => {
  const phone = await createPhone(await findDemoUser("maya"));
  await phone.launchApp();
  await inspectScreen(phone, "setup-welcome", "Welcome to Deskline");
  await phone.tapButton("Scan setup code");
  await inspectScreen(phone, "setup-scan", "Point the camera");
  await phone.tapButton("Paste link instead");
  await inspectScreen(phone, "setup-paste", "Copy the whole link");
  await phone.page.getByLabel("Setup link", { exact: true }).fill("hello");
  await phone.tapButton("Continue");
  await inspectScreen(phone, "setup-paste-error", phone.page.getByRole("alert"));

  await phone.page.evaluate(() => sessionStorage.setItem("permission.camera", "denied"));
  await phone.launchApp();
  await phone.tapButton("Scan setup code");
  await inspectScreen(phone, "setup-scan-denied", "Camera is off");
});

test("screens from a setup code to sign-in", async ({ createPhone, devApi, inspectScreen }) => {
  const user = await devApi.createUser({ name: "Nina Alvarez", hasPassword: false });
  const phone = await createPhone(user);
  const { page } = phone;
  const expiredCode = await devApi.createSetupCode(user, { isExpired: true });
  await phone.launchApp({ link: expiredCode.appLink });
  await inspectScreen(phone, "setup-code-expired", "That code didn’t work");

  const { appLink } = await devApi.createSetupCode(user);
  await page.route("**/auth/setup", () => {});
  await phone.launchApp({ link: appLink });
  await inspectScreen(phone, "setup-code-checking", "Checking your setup code");
  await page.route("**/auth/setup", (route) => route.abort());
  await phone.launchApp({ link: appLink });
  await inspectScreen(phone, "setup-code-offline", "Setup didn’t finish");
  await page.unrouteAll();
  await phone.tapButton("Try again");
  await inspectScreen(phone, "setup-choose-password", "Choose a password");

  const otherCode = JSON.stringify({ server: "https://other.example.com", token: "unused" });
  await phone.launchApp({ link: `deskline://setup?code=${encodeURIComponent(otherCode)}` });
  await inspectScreen(phone, "setup-other-server", "Switch to another server?");
});

test("sign-in after an expired session", async ({ openPhone, inspectScreen }) => {
  const phone = await openPhone({ name: "Ravi Menon" });
  const { page, user } = phone;
  const refusal = {
    status: 401,
    json: { code: "refresh_token_invalid", message: "the session has ended" },
  };
  await page.route(/\/(me|auth\/refresh)$/, (route) => route.fulfill(refusal));
  await launchWithoutCache(phone);
  await inspectScreen(phone, "setup-sign-in-expired", "You were signed out");

  await page.getByLabel("Password", { exact: true }).fill(user.password);
  await page.route("**/auth/login", (route) => route.abort());
  await phone.tapButton("Sign in");
  await inspectScreen(phone, "setup-sign-in-offline", "Couldn’t sign in");
  await page.route("**/auth/login", () => {});
  await phone.tapButton("Sign in");
  await inspectScreen(phone, "setup-sign-in-pending", page.getByRole("progressbar"));
});

test("screens with permissions denied", async ({
  createPhone,
  devApi,
  findDemoUser,
  inspectScreen,
}) => {
  const user = await findDemoUser("leo");
  const phone = await createPhone(user);
  const { appLink } = await devApi.createSetupCode(user);
  const passwordField = phone.page.getByLabel("Password", { exact: true });
  await phone.launchApp({ link: appLink, deny: "microphone,notifications" });
  await inspectScreen(phone, "setup-sign-in", passwordField);
  await passwordField.fill("not the password");
  await phone.tapButton("Sign in");
  await inspectScreen(phone, "setup-sign-in-error", "incorrect");

  await passwordField.fill(user.password);
  await phone.tapButton("Sign in");
  await inspectScreen(phone, "setup-permissions", "Get ready for calls");
  await phone.tapButton("Allow Microphone");
  await phone.tapButton("Allow Contacts");
  await inspectScreen(phone, "setup-permissions-denied", phone.page.getByLabel("Contacts allowed"));

  await phone.tapButton("Continue");
  await inspectScreen(phone, "calls-denied", phone.getButton(/^Details for/));
  await phone.enterNumber("101");
  await inspectScreen(phone, "dialer-denied", "Microphone is off");
  await goBack(phone);
  await phone.openTab("Voicemail");
  await tapFirstButton(phone, "Greetings");
  await phone.tapButton("Record a greeting");
  await inspectScreen(phone, "greeting-recorder-denied", /microphone is off/i);
});
