import { memo } from "react";
import { useWindowDimensions, View } from "react-native";

import { playHaptic } from "./haptics";
import { Pressable } from "./pressable";
import { Text } from "./text";

const KEY_ROWS = ["123", "456", "789", "*0#"];

const KEY_LETTERS: Record<string, string> = {
  2: "ABC",
  3: "DEF",
  4: "GHI",
  5: "JKL",
  6: "MNO",
  7: "PQRS",
  8: "TUV",
  9: "WXYZ",
};

const KEY_LABELS: Record<string, string> = { "*": "Star", "#": "Pound" };

/** The key diameter and the gaps that fit the window, for aligning other buttons with the keys. */
export function useKeypadLayout(): { keySize: number; rowGap: number; columnGap: number } {
  const { height } = useWindowDimensions();
  if (height >= 800) return { keySize: 80, rowGap: 16, columnGap: 20 };
  if (height >= 660) return { keySize: 66, rowGap: 10, columnGap: 22 };
  return { keySize: 52, rowGap: 7, columnGap: 28 };
}

interface KeypadProps {
  onKeyPress: (key: string) => void;
  /** Makes a long press on 0 enter "+". */
  hasPlusKey?: boolean;
}

export const Keypad = memo(function Keypad({ onKeyPress, hasPlusKey = false }: KeypadProps) {
  const { keySize, rowGap, columnGap } = useKeypadLayout();
  const fontSize = Math.round(keySize * 0.4);

  function enterPlus() {
    playHaptic("medium");
    onKeyPress("+");
  }

  function renderKey(key: string) {
    const isPlusKey = hasPlusKey && key === "0";
    const isSymbol = key in KEY_LABELS;
    return (
      <Pressable
        key={key}
        aria-label={KEY_LABELS[key] ?? key}
        accessibilityHint={isPlusKey ? "Long press for plus" : undefined}
        haptic="light"
        className="items-center justify-center rounded-full bg-control"
        style={{ width: keySize, height: keySize }}
        onPress={() => onKeyPress(key)}
        onLongPress={isPlusKey ? enterPlus : undefined}
      >
        <Text
          allowFontScaling={false}
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.15) }}
        >
          {key === "*" ? "∗" : key}
        </Text>
        {!isSymbol && (
          <Text
            allowFontScaling={false}
            weight="semibold"
            color="muted"
            style={{ fontSize: isPlusKey ? 14 : 10, lineHeight: 14, height: 14, letterSpacing: 1 }}
          >
            {isPlusKey ? "+" : KEY_LETTERS[key]}
          </Text>
        )}
      </Pressable>
    );
  }

  return (
    <View className="items-center" style={{ gap: rowGap }}>
      {KEY_ROWS.map((row) => (
        <View key={row} className="flex-row" style={{ gap: columnGap }}>
          {[...row].map(renderKey)}
        </View>
      ))}
    </View>
  );
});
