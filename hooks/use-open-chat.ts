import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { toast } from "sonner-native";

import { getErrorText } from "@/lib/api/error-text";
import { MESSAGE_ERROR_TEXTS } from "@/lib/messages/error-text";

import { useServices } from "./use-services";

export function showMessageError(error: unknown): void {
  toast.error(getErrorText(error, MESSAGE_ERROR_TEXTS));
}

/** Opens the chat with a colleague, creating it if necessary. A failure is shown as a toast. */
export function useOpenChat() {
  const navigation = useNavigation();
  const { mutate, isPending } = useMutation({
    mutationFn: useServices().messages.openChat,
    onSuccess: ({ id }) => navigation.navigate("Conversation", { conversationId: id }),
    onError: showMessageError,
  });
  return { openChat: (userId: string) => mutate(userId), isPending };
}
