import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";

import { showMessageError } from "./show-message-error";
import { useServices } from "./use-services";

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
