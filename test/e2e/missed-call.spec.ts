import { palettes } from "@/theme.config";

import { expect, test } from "./support/fixtures";

/** The ring timeout, 30 s, and the usual margin. */
const MISSED_CALL_TIMEOUT_MS = 50_000;

function formatRgbColor(hexColor: string): string {
  return `rgb(${[...Buffer.from(hexColor.slice(1), "hex")].join(", ")})`;
}

test("an unanswered call is listed in red, and a tap calls back @acceptance-04", async ({
  openPhone,
}) => {
  const [caller, callee] = await Promise.all([openPhone(), openPhone()]);
  await caller.dialNumber(callee.user.extension);
  await expect(callee.getButton("Answer")).toBeVisible();

  const missedCall = callee.getButton(new RegExp(`^${caller.user.name}, Missed`));
  await expect(missedCall).toBeVisible({ timeout: MISSED_CALL_TIMEOUT_MS });
  await expect(missedCall.getByText(caller.user.name)).toHaveCSS(
    "color",
    formatRgbColor(palettes.light.danger),
  );

  // The caller has reached voicemail.
  await caller.tapButton("End call");
  await missedCall.click();
  await caller.tapButton("Answer");
  await callee.expectTwoWayAudio(caller);
});
