import { createColleague } from "@/dev/fake-backend/directory-routes";
import { createColleagueEntry, createContactEntry } from "@/lib/directory/directory-entry";
import { findMatchedNumber, searchDirectory } from "@/lib/directory/search-directory";

const dentist = createContactEntry({
  localId: "1",
  name: "Dentist",
  numbers: ["(202) 555-0143", "+44 20 7946 0018"],
});

const entries = [
  ...[
    ["José Álvarez-Núñez", "3104"],
    ["Siobhán O’Brien", "104"],
    ["Søren Łukasz Weiß", "220"],
    ["王小明", "230"],
  ].map(([name, extension]) => createColleagueEntry(createColleague({ name, extension }))),
  dentist,
];

function searchNames(text: string, regionCode = "US") {
  return searchDirectory(entries, text, regionCode).map(({ name }) => name);
}

describe("searchDirectory", () => {
  it.each([
    ["jose", "José Álvarez-Núñez"],
    ["  ALV ", "José Álvarez-Núñez"],
    ["nunez jo", "José Álvarez-Núñez"],
    ["Jose\u0301", "José Álvarez-Núñez"],
    ["o'brien", "Siobhán O’Brien"],
    ["brien", "Siobhán O’Brien"],
    ["soren lukasz weiss", "Søren Łukasz Weiß"],
    ["ext 220", "Søren Łukasz Weiß"],
    ["小明", "王小明"],
    ["555.01", "Dentist"],
    ["+1 202 555 0143", "Dentist"],
    ["011 44 20 7946", "Dentist"],
    ["020 7946 0018", "Dentist"],
  ])("finds %j", (text, expectedName) => {
    expect(searchNames(text)).toEqual([expectedName]);
  });

  it.each(["varez", ".*", "9999"])("finds nothing for %j", (text) => {
    expect(searchNames(text)).toEqual([]);
  });

  it("matches all entries for blank text", () => {
    expect(searchNames("  ")).toHaveLength(entries.length);
  });

  it("ranks an equal number above one that contains the digits", () => {
    expect(searchNames("104")).toEqual(["Siobhán O’Brien", "José Álvarez-Núñez"]);
  });
});

describe("findMatchedNumber", () => {
  it("returns the number that holds the digits", () => {
    expect(findMatchedNumber(dentist, "7946", "US")).toBe("+44 20 7946 0018");
  });
});

describe("createContactEntry", () => {
  it("skips a contact without a number", () => {
    expect(createContactEntry({ localId: "2", name: "Mail only", numbers: [""] })).toBeNull();
  });

  it("drops a number that is saved twice", () => {
    const contact = { localId: "2", name: "Twice", numbers: ["202-555-0143", "(202) 555 0143"] };

    expect(createContactEntry(contact).numbers).toHaveLength(1);
  });
});
