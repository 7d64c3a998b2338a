import path from "node:path";

import type { Locator, Page } from "@playwright/test";

import { REPOSITORY_ROOT } from "../../support/processes";
import type { ScreenInspector } from "../fixtures";
import { COLOR_SCHEMES, waitForStableLayout } from "./page-state";

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, "screenshots");
const SMALL_VIEWPORT = { width: 320, height: 568 };
const LONG_NAME_LENGTH = 60;
const NAME_PADDING = " Wolfeschlegelsteinhausen-Bergerdorff de la Cruz y Montenegro";

const NAMES_SQL = `
  SELECT name FROM users UNION SELECT name FROM queues UNION SELECT name FROM company
  UNION SELECT group_name FROM conversations UNION SELECT remote_name FROM call_records`;

async function saveScreenshot(page: Page, variantName: string, stateName: string) {
  await waitForStableLayout(page);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${stateName}.png`) });
}

/** Pads each of `names` wherever the page shows it. Returns a function that undoes the change. */
async function lengthenNames(page: Page, names: string[]): Promise<() => Promise<void>> {
  const longNames = names
    .sort((first, second) => second.length - first.length)
    .map((name) => [name, (name + NAME_PADDING).slice(0, LONG_NAME_LENGTH)] as const);
  const originalTexts = await page.evaluateHandle((longNames) => {
    const textByNode = new Map<Text, string>();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      const replacement = longNames.find(([name]) => node.data.includes(name));
      if (!replacement) continue;
      textByNode.set(node, node.data);
      node.data = node.data.replace(...replacement);
    }
    return textByNode;
  }, longNames);
  return () => originalTexts.evaluate((texts) => texts.forEach((text, node) => (node.data = text)));
}

/** Returns a function that scrolls each scroll view back to its current offset. */
async function saveScrollOffsets(page: Page): Promise<() => Promise<void>> {
  const offsets = await page.evaluateHandle(() =>
    [...document.querySelectorAll("div")].map((element) => [element, element.scrollTop] as const),
  );
  return () =>
    offsets.evaluate((entries) => entries.forEach(([element, top]) => (element.scrollTop = top)));
}

/** Scrolls to `content` if it starts below the viewport. It may have gone, as a toast does. */
function revealContent(content: Locator): Promise<void> {
  return content.evaluateAll(([element]) => {
    if (element && element.getBoundingClientRect().top > window.innerHeight) {
      element.scrollIntoView({ block: "center" });
    }
  });
}

/** Saves each state in both themes, and on a small phone with long names. */
export const screenshotInspector: ScreenInspector = {
  async inspect(page, stateName, database, content) {
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, colorScheme, stateName);
    }

    const viewport = page.viewportSize()!;
    const { rows } = await database.query(NAMES_SQL);
    const restoreScrollOffsets = await saveScrollOffsets(page);
    await page.setViewportSize(SMALL_VIEWPORT);
    await waitForStableLayout(page);
    await revealContent(content);
    const restoreNames = await lengthenNames(page, rows.map(({ name }) => name).filter(Boolean));
    await saveScreenshot(page, "small", stateName);
    await restoreNames();
    await page.setViewportSize(viewport);
    await restoreScrollOffsets();
  },
};
