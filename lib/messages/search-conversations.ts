import { foldText, splitWords } from "@/lib/directory/fold-text";
import { findByNumber, type SuffixIndex } from "@/lib/directory/number-index";

import type { Conversation } from "./types";

/** Matches every word of `text` against the title, the number and that number's device contact. */
export function searchConversations(
  conversations: Conversation[],
  text: string,
  contactsBySuffix: SuffixIndex,
  regionCode: string,
): Conversation[] {
  const words = splitWords(foldText(text));
  if (words.length === 0) return conversations;
  return conversations.filter(({ title, externalNumber }) => {
    const contact = findByNumber(contactsBySuffix, externalNumber ?? "", regionCode);
    const searchKey = foldText([title, externalNumber, contact?.name].join(" "));
    return words.every((word) => searchKey.includes(word));
  });
}
