import { View } from "react-native";
import { useStore } from "zustand";

import { FieldError } from "@/components/ui/field-error";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { TextInput } from "@/components/ui/text-input";
import { useIsSmsEnabled } from "@/hooks/use-conversations";
import { useServices } from "@/hooks/use-services";
import { findBodyProblem, findReplyProblem } from "@/lib/messages/message-rules";
import { countSmsSegments } from "@/lib/messages/sms-segments";
import type { Conversation } from "@/lib/messages/types";

import { AttachButton } from "./attach-button";

function SegmentCounter({ text }: { text: string }) {
  const { segmentCount, remainingCount } = countSmsSegments(text);
  return (
    <Text variant="caption" isTabular className="px-2 text-right">
      {remainingCount} left · {segmentCount} SMS
    </Text>
  );
}

export function Composer({ conversation }: { conversation: Conversation }) {
  const { id, kind } = conversation;
  const { drafts, outbox } = useServices().messages;
  const draft = useStore(drafts.store, (state) => state[id] ?? "");
  const replyProblem = findReplyProblem(conversation, useIsSmsEnabled());
  const bodyProblem = findBodyProblem(draft, kind);
  const text = draft.trim();
  const label = kind === "sms" ? "Text message" : "Message";

  function sendDraft() {
    void outbox.sendText(id, text);
    drafts.setDraft(id, "");
  }

  if (replyProblem) {
    return (
      <Text variant="secondary" className="px-gutter py-4 text-center">
        {replyProblem}
      </Text>
    );
  }

  return (
    <View className="gap-1.5 px-3 py-2">
      {bodyProblem && <FieldError message={bodyProblem} />}
      {kind === "sms" && text !== "" && !bodyProblem && <SegmentCounter text={text} />}
      <View className="flex-row items-end gap-2">
        {kind !== "sms" && <AttachButton conversationId={id} />}
        <View
          className={`max-h-36 flex-1 overflow-hidden rounded-[23px] border bg-surface ${bodyProblem ? "border-danger" : "border-outline"}`}
        >
          <TextInput
            multiline
            aria-label={label}
            placeholder={label}
            value={draft}
            className="max-h-36 px-4 py-[11px] text-[16px] leading-[22px]"
            onChangeText={(newText) => drafts.setDraft(id, newText)}
          />
        </View>
        <IconButton
          icon="send"
          label="Send"
          variant="primary"
          haptic="light"
          disabled={text === "" || bodyProblem !== undefined}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}
