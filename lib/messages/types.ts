import type { Schemas } from "@/lib/api/types";

export type Conversation = Schemas["Conversation"];
export type Message = Schemas["Message"];

/** The two lists of the Messages tab. `chat` includes groups. */
export type ConversationFilter = keyof Schemas["UnreadMessageCounts"];

export function getConversationFilter({ kind }: Conversation): ConversationFilter {
  return kind === "sms" ? "sms" : "chat";
}

/** The server lists a chat or an SMS thread only once it has a message. */
export function isListedByServer({ kind, lastMessage }: Conversation): boolean {
  return kind === "group" || lastMessage !== null;
}
