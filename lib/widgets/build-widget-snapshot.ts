import type { DirectoryEntry } from "@/lib/directory/directory-entry";
import { getAvatarColor } from "@/lib/format/avatar-color";
import { getInitials } from "@/lib/format/initials";

import type { WidgetBody, WidgetFavorite, WidgetSnapshot } from "./widget-snapshot";

const MAX_WIDGET_FAVORITES = 4;
export const MAX_WIDGET_MISSED_CALLS = 3;

const TEAM_URL = "deskline://team";
const CALLS_URL = "deskline://calls";
const VOICEMAIL_URL = "deskline://voicemail";

/** A widget can go unchanged for days, so a relative day such as "Today" would become wrong. */
const TIME_FORMAT = { month: "short", day: "numeric", hour: "numeric", minute: "2-digit" } as const;

export interface WidgetData {
  favorites: Pick<DirectoryEntry, "id" | "name" | "numbers">[];
  /** Newest first. `number` is null if the caller withheld it. */
  missedCalls: { name: string; number: string | null; startedAt: string }[];
  unreadVoicemailCount: number;
  /** Marks a link as coming from a widget. It gives no access to the account. */
  callKey: string;
}

function createCallUrl(number: string, callKey: string): string {
  return `deskline://dial?number=${encodeURIComponent(number)}&key=${callKey}`;
}

function buildFavoritesBody({ favorites, callKey }: WidgetData): WidgetBody {
  if (favorites.length === 0) {
    return { kind: "message", text: "Star people in Team to call them from here." };
  }
  const buildFavorite = ({
    id,
    name,
    numbers,
  }: WidgetData["favorites"][number]): WidgetFavorite => ({
    name,
    firstName: name.split(/\s/)[0] ?? name,
    initials: getInitials(name) || "#",
    color: getAvatarColor(id),
    // Team asks which number to call.
    url: numbers.length > 1 ? TEAM_URL : createCallUrl(numbers[0], callKey),
  });
  return {
    kind: "favorites",
    favorites: favorites.slice(0, MAX_WIDGET_FAVORITES).map(buildFavorite),
  };
}

function buildMissedCallsBody({ missedCalls, callKey }: WidgetData): WidgetBody {
  if (missedCalls.length === 0) return { kind: "message", text: "No missed calls" };
  return {
    kind: "missed_calls",
    missedCalls: missedCalls.slice(0, MAX_WIDGET_MISSED_CALLS).map((call) => ({
      name: call.name,
      time: new Date(call.startedAt).toLocaleString(undefined, TIME_FORMAT),
      url: call.number ? createCallUrl(call.number, callKey) : CALLS_URL,
    })),
  };
}

function buildVoicemailBody({ unreadVoicemailCount: count }: WidgetData): WidgetBody {
  if (count === 0) return { kind: "message", text: "No new voicemail" };
  return { kind: "count", count, label: count === 1 ? "new message" : "new messages" };
}

/** Builds what every widget on both platforms shows. `data` is null while signed out. */
export function buildWidgetSnapshot(data: WidgetData | null): WidgetSnapshot {
  const buildBody = (buildSignedInBody: (data: WidgetData) => WidgetBody): WidgetBody =>
    data ? buildSignedInBody(data) : { kind: "message", text: "Sign in to Deskline" };
  return {
    Favorites: {
      name: "Favorites",
      title: "Favorites",
      url: TEAM_URL,
      body: buildBody(buildFavoritesBody),
    },
    MissedCalls: {
      name: "MissedCalls",
      title: "Missed calls",
      url: CALLS_URL,
      body: buildBody(buildMissedCallsBody),
    },
    Voicemail: {
      name: "Voicemail",
      title: "Voicemail",
      url: VOICEMAIL_URL,
      body: buildBody(buildVoicemailBody),
    },
  };
}
