import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { useOpenRemoteFile } from "@/hooks/use-attachments";
import { formatFileSize } from "@/lib/files/format-file-size";
import type { Attachment } from "@/lib/messages/timeline";

interface FileAttachmentProps {
  attachment: Attachment;
  isOnFill: boolean;
}

export function FileAttachment({ attachment, isOnFill }: FileAttachmentProps) {
  const { fileKey, name, mime, sizeBytes } = attachment;
  const { mutate: openFile, isPending } = useOpenRemoteFile();
  const extension = /\.(\w{1,5})$/.exec(name)?.[1]?.toUpperCase();
  const details = [extension, formatFileSize(sizeBytes)].filter(Boolean).join(" · ");
  const iconColor = isOnFill ? "onFill" : "primary";

  return (
    <Pressable
      aria-label={`File: ${name}, ${formatFileSize(sizeBytes)}`}
      aria-busy={isPending}
      disabled={!fileKey || isPending}
      className="flex-row items-center gap-3 py-2.5 pl-2.5 pr-4"
      onPress={() => fileKey && openFile({ fileKey, name, mime })}
    >
      <View
        className={`size-11 items-center justify-center rounded-tile ${isOnFill ? "bg-on-fill/20" : "bg-primary/tint"}`}
      >
        {isPending ? <Spinner color={iconColor} /> : <Icon name="file" color={iconColor} />}
      </View>
      <View className="shrink">
        <Text weight="semibold" color={isOnFill ? "onFill" : "foreground"} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color={isOnFill ? "onFill" : "muted"}>
          {details}
        </Text>
      </View>
    </Pressable>
  );
}
