import type { Locator, Page } from "@playwright/test";

import type { TestDatabase } from "../support/database";
import type { TestUser } from "../support/dev-api";
import { test as base, expect } from "../support/fixtures";
import type { Phone } from "../support/phone";
import { accessibilityInspector } from "./support/accessibility";

const DEMO_PASSWORD = "deskline-demo";

export interface ScreenInspector {
  /** Leaves `page` in the light theme, at the size and in the state that it had. */
  inspect(page: Page, stateName: string, database: TestDatabase, content: Locator): Promise<void>;
}

export interface CatalogOptions {
  screenInspector: ScreenInspector;
}

interface CatalogFixtures {
  /** A signed-in phone of one of the demo company's test logins. */
  openDemoPhone(username: "maya" | "leo" | "priya"): Promise<Phone>;
  findDemoUser(username: string): Promise<TestUser>;
  /** Adds the screen to the catalog as `stateName`, once it shows the text or element `content`. */
  inspectScreen(phone: Phone, stateName: string, content: string | RegExp | Locator): Promise<void>;
}

export const test = base.extend<CatalogFixtures & CatalogOptions>({
  screenInspector: [accessibilityInspector, { option: true }],
  reducedMotion: "reduce",
  serverEnvironment: [{ SEED_DEMO_COMPANY: "true" }, { scope: "worker" }],

  async findDemoUser({ server }, provide) {
    await provide(async (username) => {
      const sql = "SELECT id, name, username, extension FROM users WHERE username = $1";
      const { rows } = await server.database.query(sql, [username]);
      return { ...rows[0], password: DEMO_PASSWORD };
    });
  },

  async openDemoPhone({ openPhone, findDemoUser }, provide) {
    await provide(async (username) => openPhone(await findDemoUser(username)));
  },

  async inspectScreen({ screenInspector, server }, provide) {
    await provide(async ({ page }, stateName, content) => {
      const isText = typeof content === "string" || content instanceof RegExp;
      const locator = isText ? page.getByText(content) : content;
      const element = locator.filter({ visible: true }).first();
      await expect(element).toBeVisible();
      await screenInspector.inspect(page, stateName, server.database, element);
    });
  },
});

export { expect };
