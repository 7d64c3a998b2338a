import { test as base, expect, type BrowserContext } from "@playwright/test";

import { startAsterisk, type AsteriskInstance } from "./asterisk";
import { DevApi, type TestUser, type UserOptions } from "./dev-api";
import { installMediaProbe } from "./media-probe";
import { Phone } from "./phone";
import { startPreviewServer, type PreviewServer } from "./preview";
import { shouldSkipWithout } from "./programs";
import { ServerProcess } from "./server-process";

/** Inside the telephone band, apart from each other, and from the simulated parties' tones. */
const PHONE_TONES_HZ = [1450, 1750, 1150, 950];
const SERVER_START_TIMEOUT_MS = 120_000;

export interface WorkerOptions {
  phoneServer: "fake" | "asterisk";
  /** Arguments for the Asterisk launcher. */
  asteriskArgs: string[];
  /** Extra server settings. Each distinct value costs one more server start. */
  serverEnvironment: Record<string, string>;
}

interface WorkerFixtures {
  asterisk: AsteriskInstance | undefined;
  server: ServerProcess;
  previewServer: PreviewServer;
}

interface TestFixtures {
  devApi: DevApi;
  /** A phone for `user`, on which the app has never been launched. */
  createPhone(user: TestUser, serverUrl?: string): Promise<Phone>;
  /** A phone that is signed in and shows Calls. Options create a new user. */
  openPhone(user?: TestUser | UserOptions, parameters?: Record<string, string>): Promise<Phone>;
}

export const test = base.extend<TestFixtures, WorkerFixtures & WorkerOptions>({
  phoneServer: ["fake", { scope: "worker", option: true }],
  asteriskArgs: [[], { scope: "worker", option: true }],
  serverEnvironment: [{}, { scope: "worker", option: true }],

  asterisk: [
    async ({ phoneServer, asteriskArgs }, provide) => {
      if (phoneServer === "fake") return provide(undefined);
      base.skip(shouldSkipWithout("asterisk"), "asterisk is not on PATH");
      const asterisk = await startAsterisk(asteriskArgs);
      await provide(asterisk);
      await asterisk.stop();
    },
    { scope: "worker", timeout: SERVER_START_TIMEOUT_MS },
  ],

  server: [
    async ({ asterisk, serverEnvironment }, provide) => {
      const server = await ServerProcess.create("dev.main", {
        SEED_DEMO_COMPANY: "false",
        SIMULATED_ANSWER_DELAY_SEC: "0.2",
        ...asterisk?.environment,
        ...serverEnvironment,
      });
      await server.start();
      await provide(server);
      await server.dispose();
    },
    { scope: "worker", timeout: SERVER_START_TIMEOUT_MS },
  ],

  previewServer: [
    async ({}, provide) => {
      const previewServer = await startPreviewServer();
      await provide(previewServer);
      previewServer.stop();
    },
    { scope: "worker" },
  ],

  async devApi({ server }, provide, testInfo) {
    const devApi = new DevApi(server.url);
    await provide(devApi);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach("server output", { body: server.process.getOutput().slice(-6000) });
    }
    await devApi.sendRequest("POST", "/simulated-calls/hang-up");
  },

  async createPhone({ browser, previewServer, server }, provide) {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    let phoneCount = 0;
    await provide(async (user, serverUrl = server.url) => {
      const toneHz = PHONE_TONES_HZ[phoneCount++ % PHONE_TONES_HZ.length]!;
      const context = await browser.newContext();
      contexts.push(context);
      await context.addInitScript(installMediaProbe, toneHz);
      const page = await context.newPage();
      page.on("pageerror", (error) => uncaughtErrors.push(error));
      const previewUrl = `${previewServer.url}/?server=${encodeURIComponent(serverUrl)}`;
      return new Phone(page, user, toneHz, previewUrl);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  async openPhone({ createPhone, devApi }, provide) {
    await provide(async (userOrOptions = {}, parameters = {}) => {
      const user = "id" in userOrOptions ? userOrOptions : await devApi.createUser(userOrOptions);
      const [phone, setupCode] = await Promise.all([
        createPhone(user),
        devApi.createSetupCode(user),
      ]);
      await phone.launchApp({ link: setupCode.appLink, ...parameters });
      await phone.signIn();
      return phone;
    });
  },
});

export { expect };
