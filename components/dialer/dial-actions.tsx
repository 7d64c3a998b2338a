import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { useKeypadLayout } from "@/components/ui/keypad";

const MAX_CALL_BUTTON_SIZE = 72;
const SIDE_BUTTON_SIZE = 52;

interface DialActionsProps {
  hasNumber: boolean;
  hasVideoButton: boolean;
  isBlocked: boolean;
  isStarting: boolean;
  onCall(options: { isVideo: boolean }): void;
  onDeleteDigit(): void;
  onClear(): void;
}

/** The row below the keypad, with one button under each column of keys. */
export function DialActions(props: DialActionsProps) {
  const { hasNumber, hasVideoButton, isBlocked, isStarting, onCall, onDeleteDigit, onClear } =
    props;
  const { keySize, columnGap } = useKeypadLayout();
  return (
    <View className="flex-row items-center" style={{ gap: columnGap }}>
      <KeyColumn>
        {hasVideoButton && (
          <IconButton
            icon="video"
            label="Video call"
            variant="secondary"
            size={SIDE_BUTTON_SIZE}
            haptic="success"
            disabled={isBlocked || isStarting}
            onPress={() => onCall({ isVideo: true })}
          />
        )}
      </KeyColumn>
      <KeyColumn>
        <IconButton
          icon="call"
          label="Call"
          variant="call"
          size={Math.min(keySize, MAX_CALL_BUTTON_SIZE)}
          haptic="success"
          disabled={!hasNumber || isBlocked}
          isPending={isStarting}
          onPress={() => onCall({ isVideo: false })}
        />
      </KeyColumn>
      <KeyColumn>
        {hasNumber && (
          <IconButton
            icon="backspace"
            label="Delete digit"
            accessibilityHint="Long press to clear the number"
            color="muted"
            size={SIDE_BUTTON_SIZE}
            haptic="light"
            onPress={onDeleteDigit}
            onLongPress={onClear}
          />
        )}
      </KeyColumn>
    </View>
  );
}

function KeyColumn({ children }: { children: ReactNode }) {
  return (
    <View className="items-center" style={{ width: useKeypadLayout().keySize }}>
      {children}
    </View>
  );
}
