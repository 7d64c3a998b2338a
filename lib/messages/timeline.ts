import { SMS_FAILURE_TEXTS } from "./error-text";
import type { OutboxItem } from "./outbox-store";
import type { Message } from "./types";

const MAX_GROUP_GAP_MS = 5 * 60_000;

export interface Attachment {
  name: string;
  sizeBytes: number;
  mime: string;
  /** Absent while the message is in the outbox. */
  fileKey?: string;
}

/** A stored message or one in the outbox, as a bubble shows it. */
export interface TimelineMessage extends Pick<
  Message,
  "id" | "senderId" | "senderName" | "body" | "sentAt" | "state"
> {
  /** Stays the same when the message leaves the outbox. */
  key: string;
  /** Absent in the outbox, where `id` is the client message ID. */
  sequence?: number;
  isOwn: boolean;
  attachment?: Attachment;
  failureText?: string;
}

export type MessageIdentity = Pick<TimelineMessage, "id" | "sequence">;

export interface TimelineRow extends TimelineMessage {
  isFirstOfDay: boolean;
  isFirstUnread: boolean;
  /** A group is a run of one sender's messages, close in time and in the same state. */
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
  isNewest: boolean;
}

/** A row without its React key, as a component receives it. */
export type BubbleRow = Omit<TimelineRow, "key">;

function convertMessage(message: Message, userId: string | null): TimelineMessage {
  const { id, sequence, senderId, senderName, body, sentAt, state, failureReason } = message;
  const isOwn = senderId !== null && senderId === userId;
  return {
    id,
    sequence,
    senderId,
    senderName,
    body,
    sentAt,
    state,
    isOwn,
    key: (isOwn && message.clientMessageId) || id,
    attachment: message.attachment ?? undefined,
    failureText: failureReason ? SMS_FAILURE_TEXTS[failureReason] : undefined,
  };
}

function convertOutboxItem(item: OutboxItem, userId: string | null): TimelineMessage {
  return {
    id: item.clientMessageId,
    key: item.clientMessageId,
    senderId: userId,
    senderName: null,
    isOwn: true,
    body: item.body,
    attachment: item.file,
    sentAt: item.createdAt,
    state: item.state,
    failureText: item.failureText,
  };
}

function isSameDay(older: TimelineMessage, newer: TimelineMessage): boolean {
  return new Date(older.sentAt).toDateString() === new Date(newer.sentAt).toDateString();
}

function isSameGroup(older?: TimelineMessage, newer?: TimelineMessage): boolean {
  if (!older || !newer || newer.state === "failed") return false;
  return (
    older.senderId === newer.senderId &&
    (older.isOwn || older.senderName === newer.senderName) &&
    older.state === newer.state &&
    Date.parse(newer.sentAt) - Date.parse(older.sentAt) <= MAX_GROUP_GAP_MS &&
    isSameDay(older, newer)
  );
}

interface TimelineInput {
  /** Newest first. */
  messages: Message[];
  /** Oldest first. */
  outboxItems: OutboxItem[];
  userId: string | null;
  /** The messages that were unread when the conversation was opened. */
  unreadRange?: { afterSequence: number; lastSequence: number };
}

/** Returns the rows of a conversation, newest first. */
export function buildTimeline(input: TimelineInput): TimelineRow[] {
  const { userId, unreadRange } = input;
  const storedMessages = input.messages
    .filter(({ state }) => state !== "deleted")
    .map((message) => convertMessage(message, userId));
  const storedKeys = new Set(storedMessages.map(({ key }) => key));
  const unsentMessages = input.outboxItems
    .filter(({ clientMessageId }) => !storedKeys.has(clientMessageId))
    .map((item) => convertOutboxItem(item, userId));
  const messages = [...unsentMessages.reverse(), ...storedMessages];
  const firstUnread = storedMessages.findLast(
    ({ isOwn, sequence = 0 }) =>
      unreadRange &&
      !isOwn &&
      sequence > unreadRange.afterSequence &&
      sequence <= unreadRange.lastSequence,
  );

  return messages.map((message, index) => {
    const [newer, older] = [messages[index - 1], messages[index + 1]];
    return {
      ...message,
      isFirstOfDay: !older || !isSameDay(older, message),
      isFirstUnread: message === firstUnread,
      isFirstInGroup: message === firstUnread || !isSameGroup(older, message),
      isLastInGroup: newer === firstUnread || !isSameGroup(message, newer),
      isNewest: index === 0,
    };
  });
}
