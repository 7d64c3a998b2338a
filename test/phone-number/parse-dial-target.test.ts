import { parseDialTarget } from "@/lib/phone-number/parse-dial-target";

describe("parseDialTarget", () => {
  it.each([
    "(202) 555-0143",
    "202.555.0143",
    "1 202 555 0143",
    "tel:+1-202-555-0143",
    "tel:%2B12025550143",
    "tel:%28202%29%20555-0143",
    "<tel:+12025550143>",
    "“202-555-0143”",
    "Work phone: 202·555·0143",
    "Cell 202 555 0143",
    "202-555-0143 (mobile)",
    "Tel: 202/555-0143",
    "\u202a+1 (202) 555\u20110143\u202c",
    "\u200e(202)\u00a0555\u202f0143\n",
    "２０２５５５０１４３",
    "٢٠٢٥٥٥٠١٤٣",
    "202-555-0143 x12",
    "tel:+12025550143;ext=12",
    "202,555,0143",
    "2,025,550,143",
    "2025550143,,12",
  ])("reads %j as a US number", (text) => {
    expect(parseDialTarget(text, "US")).toEqual({ kind: "external", number: "+12025550143" });
  });

  it.each([
    ["011 44 20 7946 0018", "US"],
    ["+44 (0)20 7946 0018", "US"],
    ["020 7946 0018", "GB"],
    ["0044 20 7946 0018", "DE"],
  ])("reads %j in %s as a London number", (text, regionCode) => {
    expect(parseDialTarget(text, regionCode)).toEqual({
      kind: "external",
      number: "+442079460018",
    });
  });

  it.each([
    ["101", "101"],
    ["Ext. 101", "101"],
    ["x101", "101"],
    ["0042", "0042"],
    ["*97", "*97"],
    ["9110", "9110"],
  ])("reads %j as an extension", (text, number) => {
    expect(parseDialTarget(text, "US")).toEqual({ kind: "extension", number });
  });

  it.each([
    ["911", "US", "911"],
    ["9-1-1", "US", "911"],
    ["112", "US", "112"],
    ["999", "GB", "999"],
    ["000", "AU", "000"],
  ])("reads %j in %s as an emergency number", (text, regionCode, number) => {
    expect(parseDialTarget(text, regionCode)).toEqual({ kind: "emergency", number });
  });

  it("reads another region's emergency number as an extension", () => {
    expect(parseDialTarget("110", "US").kind).toBe("extension");
  });

  it.each([
    ["911 555 0143", "US", "+19115550143"],
    ["91123 45678", "IN", "+919112345678"],
  ])("reads the full number %j in %s as an ordinary one", (text, regionCode, number) => {
    expect(parseDialTarget(text, regionCode)).toEqual({ kind: "external", number });
  });

  it.each(["", "  ", "+", "5", "hello", "555-0143", "101@evil", "101&102", "1".repeat(500)])(
    "rejects %j",
    (text) => {
      expect(parseDialTarget(text, "US").kind).toBe("invalid");
    },
  );
});
