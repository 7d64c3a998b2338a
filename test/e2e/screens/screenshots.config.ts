import path from "node:path";

import { defineConfig } from "@playwright/test";

import testConfig from "../../../playwright.config";
import { REPOSITORY_ROOT } from "../support/processes";
import type { CatalogOptions } from "./fixtures";
import { screenshotInspector } from "./support/screenshots";

export default defineConfig<CatalogOptions>({
  ...testConfig,
  testDir: ".",
  outputDir: path.join(REPOSITORY_ROOT, "test-results"),
  timeout: 300_000,
  projects: [{ name: "screenshots", use: { screenInspector: screenshotInspector } }],
});
