import type { InfiniteData } from "@tanstack/react-query";

import type { Schemas } from "@/lib/api/types";
import { listPageItems } from "@/lib/query/list-page-items";

import type { Conversation, Message } from "./types";

export type MessagePages = InfiniteData<Schemas["MessagePage"], string | null>;
export type ConversationPages = InfiniteData<Schemas["ConversationPage"], string | null>;

const PAGE_SIZE = 50;

/** Replaces `message` if it is loaded, and adds it if it belongs on the first page. */
export function upsertMessage(data: MessagePages, message: Message): MessagePages {
  const [firstPage, ...olderPages] = data.pages.map((page) =>
    page.items.some(({ id }) => id === message.id)
      ? { ...page, items: page.items.map((item) => (item.id === message.id ? message : item)) }
      : page,
  );
  if (!firstPage) return data;
  const isOlder = message.sequence < Number(firstPage.nextCursor ?? 0);
  if (isOlder || firstPage.items.includes(message)) {
    return { ...data, pages: [firstPage, ...olderPages] };
  }
  const items = [message, ...firstPage.items].sort((a, b) => b.sequence - a.sequence);
  return splitFirstPage({ ...data, pages: [{ ...firstPage, items }, ...olderPages] });
}

/** Bounds the first page, which is the one that is stored. A cursor is a sequence number. */
function splitFirstPage(data: MessagePages): MessagePages {
  const [firstPage, ...olderPages] = data.pages;
  if (!firstPage || firstPage.items.length < 2 * PAGE_SIZE) return data;
  const items = firstPage.items.slice(0, PAGE_SIZE);
  const nextCursor = String(items.at(-1)?.sequence);
  const secondPage = { ...firstPage, items: firstPage.items.slice(PAGE_SIZE) };
  return {
    pages: [{ items, nextCursor }, secondPage, ...olderPages],
    pageParams: [null, nextCursor, ...data.pageParams.slice(1)],
  };
}

export function removeListedConversation(data: ConversationPages, id: string): ConversationPages {
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.filter((item) => item.id !== id),
  }));
  return { ...data, pages };
}

/** Puts `conversation` where its last message sorts it, unless that page is not loaded. */
export function upsertListedConversation(
  data: ConversationPages,
  conversation: Conversation,
): ConversationPages {
  const listed = listPageItems(data).find(({ id }) => id === conversation.id);
  if (listed && isOutdated(conversation, listed)) return data;
  const { pages } = removeListedConversation(data, conversation.id);
  const getTime = ({ lastMessageAt }: Conversation) => Date.parse(lastMessageAt);
  const pageIndex = data.pages.findIndex(
    ({ items, nextCursor }) =>
      nextCursor === null || items.some((item) => getTime(item) <= getTime(conversation)),
  );
  return {
    ...data,
    pages: pages.map((page, index) => {
      if (index !== pageIndex) return page;
      const items = [conversation, ...page.items].sort((a, b) => getTime(b) - getTime(a));
      return { ...page, items };
    }),
  };
}

/** Whether `update` predates `current`, as an HTTP response that an event has overtaken does. */
export function isOutdated(update: Conversation, current: Conversation): boolean {
  return (update.lastMessage?.sequence ?? 0) < (current.lastMessage?.sequence ?? 0);
}
