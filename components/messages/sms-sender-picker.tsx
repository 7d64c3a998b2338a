import { useState } from "react";
import { Keyboard } from "react-native";

import { CallerIdSheet } from "@/components/settings/caller-id-sheet";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useMe } from "@/hooks/use-me";
import { useRegionCode } from "@/hooks/use-region-code";
import { MESSAGE_ERROR_TEXTS } from "@/lib/messages/error-text";
import { formatPhoneNumber } from "@/lib/phone-number/format-phone-number";

interface SmsSenderPickerProps {
  /** Undefined selects the user's default caller ID. */
  callerId?: string;
  onChange(callerId: string): void;
}

export function SmsSenderPicker({ callerId, onChange }: SmsSenderPickerProps) {
  const regionCode = useRegionCode();
  const { callerIds = [], defaultCallerId } = useMe().data?.extension ?? {};
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedNumber = callerId ?? defaultCallerId;
  const hasChoice = callerIds.length > 1;

  if (!selectedNumber) {
    return (
      <Text variant="secondary" className="py-3">
        {MESSAGE_ERROR_TEXTS.sms_sender_missing}
      </Text>
    );
  }

  return (
    <>
      <Pressable
        disabled={!hasChoice}
        className="min-h-touch flex-row items-center gap-1 self-start px-1"
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetVisible(true);
        }}
      >
        <Text variant="secondary" weight="medium" color={hasChoice ? "primary" : "muted"}>
          From {formatPhoneNumber(selectedNumber, regionCode)}
        </Text>
        {hasChoice && <Icon name="chevronDown" size={16} color="primary" />}
      </Pressable>
      <CallerIdSheet
        isVisible={isSheetVisible}
        title="Send from"
        selectedCallerId={selectedNumber}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
