import { memo } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Divider } from "@/components/ui/divider";
import { IconButton } from "@/components/ui/icon-button";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { getAvatarColor } from "@/lib/format/avatar-color";
import { formatDay } from "@/lib/format/date-time";
import type { BubbleRow, MessageIdentity } from "@/lib/messages/timeline";

import { MessageBubble } from "./message-bubble";
import { FailedStatus, MessageStatus } from "./message-status";

interface MessageRowProps extends BubbleRow {
  /** Whether other people's messages carry their name and avatar. */
  isSenderShown: boolean;
  onRetry(row: MessageIdentity): void;
  onDelete(row: MessageIdentity): void;
}

function TimelineDivider({ row: { isFirstOfDay, isFirstUnread, sentAt } }: { row: BubbleRow }) {
  const labels = [isFirstOfDay && formatDay(sentAt), isFirstUnread && "New messages"];
  const lineClassName = isFirstUnread ? "flex-1 !bg-primary/40" : "flex-1";
  return (
    <View className="flex-row items-center gap-3 px-1 pb-1 pt-4">
      <Divider className={lineClassName} />
      <Text
        role="heading"
        variant="caption"
        weight="semibold"
        color={isFirstUnread ? "primary" : "muted"}
        className="shrink"
      >
        {labels.filter(Boolean).join(" · ")}
      </Text>
      <Divider className={lineClassName} />
    </View>
  );
}

/** The row's fields are separate props, so that a new message re-renders only its neighbor. */
export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { isSenderShown, onRetry, onDelete, ...row } = props;
  const { senderId, senderName, sequence, state, isOwn, isFirstInGroup } = row;
  const hasSender = isSenderShown && !isOwn && senderName !== null;
  const isFailed = state === "failed";
  const retryMessage = isOwn && isFailed ? () => onRetry(row) : undefined;
  const isUploading = sequence === undefined && row.attachment !== undefined;
  const isDeletable = (isOwn && isFailed) || isUploading;
  const indentClassName = hasSender ? "pl-[38px]" : "";

  return (
    <View className="px-3">
      {(row.isFirstOfDay || row.isFirstUnread) && <TimelineDivider row={row} />}
      <View
        className={`max-w-[84%] ${isOwn ? "items-end self-end" : "items-start self-start"} ${isFirstInGroup ? "pt-2.5" : "pt-0.5"}`}
      >
        {hasSender && isFirstInGroup && (
          <Text
            variant="caption"
            weight="semibold"
            color={getAvatarColor(senderId ?? "")}
            numberOfLines={1}
            className="max-w-full pb-1 pl-[42px]"
          >
            {senderName}
          </Text>
        )}
        <View className={`max-w-full flex-row items-center ${indentClassName}`}>
          {hasSender && row.isLastInGroup && (
            <View className="absolute bottom-0 left-0">
              <Avatar id={senderId ?? ""} name={senderName} size={30} />
            </View>
          )}
          {isDeletable && (
            <IconButton
              icon={isFailed ? "delete" : "clear"}
              label={isFailed ? "Delete message" : "Cancel sending"}
              color="muted"
              onPress={() => onDelete(row)}
            />
          )}
          {retryMessage ? (
            <Pressable
              role="none"
              accessible={false}
              className="shrink flex-row"
              onPress={retryMessage}
            >
              <View className="pointer-events-none shrink flex-row">
                <MessageBubble row={row} />
              </View>
            </Pressable>
          ) : (
            <MessageBubble row={row} />
          )}
        </View>
        <View className={`max-w-full ${indentClassName}`}>
          {isFailed ? (
            <FailedStatus failureText={row.failureText} onRetry={retryMessage} />
          ) : (
            <MessageStatus row={row} />
          )}
        </View>
      </View>
    </View>
  );
});
