import type { Notifications } from "@/lib/adapters/notifications";

import { EventQueue } from "./event-queue";

export class FakeNotifications implements Notifications {
  shownAlerts: { title: string; body: string }[] = [];
  private readonly taps = new EventQueue<unknown>();

  onAlertTap(handler: (payload: unknown) => void) {
    return this.taps.subscribe(handler);
  }

  async showAlert(alert: { title: string; body: string }) {
    this.shownAlerts.push(alert);
  }

  async dismissAlerts() {
    this.shownAlerts = [];
  }

  emitAlertTap(payload: unknown) {
    this.taps.emit(payload);
  }
}
