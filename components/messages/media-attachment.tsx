import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useRemoteMediaSource } from "@/hooks/use-attachments";
import { useAdapters } from "@/hooks/use-services";
import { formatFileSize } from "@/lib/files/format-file-size";
import type { Attachment } from "@/lib/messages/timeline";

interface MediaAttachmentProps {
  /** The ID under which an unsent file is stored. */
  messageId: string;
  attachment: Attachment;
  kind: "image" | "video";
}

function Thumbnail({ messageId, attachment }: Omit<MediaAttachmentProps, "kind">) {
  const { attachmentFiles } = useAdapters();
  const remoteSource = useRemoteMediaSource(attachment.fileKey);
  const source = attachment.fileKey ? remoteSource : { uri: attachmentFiles.getUri(messageId) };
  const [failedUri, setFailedUri] = useState<string>();
  const hasFailed = source !== undefined && source.uri === failedUri;
  return (
    <>
      <Icon name="image" size={32} color="outline" />
      {hasFailed ? (
        <Text variant="caption">Couldn’t load the photo</Text>
      ) : (
        <Image
          accessibilityLabel={attachment.name}
          source={source}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUri(source?.uri)}
        />
      )}
    </>
  );
}

function VideoPoster({ attachment }: { attachment: Attachment }) {
  return (
    <View className="absolute inset-0 items-center justify-center bg-scrim/80">
      <View className="size-14 items-center justify-center rounded-full bg-on-fill/25">
        <Icon name="play" size={30} color="onFill" />
      </View>
      <Text
        variant="caption"
        color="onFill"
        numberOfLines={1}
        className="absolute inset-x-3 bottom-2.5"
      >
        {formatFileSize(attachment.sizeBytes)} · {attachment.name}
      </Text>
    </View>
  );
}

/** The size is fixed, so that the list does not move when a picture loads. */
export function MediaAttachment({ messageId, attachment, kind }: MediaAttachmentProps) {
  const navigation = useNavigation();
  const { fileKey, name, mime } = attachment;
  return (
    <Pressable
      aria-label={`${kind === "image" ? "Photo" : "Video"}: ${name}`}
      disabled={!fileKey}
      className="h-44 items-center justify-center gap-1 bg-control"
      onPress={() => fileKey && navigation.navigate("Media", { fileKey, name, mime })}
    >
      {kind === "image" ? (
        <Thumbnail messageId={messageId} attachment={attachment} />
      ) : (
        <VideoPoster attachment={attachment} />
      )}
    </Pressable>
  );
}
