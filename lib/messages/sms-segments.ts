/** The default alphabet of 3GPP TS 23.038. Each character takes one septet. */
const GSM_CHARACTERS = new Set(
  "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?" +
    "¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà",
);
/** Its extension table. Each character takes two septets. */
const GSM_EXTENSION_CHARACTERS = new Set("\f^{}\\[~]|€");

/** Units per segment. A concatenated message loses some to each segment's header. */
const GSM_CAPACITY = { single: 160, concatenated: 153 };
const UCS2_CAPACITY = { single: 70, concatenated: 67 };

export interface SmsSegments {
  segmentCount: number;
  /** How many more ordinary characters fit in the last segment. */
  remainingCount: number;
}

export function countSmsSegments(text: string): SmsSegments {
  const characters = [...text];
  const isGsm = characters.every(
    (character) => GSM_CHARACTERS.has(character) || GSM_EXTENSION_CHARACTERS.has(character),
  );
  const capacity = isGsm ? GSM_CAPACITY : UCS2_CAPACITY;
  const unitCounts = characters.map((character) =>
    isGsm && GSM_EXTENSION_CHARACTERS.has(character) ? 2 : character.length,
  );
  const totalCount = unitCounts.reduce((sum, count) => sum + count, 0);
  if (totalCount <= capacity.single) {
    return { segmentCount: 1, remainingCount: capacity.single - totalCount };
  }

  // A character of two units is never split between segments.
  let segmentCount = 0;
  let remainingCount = 0;
  for (const unitCount of unitCounts) {
    if (unitCount > remainingCount) {
      segmentCount += 1;
      remainingCount = capacity.concatenated;
    }
    remainingCount -= unitCount;
  }
  return { segmentCount, remainingCount };
}
