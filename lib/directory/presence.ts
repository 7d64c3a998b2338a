export const PRESENCE_LABELS = {
  available: "Available",
  busy: "Busy",
  on_call: "On a call",
  dnd: "Do not disturb",
  offline: "Offline",
};

export type Presence = keyof typeof PRESENCE_LABELS;
