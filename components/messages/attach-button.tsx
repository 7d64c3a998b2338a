import { useState } from "react";
import { Keyboard } from "react-native";

import { ActionSheet } from "@/components/ui/action-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { useSendAttachment } from "@/hooks/use-attachments";

const SOURCES = [
  { source: "pickMedia", title: "Photo or video", icon: "image", iconColor: "primary" },
  { source: "takePhoto", title: "Camera", icon: "camera", iconColor: "success" },
  { source: "pickDocument", title: "File", icon: "file", iconColor: "dnd" },
] as const;

export function AttachButton({ conversationId }: { conversationId: string }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { mutate: sendAttachment, isPending } = useSendAttachment(conversationId);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <IconButton
        icon="add"
        label="Attach"
        variant="neutral"
        color="primary"
        isPending={isPending}
        onPress={openSheet}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title="Attach up to 25 MB"
        actions={SOURCES.map(({ source, ...action }) => ({
          ...action,
          onPress: () => sendAttachment(source),
        }))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
