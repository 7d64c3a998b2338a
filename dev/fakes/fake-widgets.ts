import { createStore } from "zustand/vanilla";

import type { Widgets } from "@/lib/adapters/widgets";
import type { WidgetSnapshot } from "@/lib/widgets/widget-snapshot";

import { EventQueue } from "./event-queue";

export class FakeWidgets implements Widgets {
  readonly store = createStore(() => ({ snapshot: null as WidgetSnapshot | null, writeCount: 0 }));
  private readonly alertPushes = new EventQueue<void>();

  async publishSnapshot(snapshot: WidgetSnapshot) {
    this.store.setState(({ writeCount }) => ({ snapshot, writeCount: writeCount + 1 }));
  }

  onAlertPush(listener: () => void) {
    return this.alertPushes.subscribe(listener);
  }

  emitAlertPush() {
    this.alertPushes.emit();
  }
}
