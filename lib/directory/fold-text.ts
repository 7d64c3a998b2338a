/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: "ae",
  đ: "d",
  ð: "d",
  ı: "i",
  ł: "l",
  ø: "o",
  œ: "oe",
  ß: "ss",
  þ: "th",
  ς: "σ",
};

/** Removes case, accents and invisible characters from `text`. */
export function foldText(text: string): string {
  const lowercaseText = text.toLowerCase();
  // Most names are ASCII, and normalization is the slow part of indexing thousands of them.
  if (!/[^ -~]/.test(lowercaseText)) return lowercaseText;
  return lowercaseText
    .normalize("NFKD")
    .replace(/[\u0300-\u036f\p{Cf}]/gu, "")
    .normalize("NFC")
    .replace(/[æđðıłøœßþς]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

export function splitWords(text: string): string[] {
  return text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

export function removeApostrophes(text: string): string {
  return text.replace(/['’ʼ`]/g, "");
}
