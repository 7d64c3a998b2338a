import { expect, test } from "./support/fixtures";

test("signing out leaves no token and no colleague in the phone's storage", async ({
  devApi,
  openPhone,
}) => {
  const colleague = await devApi.createUser({ name: "Abigail Stored" });
  const phone = await openPhone();
  const readStorage = () => phone.page.evaluate(() => JSON.stringify(sessionStorage));
  await phone.openTab("Team");
  await expect.poll(readStorage).toContain(colleague.name);

  await phone.openTab("Settings");
  await phone.tapButton("Sign out");
  await phone.page.getByRole("alertdialog").getByRole("button", { name: "Sign out" }).click();

  await expect(phone.page.getByLabel("Username")).toHaveValue(phone.user.username);
  // Every JWT starts with "eyJ".
  await expect.poll(readStorage).not.toMatch(new RegExp(`eyJ|${colleague.name}`));
});
