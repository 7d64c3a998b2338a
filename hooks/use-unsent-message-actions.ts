import { useMemo } from "react";

import type { MessageIdentity } from "@/lib/messages/timeline";

import { showMessageError } from "./show-message-error";
import { useServices } from "./use-services";

/** Acts on a message in the outbox, or on an SMS that the server has and the gateway refused. */
export function useUnsentMessageActions(conversationId: string) {
  const { messages } = useServices();
  return useMemo(
    () => ({
      retryMessage({ id, sequence }: MessageIdentity) {
        if (sequence === undefined) void messages.outbox.retryMessage(id);
        else messages.retrySms({ id, conversationId }).catch(showMessageError);
      },
      deleteMessage({ id, sequence }: MessageIdentity) {
        if (sequence === undefined) void messages.outbox.deleteMessage(id);
        else messages.deleteSms({ id, conversationId }).catch(showMessageError);
      },
    }),
    [messages, conversationId],
  );
}
