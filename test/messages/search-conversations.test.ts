import { createContactEntry } from "@/lib/directory/directory-entry";
import { indexBySuffix } from "@/lib/directory/number-index";
import { searchConversations } from "@/lib/messages/search-conversations";

const CHAT = { title: "José Álvarez", externalNumber: null };
const SMS_THREAD = { title: "+1 202-555-0143", externalNumber: "+12025550143" };
const CONTACT = { localId: "1", name: "Harbor Dental", numbers: ["202.555.0143"] };

it.each([
  ["blank text", " ", [CHAT, SMS_THREAD]],
  ["a name without its accents, in any order", "alv jose", [CHAT]],
  ["a formatted number", "(202) 555-01", [SMS_THREAD]],
  ["a device contact's name", "harbor", [SMS_THREAD]],
  ["words of two conversations", "jose harbor", []],
])("filters by %s", (_, text, expectedConversations) => {
  const contacts = indexBySuffix([createContactEntry(CONTACT)]);

  expect(searchConversations([CHAT, SMS_THREAD], text, contacts, "US")).toEqual(
    expectedConversations,
  );
});
