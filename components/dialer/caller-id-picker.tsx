import { useState } from "react";
import { View } from "react-native";

import { CallerIdSheet } from "@/components/settings/caller-id-sheet";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useRegionCode } from "@/hooks/use-region-code";
import { formatPhoneNumber } from "@/lib/phone-number/format-phone-number";

interface CallerIdPickerProps {
  callerId: string;
  hasChoice: boolean;
  onSelect: (callerId: string) => void;
}

export function CallerIdPicker({ callerId, hasChoice, onSelect }: CallerIdPickerProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const formattedNumber = formatPhoneNumber(callerId, useRegionCode());

  return (
    <>
      <Pressable
        aria-label={`Caller ID, ${formattedNumber}`}
        disabled={!hasChoice}
        className="min-h-touch justify-center self-center"
        onPress={() => setIsSheetVisible(true)}
      >
        <View className="flex-row items-center gap-1 rounded-full bg-control px-3.5 py-1.5">
          <Text variant="secondary" maxFontSizeMultiplier={1.3}>
            Caller ID
          </Text>
          <Text
            variant="secondary"
            weight="semibold"
            color="foreground"
            maxFontSizeMultiplier={1.3}
          >
            {formattedNumber}
          </Text>
          {hasChoice && <Icon name="chevronDown" size={16} color="muted" />}
        </View>
      </Pressable>
      <CallerIdSheet
        isVisible={isSheetVisible}
        title="Caller ID for this call"
        selectedCallerId={callerId}
        onSelect={onSelect}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
