import { AdminConsole } from "./support/console";
import { expect, test } from "./support/fixtures";

let adminConsole: AdminConsole;

test.beforeAll(async ({ browser, server }) => {
  adminConsole = await AdminConsole.open(browser, server, "console-test");
});

test.afterAll(() => adminConsole.page.close());

test("every page loads without a script error or a request to another host", async ({ server }) => {
  const { page } = adminConsole;
  const problems: string[] = [];
  // The browser reports a blocked or failed request as a console error.
  page.on("console", (message) => message.type() === "error" && problems.push(message.text()));
  page.on("pageerror", (error) => problems.push(error.message));
  page.on("request", (request) => {
    if (!request.url().startsWith(server.url)) problems.push(request.url());
  });

  const tablePaths = ["users", "numbers", "queues", "administrators"].flatMap((key) => [
    `${key}/list`,
    `${key}/create`,
  ]);
  for (const pagePath of ["", "import", "company/list", "../privacy", ...tablePaths]) {
    await adminConsole.openPage(pagePath);
    await expect(page.getByRole("heading", { level: 1 })).toBeVisible();
  }

  expect(problems).toEqual([]);
});

test("a duplicate extension is explained beside its field", async ({ devApi }) => {
  const { extension, name } = await devApi.createUser();

  await adminConsole.submitUser({ name: "Ana Ruiz", username: "ana.ruiz", extension });

  await expect(adminConsole.page.getByLabel("Extension")).toHaveAccessibleDescription(
    new RegExp(`${extension} already belongs to ${name}`),
  );
  await expect(adminConsole.page.getByLabel("Username")).toHaveValue("ana.ruiz");
});

test("a shown setup link opens a page that hands the code to the app", async ({
  devApi,
  page,
  server,
}) => {
  const user = await devApi.createUser({ name: "Setup Link" });
  await adminConsole.openUser(user.name);
  await adminConsole.runAction("Show setup code", "Create code");
  const { hash } = new URL(await adminConsole.page.getByLabel("Setup link").inputValue());

  await page.goto(`${server.url}/setup${hash}`);

  await expect(page.getByRole("link", { name: "Open Deskline" })).toHaveAttribute(
    "href",
    `deskline://setup?${hash.slice(1)}`,
  );
});

test("the setup page refuses a code for another server", async ({ page, server }) => {
  const code = JSON.stringify({ server: "https://other.example.com", token: "token" });

  await page.goto(`${server.url}/setup#code=${encodeURIComponent(code)}`);

  await expect(page.getByRole("heading", { name: "This link is incomplete" })).toBeVisible();
});

test("a CSV file is previewed and then imported", async () => {
  const { page } = adminConsole;
  const text = "Name;Username;Email;Extension\r\nZoë Müller;zoe;zoe@example.com;0042\r\n";
  await adminConsole.openPage("import");

  await page
    .getByLabel("CSV file")
    .setInputFiles({ name: "users.csv", mimeType: "text/csv", buffer: Buffer.from(text) });
  await expect(page.getByRole("row", { name: /Zoë Müller 0042/ })).toBeVisible();
  await adminConsole.clickButton("Import 1 user");

  await expect(page.getByText("Users imported: 1.")).toBeVisible();
});

test("a queue's members are picked by searching", async ({ devApi }) => {
  const { page } = adminConsole;
  const agent = await devApi.createUser({ name: "Queue Agent" });
  await adminConsole.openPage("queues/create");
  await page.getByLabel("Name").fill("Billing");
  await page.getByLabel("Number").fill("6900");

  await page.getByRole("searchbox").pressSequentially(agent.name);
  await page.getByRole("option", { name: agent.name }).click();
  await adminConsole.clickButton("Save");

  await expect(page.getByRole("row", { name: /Billing 6900 Queue 1 120/ })).toBeVisible();
});

test("removing a user from their page returns to the list", async ({ devApi }) => {
  const user = await devApi.createUser({ name: "Removed Soon" });
  await adminConsole.openUser(user.name);

  await adminConsole.runAction("Remove", "Remove user");

  await expect(adminConsole.page.getByText(`Extension ${user.extension} is free.`)).toBeVisible();
  await expect(adminConsole.page.getByRole("heading", { name: "Users" })).toBeVisible();
});

test("disabling a user returns their running app to Sign-in", async ({ openPhone }) => {
  const phone = await openPhone({ name: "Disabled Soon" });
  await adminConsole.openUser(phone.user.name);

  await adminConsole.runAction("Disable", "Disable user");

  await expect(phone.getButton("Sign in")).toBeVisible();
});
