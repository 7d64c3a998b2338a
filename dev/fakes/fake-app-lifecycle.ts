import type { AppLifecycle } from "@/lib/adapters/app-lifecycle";
import { createListeners } from "@/lib/listeners";

export class FakeAppLifecycle implements AppLifecycle {
  private isInForeground = true;
  private readonly listeners = createListeners<[boolean]>();
  readonly subscribe = this.listeners.add;

  isForeground() {
    return this.isInForeground;
  }

  setForeground(isForeground: boolean) {
    this.isInForeground = isForeground;
    this.listeners.emit(isForeground);
  }
}
