import { View } from "react-native";

import { getAttachmentKind } from "@/lib/messages/attachment-kind";
import type { BubbleRow } from "@/lib/messages/timeline";

import { FileAttachment } from "./file-attachment";
import { MediaAttachment } from "./media-attachment";
import { MessageText } from "./message-text";

const BUBBLE_RADIUS = 18;
const JOINED_RADIUS = 6;

/** The corners on the sender's side tighten where the bubble meets another of its group. */
function getCornerStyle({ isOwn, isFirstInGroup, isLastInGroup }: BubbleRow) {
  const top = isFirstInGroup ? BUBBLE_RADIUS : JOINED_RADIUS;
  const bottom = isLastInGroup ? BUBBLE_RADIUS : JOINED_RADIUS;
  return isOwn
    ? { borderTopEndRadius: top, borderBottomEndRadius: bottom }
    : { borderTopStartRadius: top, borderBottomStartRadius: bottom };
}

export function MessageBubble({ row }: { row: BubbleRow }) {
  const { id, body, attachment, isOwn } = row;
  const kind = attachment && getAttachmentKind(attachment.mime);
  const hasMedia = kind === "image" || kind === "video";
  const isMediaOnly = hasMedia && body === "";
  const fillClassName =
    isOwn && !isMediaOnly ? "bg-primary-fill" : "border border-border bg-surface";

  return (
    <View
      className={`shrink overflow-hidden rounded-bubble ${fillClassName} ${hasMedia ? "w-60" : ""}`}
      style={getCornerStyle(row)}
    >
      {attachment &&
        (hasMedia ? (
          <MediaAttachment messageId={id} attachment={attachment} kind={kind} />
        ) : (
          <FileAttachment attachment={attachment} isOnFill={isOwn} />
        ))}
      {body !== "" && <MessageText body={body} isOnFill={isOwn} />}
    </View>
  );
}
