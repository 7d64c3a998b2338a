import type { SheetAction } from "@/components/ui/action-sheet";
import { useMe } from "@/hooks/use-me";
import { useOpenChat } from "@/hooks/use-open-chat";
import { useStartCall, type CallBlockedReason } from "@/hooks/use-start-call";
import type { DirectoryEntry } from "@/lib/directory/directory-entry";

const BLOCKED_REASON_TEXTS: Record<CallBlockedReason, string> = {
  offline: "No connection",
  microphone: "Microphone is off",
};

export interface ContactTarget {
  number: string;
  name: string | null;
  /** Null for anyone outside the company. */
  colleagueId: string | null;
}

export function getContactTarget({ kind, id, name, numbers }: DirectoryEntry): ContactTarget {
  return { number: numbers[0], name, colleagueId: kind === "colleague" ? id : null };
}

/** The ways to reach someone that the company currently allows. */
export function useContactActions({ number, name, colleagueId }: ContactTarget) {
  const { startCall, blockedReason } = useStartCall();
  const { openChat, isPending: isOpeningChat } = useOpenChat();
  const settings = useMe().data?.companySettings;
  const callRequest = { number, name: name ?? undefined };
  const callProps = {
    haptic: "success",
    disabled: blockedReason !== null,
    subtitle: blockedReason ? BLOCKED_REASON_TEXTS[blockedReason] : undefined,
  } as const;

  const call: SheetAction = {
    title: "Call",
    icon: "call",
    iconColor: "success",
    ...callProps,
    onPress: () => void startCall(callRequest),
  };
  const video: SheetAction = {
    title: "Video",
    icon: "video",
    iconColor: "dnd",
    ...callProps,
    onPress: () => void startCall({ ...callRequest, isVideo: true }),
  };
  const message: SheetAction | null = colleagueId
    ? {
        title: "Message",
        icon: "message",
        iconColor: "primary",
        isPending: isOpeningChat,
        onPress: () => openChat(colleagueId),
      }
    : null;

  return { call, video: colleagueId && settings?.videoEnabled ? video : null, message };
}
