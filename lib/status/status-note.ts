const MAX_NOTE_LENGTH = 80;

/** Returns the text that says what is wrong with `note`, if anything. */
export function validateStatusNote(note: string): string | undefined {
  // The server counts code points.
  const { length } = [...note.trim()];
  return length > MAX_NOTE_LENGTH
    ? `Use at most ${MAX_NOTE_LENGTH} characters. This note has ${length}.`
    : undefined;
}
