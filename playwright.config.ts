import { defineConfig } from "@playwright/test";

import { getLaunchOptions } from "./test/e2e/support/chromium";
import type { WorkerOptions } from "./test/e2e/support/fixtures";

export default defineConfig<object, WorkerOptions>({
  testDir: "test/e2e",
  globalSetup: require.resolve("./test/e2e/support/preview"),
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  // Real-time audio needs the processor to itself.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    screenshot: "only-on-failure",
  },
  // A test runs on the fake phone server, unless a tag says otherwise.
  projects: [
    { name: "fake", grepInvert: /@asterisk-only/, use: { phoneServer: "fake" } },
    { name: "asterisk", grep: /@asterisk/, use: { phoneServer: "asterisk" } },
  ],
});
