import { useQuery } from "@tanstack/react-query";

import { getConversationQuery, getUnreadCountsQuery } from "@/lib/messages/queries";
import type { Conversation } from "@/lib/messages/types";

import { useMe } from "./use-me";
import { useRemoteParty } from "./use-remote-party";
import { useServices } from "./use-services";
import { useSession } from "./use-session";

export function useIsSmsEnabled(): boolean {
  return useMe().data?.companySettings.smsEnabled ?? false;
}

/** Starts from the list's copy, so that a conversation opens at once, also offline. */
export function useConversation(conversationId: string) {
  const { api, messages } = useServices();
  return useQuery({
    ...getConversationQuery(api, conversationId),
    initialData: () => messages.findConversation(conversationId),
  });
}

export function useUnreadMessageCounts() {
  const { chat = 0, sms = 0 } = useQuery(getUnreadCountsQuery(useServices().api)).data ?? {};
  return { chat, sms, total: chat + sms };
}

/** Returns the name, avatar and presence of the other side. A group has only its name. */
export function useConversationParty({ id, kind, title, memberIds, externalNumber }: Conversation) {
  const ownUserId = useSession((session) => session.userId);
  const userId = kind === "chat" ? memberIds.find((memberId) => memberId !== ownUserId) : null;
  const name = kind === "sms" ? null : title;
  const party = useRemoteParty({ number: externalNumber, name, userId });
  return kind === "group" ? { ...party, avatarId: id } : party;
}
