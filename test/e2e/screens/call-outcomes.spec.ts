import { AUTO_CLOSE_DELAY_MS } from "@/lib/calls/call-texts";

import type { Phone } from "../support/phone";
import { test } from "./fixtures";

const ANSWERING_NUMBER = "2025550143";
const REFUSED_CALLS = [
  { stateName: "call-busy", number: "2025550197", title: "Line busy" },
  { stateName: "call-rejected", number: "2025550198", title: "Call declined" },
  { stateName: "call-unknown-number", number: "2025550199", title: "Number not in service" },
  { stateName: "call-blocked", number: "+442079460018", title: "allow calls to that country" },
];

/** Drops the timer that would close the screen before it has been inspected. */
async function disableAutoClose({ page }: Phone): Promise<void> {
  await page.evaluate((autoCloseDelayMs) => {
    const startTimer = window.setTimeout;
    const startOtherTimer = (handler: TimerHandler, delayMs?: number, ...args: unknown[]) =>
      delayMs === autoCloseDelayMs ? 0 : startTimer(handler, delayMs, ...args);
    Object.assign(window, { setTimeout: startOtherTimer });
  }, AUTO_CLOSE_DELAY_MS);
}

test("screens of ended calls", async ({ openPhone, inspectScreen }) => {
  const phone = await openPhone({ name: "Tomas Novak", callerIds: ["+12025550100"] });
  for (const { stateName, number, title } of REFUSED_CALLS) {
    await phone.dialNumber(number);
    await inspectScreen(phone, stateName, phone.page.getByText(title).last());
    await phone.tapButton("Close");
  }
  await inspectScreen(phone, "calls-unsuccessful", "Not in service");

  await phone.page.route("**/calls", (route) => route.fulfill({ status: 500 }), { times: 1 });
  await phone.dialNumber(ANSWERING_NUMBER);
  await inspectScreen(phone, "call-failed", "Call failed");

  await phone.tapButton("Call again");
  await phone.page.getByRole("timer").filter({ visible: true }).waitFor();
  await disableAutoClose(phone);
  await phone.tapButton("End call");
  await inspectScreen(phone, "call-ended", "Call ended");
});

test("a video call without the camera permission", async ({ openPhone, inspectScreen }) => {
  const phone = await openPhone({ name: "Ines Duarte" }, { deny: "camera" });
  await phone.enterNumber("101");
  await phone.tapButton("Video call");
  await inspectScreen(phone, "dialer-camera-denied", "Camera is off");
});
