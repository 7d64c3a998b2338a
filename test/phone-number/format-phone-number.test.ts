import { formatDialInput, formatPhoneNumber } from "@/lib/phone-number/format-phone-number";

describe("formatPhoneNumber", () => {
  it.each([
    ["101", "Ext. 101"],
    ["+12025550143", "(202) 555-0143"],
    ["+442079460018", "+44 20 7946 0018"],
    ["*97", "*97"],
  ])("formats %s as %s in the US", (number, expected) => {
    expect(formatPhoneNumber(number, "US")).toBe(expected);
  });
});

describe("formatDialInput", () => {
  it.each([
    ["1024", "1024"],
    ["2025550", "(202) 555-0"],
    ["2025550143", "(202) 555-0143"],
    ["+4420", "+44 20"],
    ["*97#1234", "*97#1234"],
  ])("formats %s as %s in the US", (dialText, expected) => {
    expect(formatDialInput(dialText, "US")).toBe(expected);
  });
});
