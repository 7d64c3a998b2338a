import { Avatar } from "@/components/ui/avatar";
import { useConversationParty } from "@/hooks/use-conversations";
import type { Conversation } from "@/lib/messages/types";

interface ConversationAvatarProps {
  conversation: Conversation;
  size?: number;
}

export function ConversationAvatar({ conversation, size }: ConversationAvatarProps) {
  const { avatarId, name, presence } = useConversationParty(conversation);
  const icon = conversation.kind === "group" ? "group" : undefined;
  return <Avatar id={avatarId} name={name} icon={icon} size={size} presence={presence} />;
}
