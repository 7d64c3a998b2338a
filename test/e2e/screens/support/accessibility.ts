import { expect, type Page } from "@playwright/test";
import axe from "axe-core";

import type { ScreenInspector } from "../fixtures";
import { COLOR_SCHEMES, waitForStableLayout } from "./page-state";

const MIN_TARGET_SIZE = 44;
const MIN_CONTRAST_RATIO = 4.5;

const LABEL_RULES = [
  "aria-command-name",
  "aria-input-field-name",
  "aria-progressbar-name",
  "aria-tab-name",
  "aria-toggle-field-name",
  "button-name",
  "image-alt",
  "label",
  "link-name",
  "role-img-alt",
];

// axe exempts single characters and accepts 3:1 for large text, unless told otherwise.
const CONTRAST_OPTIONS = {
  ignoreUnicode: true,
  ignoreLength: true,
  contrastRatio: {
    normal: { expected: MIN_CONTRAST_RATIO },
    large: { expected: MIN_CONTRAST_RATIO },
  },
};

// Hides what keeps axe from computing a text's background, or only costs it time: screens behind
// the current one, icon glyphs, the call screens' SVG glow, and the filler below a sheet.
const AUDIT_CSS = `
  [aria-hidden=true]:has([role=heading], > svg), [aria-hidden=true][style*=material i] {
    opacity: 0 !important;
  }
  [data-vaul-drawer]::after { display: none; }`;

// A link within a sentence has no minimum size in WCAG, and is a span or an `a` in a text block.
const TARGET_SELECTOR = `:is(
  a, button, input, textarea, [role=button], [role=checkbox], [role=link], [role=radio],
  [role=slider], [role=switch], [role=tab]
):not([dir=auto] *, [aria-hidden=true] *, [type=file])`;

declare global {
  interface Window {
    axe?: typeof axe;
  }
}

function findRuleViolations(page: Page, ruleIds: string[]): Promise<string[]> {
  return page.evaluate(
    async ({ ruleIds, options }) => {
      window.axe!.configure({ checks: [{ id: "color-contrast", options }] });
      const results = await window.axe!.run("body", {
        runOnly: ruleIds,
        resultTypes: ["violations"],
      });
      return results.violations.flatMap(({ nodes }) =>
        nodes.map(({ html, any }) => `${any[0]?.message}: ${html}`),
      );
    },
    { ruleIds, options: CONTRAST_OPTIONS },
  );
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            ({ offsetWidth, offsetHeight, ariaLabel, textContent }) =>
              `Touch target is ${offsetWidth} by ${offsetHeight}: ${ariaLabel ?? textContent}`,
          ),
      MIN_TARGET_SIZE,
    );
}

/** Fails the test on an unlabeled control, a small touch target, or low contrast in either theme. */
export const accessibilityInspector: ScreenInspector = {
  async inspect(page, stateName) {
    if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
    const style = await page.addStyleTag({ content: AUDIT_CSS });
    const problems: string[] = [];
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForStableLayout(page);
      const labelRules = colorScheme === "light" ? LABEL_RULES : [];
      problems.push(...(await findRuleViolations(page, ["color-contrast", ...labelRules])));
    }
    problems.push(...(await findSmallTargets(page)));
    await style.evaluate((element: Element) => element.remove());
    expect.soft(problems, `accessibility problems in ${stateName}`).toEqual([]);
  },
};
