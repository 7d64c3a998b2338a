import { parseOpenedLink } from "@/lib/navigation/parse-opened-link";

describe("parseOpenedLink", () => {
  it.each([
    ["deskline://setup?code=%7B%7D", { kind: "setup" }],
    ["https://phone.example.com/setup#code=%7B%7D", { kind: "setup" }],
    ["tel:+1-202-555-0143", { kind: "dial", number: "+12025550143", key: null }],
    [
      "deskline://dial?number=%2B12025550143&start=true",
      { kind: "dial", number: "+12025550143", key: null },
    ],
    ["deskline://dial?number=%E0%A4%A", { kind: "dial", number: "", key: null }],
    ["deskline://dial?number=hello", { kind: "dial", number: "", key: null }],
    ["deskline://settings", null],
  ])("reads %s", (url, expected) => {
    expect(parseOpenedLink(url)).toEqual(expected);
  });
});
