import { AdminConsole } from "./support/console";
import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";
import { PUBLIC_URL, type ServerProcess, startProductionServer } from "./support/server-process";
import { startSmtpServer } from "./support/smtp-server";

const PASSWORD = "chosen in the app";
const USERS = [
  { id: "", name: "Ana Ruiz", username: "ana", extension: "201", password: PASSWORD },
  { id: "", name: "Ben Okafor", username: "ben", extension: "202", password: PASSWORD },
];

// A distinct worker option gives this file its own Asterisk, and the dev entry is kept off it.
test.use({ serverEnvironment: { ASTERISK_URL: "" } });

let smtpServer: Awaited<ReturnType<typeof startSmtpServer>>;
let productionServer: ServerProcess;

test.beforeAll(async ({ asterisk }) => {
  smtpServer = await startSmtpServer();
  productionServer = await startProductionServer({
    ...asterisk?.environment,
    ...smtpServer.environment,
  });
});

// Neither exists if the test was skipped.
test.afterAll(async () => {
  await productionServer?.dispose();
  await smtpServer?.stop();
});

/** A phone needs no CORS, so production sends no such header. The preview needs it. */
async function allowPreviewOrigin({ page }: Phone, serverUrl: string): Promise<void> {
  await page.route(`${serverUrl}/**`, async (route) => {
    const response = await route.fetch().catch(() => undefined);
    if (!response) return route.abort();
    const headers = { ...response.headers(), "access-control-allow-origin": "*" };
    await route.fulfill({ response, headers });
  });
}

async function setUpFromLink(phone: Phone, serverUrl: string, link: string): Promise<void> {
  await phone.page.goto(link.replace(PUBLIC_URL, serverUrl));
  const appLink = await phone.page
    .getByRole("link", { name: "Open Deskline" })
    .getAttribute("href");
  await phone.launchApp({ link: appLink! });
  await phone.page.getByLabel("New password", { exact: true }).fill(PASSWORD);
  await phone.tapButton("Set password and sign in");
  await phone.tapButton("Continue");
}

test("users invited on a new production server call each other @asterisk-only", async ({
  browser,
  createPhone,
}) => {
  const adminConsole = await AdminConsole.open(browser, productionServer, "admin");
  for (const user of USERS) await adminConsole.submitUser(user);
  await adminConsole.page.getByLabel("Select all rows").check();
  await adminConsole.page.getByRole("button", { name: "With selected" }).click();
  await adminConsole.runAction("Mail setup codes", "Send mails");
  const mails = [await smtpServer.receiveMail(), await smtpServer.receiveMail()];
  await adminConsole.page.close();

  const phones: Phone[] = [];
  for (const user of USERS) {
    const { text } = mails.find(({ to }) => to === `${user.username}@example.com`)!;
    const phone = await createPhone(user, productionServer.url);
    await allowPreviewOrigin(phone, productionServer.url);
    await setUpFromLink(phone, productionServer.url, /https:\S+/.exec(text)![0]);
    phones.push(phone);
  }
  await phones[0]!.connectCall(phones[1]!);

  const log = productionServer.process.getOutput();
  const entries = log
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  expect(entries.filter(({ level }) => level === "error")).toEqual([]);
  // "eyJ" begins every JSON Web Token.
  expect(log).not.toMatch(new RegExp(`eyJ|${PASSWORD}`));
});
