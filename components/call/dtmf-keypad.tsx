import { useState } from "react";
import { View } from "react-native";

import { Keypad, useKeypadLayout } from "@/components/ui/keypad";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useCallParty } from "@/hooks/use-calls";
import { useServices } from "@/hooks/use-services";
import { useShowCallError } from "@/hooks/use-show-call-error";
import type { ActiveCall } from "@/lib/calls/active-call";

import { CallStatusText } from "./call-status-text";
import { EndButton } from "./command-buttons";

/** Fits one line on a small phone. Earlier digits scroll out of view. */
const MAX_VISIBLE_DIGIT_COUNT = 12;

export function DtmfKeypad({ call, onHide }: { call: ActiveCall; onHide(): void }) {
  const { calls } = useServices();
  const showCallError = useShowCallError();
  const { title } = useCallParty(call);
  const { keySize, rowGap, columnGap } = useKeypadLayout();
  const [digits, setDigits] = useState("");

  function sendDigit(digit: string) {
    setDigits((sentDigits) => (sentDigits + digit).slice(-MAX_VISIBLE_DIGIT_COUNT));
    calls.sendDigits(call.id, digit).catch(showCallError);
  }

  return (
    <View className="grow items-center" style={{ gap: rowGap }}>
      <View className="grow items-center justify-center gap-1 self-stretch px-gutter">
        <Text variant="heading" numberOfLines={1}>
          {title}
        </Text>
        <CallStatusText call={call} variant="body" />
        <Text variant="dialedNumber" isTabular numberOfLines={1} className="mt-2 min-h-touch">
          {digits}
        </Text>
      </View>
      <Keypad onKeyPress={sendDigit} />
      <View className="flex-row items-center" style={{ gap: columnGap }}>
        <View style={{ width: keySize }} />
        <View className="flex-row" style={{ width: keySize }}>
          <EndButton call={call} size={keySize} isLabelHidden />
        </View>
        <Pressable
          aria-label="Hide keypad"
          className="items-center justify-center"
          style={{ width: keySize, height: keySize }}
          onPress={onHide}
        >
          <Text variant="rowTitle" weight="medium" maxFontSizeMultiplier={1.3}>
            Hide
          </Text>
        </Pressable>
      </View>
    </View>
  );
}
