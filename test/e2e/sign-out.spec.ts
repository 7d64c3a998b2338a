import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";
import { countPushTokens } from "./support/push-tokens";

async function signOut(phone: Phone): Promise<void> {
  await phone.openTab("Settings");
  await phone.tapButton("Sign out");
  await phone.page.getByRole("alertdialog").getByRole("button", { name: "Sign out" }).click();
}

test("signing out leaves no token and no colleague in the phone's storage", async ({
  devApi,
  openPhone,
}) => {
  const colleague = await devApi.createUser({ name: "Abigail Stored" });
  const phone = await openPhone();
  const readStorage = () => phone.page.evaluate(() => JSON.stringify(sessionStorage));
  await phone.openTab("Team");
  await expect.poll(readStorage).toContain(colleague.name);

  await signOut(phone);

  await expect(phone.page.getByLabel("Username")).toHaveValue(phone.user.username);
  // Every JWT starts with "eyJ".
  await expect.poll(readStorage).not.toMatch(new RegExp(`eyJ|${colleague.name}`));
});

test("signing out deletes the push registration on the server", async ({ openPhone, server }) => {
  const phone = await openPhone();
  const countTokens = () => countPushTokens(server.database, phone.user);
  await expect.poll(countTokens).toBe(1);

  await signOut(phone);

  await expect.poll(countTokens).toBe(0);
});
