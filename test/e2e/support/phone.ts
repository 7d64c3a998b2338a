import { expect, type Page } from "@playwright/test";

import type { TestUser } from "./dev-api";

/** Anything that sends a tone: a phone, a simulated colleague or a prompt. */
export interface ToneSource {
  toneHz: number;
}

/** A tone counts as absent after this many samples in a row without it, so a dropout does not. */
const ABSENT_SAMPLE_COUNT = 6;

/** One browser tab that runs the preview, with a tone for a microphone. */
export class Phone implements ToneSource {
  constructor(
    readonly page: Page,
    readonly user: TestUser,
    readonly toneHz: number,
    private readonly previewUrl: string,
  ) {}

  /** Starts the app cold, with the preview's launch `parameters`. Stored data is kept. */
  async launchApp(parameters: Record<string, string> = {}): Promise<void> {
    await this.page.goto(`${this.previewUrl}&${new URLSearchParams(parameters)}`);
  }

  async killApp(): Promise<void> {
    await this.page.goto("about:blank");
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true });
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole("tab", { name: new RegExp(`^${name}`) }).click();
  }

  /** Goes from Sign-in, through the permission step, to Calls. */
  async signIn(): Promise<void> {
    await this.page.getByLabel("Password", { exact: true }).fill(this.user.password);
    await this.tapButton("Sign in");
    await this.tapButton("Continue");
    await expect(this.page.getByRole("heading", { name: "Calls", exact: true })).toBeVisible();
  }

  /** Goes from the Calls tab to the Dialer and enters `number`. */
  async enterNumber(number: string): Promise<void> {
    await this.tapButton("Open keypad");
    await this.page.getByLabel("Number", { exact: true }).fill(number);
  }

  async dialNumber(number: string): Promise<void> {
    await this.enterNumber(number);
    await this.tapButton("Call");
  }

  /** Calls `callee`, who answers, and waits for audio both ways. */
  async connectCall(callee: Phone): Promise<void> {
    await this.dialNumber(callee.user.extension);
    await callee.tapButton("Answer");
    await this.expectTwoWayAudio(callee);
  }

  async expectTone({ toneHz }: ToneSource): Promise<void> {
    await expect
      .poll(() => this.isToneReceived(toneHz), {
        message: `${this.user.name} receives ${toneHz} Hz`,
        intervals: [50],
      })
      .toBe(true);
  }

  async expectNoTone({ toneHz }: ToneSource): Promise<void> {
    let absentSampleCount = 0;
    const countAbsentSamples = async () => {
      absentSampleCount = (await this.isToneReceived(toneHz)) ? 0 : absentSampleCount + 1;
      return absentSampleCount;
    };
    await expect
      .poll(countAbsentSamples, {
        message: `${this.user.name} does not receive ${toneHz} Hz`,
        intervals: [80],
      })
      .toBeGreaterThanOrEqual(ABSENT_SAMPLE_COUNT);
  }

  async expectTwoWayAudio(otherPhone: Phone): Promise<void> {
    await Promise.all([this.expectTone(otherPhone), otherPhone.expectTone(this)]);
  }

  private isToneReceived(toneHz: number): Promise<boolean> {
    return this.page.evaluate((hz) => window.mediaProbe.isToneReceived(hz), toneHz);
  }
}
