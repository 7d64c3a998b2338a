import { countSmsSegments } from "@/lib/messages/sms-segments";

describe("countSmsSegments", () => {
  it.each([
    ["empty text", "", 1, 160],
    ["160 GSM characters", "é".repeat(160), 1, 0],
    ["161 GSM characters", "a".repeat(161), 2, 145],
    ["an extension character", "€", 1, 158],
    ["an extension character at a boundary", `${"a".repeat(152)}€${"a".repeat(152)}`, 3, 152],
    ["70 non-GSM characters", "ж".repeat(70), 1, 0],
    ["71 characters with one curly quote", `’${"a".repeat(70)}`, 2, 63],
    ["an emoji", "👍", 1, 68],
  ])("counts %s", (_, text, segmentCount, remainingCount) => {
    expect(countSmsSegments(text)).toEqual({ segmentCount, remainingCount });
  });
});
