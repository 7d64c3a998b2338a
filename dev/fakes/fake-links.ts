import type { Links } from "@/lib/adapters/links";
import { createListeners } from "@/lib/listeners";

export class FakeLinks implements Links {
  initialUrl: string | null = null;
  isSoundSettingsOpen = false;
  readonly dialedNumbers: string[] = [];
  readonly browsedUrls: string[] = [];
  private readonly listeners = createListeners<[string]>();
  readonly subscribe = this.listeners.add;
  /** Opens a link in the running app. */
  readonly emitLink = this.listeners.emit;

  async getInitialUrl() {
    return this.initialUrl;
  }

  async openDialer(number: string) {
    this.dialedNumbers.push(number);
  }

  async openBrowser(url: string) {
    this.browsedUrls.push(url);
  }

  async openSoundSettings() {
    this.isSoundSettingsOpen = true;
  }
}
