import { formatDay, formatRowTimestamp, formatTime } from "@/lib/format/date-time";
import { formatDuration, formatDurationInWords } from "@/lib/format/duration";
import { getInitials } from "@/lib/format/initials";

const NOW = new Date(2026, 2, 20, 0, 30);

describe("formatDay", () => {
  it("calls the previous evening yesterday just after midnight", () => {
    expect(formatDay(new Date(2026, 2, 19, 23, 50), NOW)).toBe("Yesterday");
  });

  it("calls a time ahead of the phone's clock today", () => {
    expect(formatDay(new Date(2026, 2, 21, 0, 1), NOW)).toBe("Today");
  });

  it("omits the current year", () => {
    expect(formatDay(new Date(2026, 0, 5), NOW)).not.toContain("2026");
  });

  it("includes an earlier year", () => {
    expect(formatDay(new Date(2025, 11, 5), NOW)).toContain("2025");
  });
});

describe("formatRowTimestamp", () => {
  it("shows the time for today", () => {
    expect(formatRowTimestamp(NOW, NOW)).toBe(formatTime(NOW));
  });
});

describe.each([
  [-3, "0:00", "0 sec"],
  [7.9, "0:07", "7 sec"],
  [120, "2:00", "2 min"],
  [272, "4:32", "4 min 32 sec"],
  [3872, "1:04:32", "1 hr 4 min"],
])("a duration of %d seconds", (durationSec, digits, words) => {
  it(`is ${digits} on a timer`, () => expect(formatDuration(durationSec)).toBe(digits));
  it(`is ${words} in words`, () => expect(formatDurationInWords(durationSec)).toBe(words));
});

describe("getInitials", () => {
  it.each([
    ["Maria de la Cruz", "MC"],
    ["e\u0301mile", "É"],
    ["🍕 Pizza (Work)", "PW"],
    ["(202) 555-0143", ""],
  ])("reduces %j to %j", (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});
