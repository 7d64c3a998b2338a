import { useContext } from "react";
import { Modal, ScrollView, View } from "react-native";

import { ColorSchemeContext } from "@/hooks/use-colors";

import { Button } from "./button";
import { Card } from "./card";
import { Text } from "./text";
import { ThemeProvider } from "./theme-provider";

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  isPending,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const scheme = useContext(ColorSchemeContext);
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <ThemeProvider scheme={scheme}>
        <View className="flex-1 items-center justify-center bg-scrim/60 px-6 py-12">
          <Card role="alertdialog" aria-label={title} className="w-full max-w-[340px] shrink">
            <ScrollView bounces={false} contentContainerClassName="gap-2 p-5">
              <Text role="heading" variant="heading" className="text-center">
                {title}
              </Text>
              <Text color="muted" className="mb-3 text-center">
                {message}
              </Text>
              <Button
                label={confirmLabel}
                variant={isDestructive ? "danger" : "primary"}
                isPending={isPending}
                onPress={onConfirm}
              />
              <Button label={cancelLabel} variant="neutral" onPress={onCancel} />
            </ScrollView>
          </Card>
        </View>
      </ThemeProvider>
    </Modal>
  );
}
