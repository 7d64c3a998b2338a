/** Returns the first letters of the first and last words, or "" if `name` has no letters. */
export function getInitials(name: string): string {
  const letters = name
    .normalize("NFC")
    .split(/\s+/)
    .flatMap((word) => word.match(/\p{L}/u)?.[0] ?? []);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return initials.join("").toUpperCase();
}
