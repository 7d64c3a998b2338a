import type { getAvatarColor } from "@/lib/format/avatar-color";

export interface WidgetFavorite {
  name: string;
  firstName: string;
  initials: string;
  color: ReturnType<typeof getAvatarColor>;
  url: string;
}

export interface WidgetMissedCall {
  name: string;
  time: string;
  url: string;
}

export type WidgetBody =
  | { kind: "message"; text: string }
  | { kind: "favorites"; favorites: WidgetFavorite[] }
  | { kind: "missed_calls"; missedCalls: WidgetMissedCall[] }
  | { kind: "count"; count: number; label: string };

/** The content of one widget. It has no `null`, which iOS cannot store in user defaults. */
export interface WidgetPanel {
  name: WidgetName;
  title: string;
  /** Opens on a tap outside any favorite or row. */
  url: string;
  body: WidgetBody;
}

/** The names that `plugins/with-widgets.ts` gives the native widgets. */
export const WIDGET_NAMES = ["Favorites", "MissedCalls", "Voicemail"] as const;

export type WidgetName = (typeof WIDGET_NAMES)[number];

export type WidgetSnapshot = Record<WidgetName, WidgetPanel>;
