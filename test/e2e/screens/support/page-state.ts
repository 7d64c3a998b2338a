import { expect, type Locator, type Page } from "@playwright/test";

import type { Phone } from "../../support/phone";

export const COLOR_SCHEMES = ["dark", "light"] as const;
const SWIPE_DISTANCE = 130;

/** Waits until finite animations have finished and the DOM is unchanged for three frames. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    const isRunning = (animation: Animation) =>
      animation.playState === "running" && animation.effect?.getTiming().iterations !== Infinity;
    // A level meter never stops changing, so the frames are limited.
    for (let frameIndex = 0; frameIndex < 60 && stableFrameCount < 3; frameIndex++) {
      await new Promise(requestAnimationFrame);
      stableFrameCount = document.getAnimations().some(isRunning) ? 0 : stableFrameCount + 1;
    }
    observer.disconnect();
    await document.fonts.ready;
  });
}

export async function goBack({ page }: Phone): Promise<void> {
  await page
    .getByLabel(/^(Go )?back$|, back$/i)
    .filter({ visible: true })
    .last()
    .click();
}

export async function closeSheet({ page }: Phone): Promise<void> {
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

export async function tapFirstButton(phone: Phone, name: string | RegExp): Promise<void> {
  await phone.getButton(name).first().click();
}

/** Drags `row` left past the distance that triggers its action. The mouse button stays down. */
export async function swipeRowOpen({ page }: Phone, row: Locator): Promise<void> {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  const center = { x: x + width / 2, y: y + height / 2 };
  await page.mouse.down();
  await page.mouse.move(center.x - SWIPE_DISTANCE, center.y, { steps: 12 });
}

/** Restarts the app without its stored query cache, so that no list has data. */
export async function launchWithoutCache(phone: Phone): Promise<void> {
  await phone.page.addInitScript(() => sessionStorage.removeItem("app.query-cache"));
  await phone.launchApp();
}
