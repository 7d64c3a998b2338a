import type { WidgetSnapshot } from "@/lib/widgets/widget-snapshot";

/** The home screen widgets. */
export interface Widgets {
  /** Stores `snapshot` where the widgets read it while the app is closed, and redraws them. */
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  /** Calls `listener` when an alert push lets the app run, possibly for a few seconds only. */
  onAlertPush(listener: () => void): () => void;
}
