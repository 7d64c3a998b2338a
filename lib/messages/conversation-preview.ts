import { describeAttachment } from "./attachment-kind";
import type { OutboxItem } from "./outbox-store";
import type { Conversation } from "./types";

const MAX_PREVIEW_LENGTH = 120;

export interface ConversationPreview {
  label?: "Draft" | "Sending" | "Not sent";
  text: string;
}

interface PreviewInput {
  conversation: Conversation;
  userId: string | null;
  draft?: string;
  unsentItem?: OutboxItem;
}

function summarizeContent(body: string, file?: { name: string; mime: string } | null): string {
  const text = body || (file ? describeAttachment(file) : "");
  return [...text.replace(/\s+/g, " ").trim()].slice(0, MAX_PREVIEW_LENGTH).join("");
}

/** Returns the second line of a conversation's row. What the user has not yet sent comes first. */
export function getConversationPreview(input: PreviewInput): ConversationPreview {
  const { conversation, userId, draft, unsentItem } = input;
  if (unsentItem) {
    const label = unsentItem.state === "failed" ? "Not sent" : "Sending";
    return { label, text: summarizeContent(unsentItem.body, unsentItem.file) };
  }
  if (draft?.trim()) return { label: "Draft", text: summarizeContent(draft) };
  if (!conversation.lastMessage) return { text: "No messages yet" };

  const { body, attachment, senderId, senderName, state } = conversation.lastMessage;
  if (state === "deleted") return { text: "Message deleted" };
  const text = summarizeContent(body, attachment);
  if (state === "failed") return { label: "Not sent", text };
  if (senderId === userId) return { text: `You: ${text}` };
  const isSenderNamed = conversation.kind !== "chat" && senderName;
  return { text: isSenderNamed ? `${senderName.split(" ")[0]}: ${text}` : text };
}
