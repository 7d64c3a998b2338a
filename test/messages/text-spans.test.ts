import { splitTextSpans } from "@/lib/messages/text-spans";

const getTargets = (body) => splitTextSpans(body, "US").flatMap((span) => span.target ?? []);

describe("splitTextSpans", () => {
  it.each([
    ["See https://example.com/a?b=1.", ["https://example.com/a?b=1"]],
    ["Https://example.com/Menu", ["https://example.com/Menu"]],
    ["(www.example.com)", ["https://www.example.com"]],
    ["https://example.com/wiki/Queue_(data)", ["https://example.com/wiki/Queue_(data)"]],
    ["Call (202) 555-0143 or +44 20 7946 0018", ["+12025550143", "+442079460018"]],
    ["https://example.com/2025550143", ["https://example.com/2025550143"]],
    ["Order 48213 ships on 2027-01-12", []],
    ["javascript:alert(1) deskline://setup", []],
  ])("finds the targets in %s", (body, expectedTargets) => {
    expect(getTargets(body)).toEqual(expectedTargets);
  });

  it("keeps every character", () => {
    const body = "مرحبا 👩‍💻 www.example.com, 202-555-0143!\n<b>";

    const texts = splitTextSpans(body, "US").map((span) => span.text);

    expect(texts.join("")).toBe(body);
  });
});
