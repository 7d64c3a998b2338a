import { expect } from "@playwright/test";

import type { Phone, ToneSource } from "./phone";

const BEEP: ToneSource = { toneHz: 3200 };

export async function recordGreeting(phone: Phone, durationSec: number): Promise<void> {
  await phone.tapButton("Record a greeting");
  await phone.tapButton("Start recording");
  await phone.page.waitForFunction(
    (seconds) => Number(document.querySelector("[role=timer]")?.textContent?.slice(2)) >= seconds,
    durationSec,
  );
  await phone.tapButton("Stop recording");
  await phone.tapButton("Save greeting");
}

/** Leaves `caller` listening to the greeting of `callee`. */
export async function callAndDecline(caller: Phone, callee: Phone): Promise<void> {
  await caller.dialNumber(callee.user.extension);
  await callee.tapButton("Decline");
  await expect(
    caller.page.getByText("Voicemail", { exact: true }).filter({ visible: true }),
  ).toBeVisible();
}

/** Waits for the beep, and then until `caller` has sent `durationSec` of audio. */
export async function speakAfterBeep(caller: Phone, durationSec: number): Promise<void> {
  await caller.page.waitForFunction((hz) => window.mediaProbe.isToneReceived(hz), BEEP.toneHz, {
    polling: 10,
    timeout: 30_000,
  });
  const countSentPackets = () =>
    caller.page.evaluate(async () => {
      let packetCount = 0;
      const stats = await window.mediaProbe.peerConnections.at(-1)?.getStats();
      stats?.forEach((report) => {
        if (report.type === "outbound-rtp") packetCount += report.packetsSent;
      });
      return packetCount;
    });
  const expectedCount = (await countSentPackets()) + durationSec * 50;
  await expect.poll(countSentPackets, { intervals: [100] }).toBeGreaterThan(expectedCount);
}

/** Makes `expectTone` hear what the app's players play, as it hears calls. */
export async function probePlayers(phone: Phone): Promise<void> {
  await phone.page.evaluate(() => {
    const { play } = HTMLAudioElement.prototype;
    const probedElements = new WeakSet<HTMLAudioElement>();
    HTMLAudioElement.prototype.play = function () {
      if (!this.srcObject && !probedElements.has(this)) window.mediaProbe.listenToElement(this);
      probedElements.add(this);
      return play.call(this);
    };
  });
}
