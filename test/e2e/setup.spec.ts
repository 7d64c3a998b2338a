import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";
import { createQrCodeImage } from "./support/qr-code";

async function scanQrCode(phone: Phone, text: string): Promise<void> {
  await phone.launchApp();
  await phone.tapButton("Scan setup code");
  await phone.page.getByLabel("QR code image").setInputFiles(createQrCodeImage(text));
}

test("a valid setup code fills in the server and username @acceptance-01", async ({
  devApi,
  createPhone,
}) => {
  const user = await devApi.createUser();
  const phone = await createPhone(user);

  await scanQrCode(phone, (await devApi.createSetupCode(user)).text);

  await expect(phone.page.getByLabel("Username")).toHaveValue(user.username);
  await expect(phone.page.getByText("phone.example.com")).toBeVisible();
});

test("an expired setup code shows an error and offers a rescan @acceptance-02", async ({
  devApi,
  createPhone,
}) => {
  const user = await devApi.createUser();
  const phone = await createPhone(user);

  await scanQrCode(phone, (await devApi.createSetupCode(user, { isExpired: true })).text);

  await expect(phone.page.getByRole("alert")).toContainText("expired");
  await phone.tapButton("Scan again");
  await expect(phone.page.getByLabel("QR code image")).toBeAttached();
});

test("a pasted setup link works after a mail scanner has fetched it", async ({
  devApi,
  server,
  createPhone,
}) => {
  const user = await devApi.createUser();
  const { link } = await devApi.createSetupCode(user);
  const scanner = await createPhone(user);
  await scanner.page.goto(link.replace("https://phone.example.com", server.url));
  const phone = await createPhone(user);

  await phone.launchApp();
  await phone.tapButton("Paste setup link");
  await phone.page.getByRole("textbox", { name: "Setup link" }).fill(link);
  await phone.tapButton("Continue");

  await expect(phone.page.getByLabel("Username")).toHaveValue(user.username);
});

test("a user without a password chooses one and is signed in", async ({ devApi, createPhone }) => {
  const user = await devApi.createUser({ hasPassword: false });
  const phone = await createPhone(user);
  await phone.launchApp({ link: (await devApi.createSetupCode(user)).appLink });

  await phone.page.getByLabel("New password", { exact: true }).fill("a long enough phrase");
  await phone.tapButton("Set password and sign in");

  await expect(phone.page.getByRole("heading", { name: "Get ready for calls" })).toBeVisible();
});
