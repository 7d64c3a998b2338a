import { expect, test } from "./support/fixtures";

test("after a start with no server, the directory is readable and calling is disabled", async ({
  devApi,
  openPhone,
  server,
}) => {
  const colleague = await devApi.createUser({ name: "Aaron Abbott" });
  const phone = await openPhone();
  await phone.openTab("Team");
  await phone.page.waitForFunction(
    (name) => JSON.stringify(sessionStorage).includes(name),
    colleague.name,
  );

  await phone.page.route(`${server.url}/**`, (route) => route.abort());
  await phone.page.routeWebSocket(/\/ws$/, (socket) => socket.close());
  await phone.launchApp();
  await phone.openTab("Team");

  await expect(phone.page.getByText("No connection").last()).toBeVisible();
  await expect(phone.getButton(`Call ${colleague.name}`)).toBeDisabled();
});
