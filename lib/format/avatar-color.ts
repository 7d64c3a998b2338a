const AVATAR_COLORS = ["primary", "success", "dnd", "warning", "teal", "pink"] as const;

export type AvatarColor = (typeof AVATAR_COLORS)[number];

/** Returns the color token for `id`, so that a person has one color on every screen and widget. */
export function getAvatarColor(id: string): AvatarColor {
  const hash = [...id].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 9973, 0);
  return AVATAR_COLORS[hash % AVATAR_COLORS.length] ?? "primary";
}
