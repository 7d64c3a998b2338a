import { useSafeAreaFrame } from "react-native-safe-area-context";

import { TextInput } from "@/components/ui/text-input";
import { useRegionCode } from "@/hooks/use-region-code";
import { formatDialInput } from "@/lib/phone-number/format-phone-number";

const MAX_FONT_SIZE = 36;
const PLACEHOLDER_FONT_SIZE = 22;
const HORIZONTAL_PADDING = 20;
/** The width of a digit as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.6;

interface DialDisplayProps {
  dialText: string;
  /** Receives the text as formatted or pasted. */
  onChange(text: string): void;
}

/** An input without the system keyboard, which gives the Dialer the system's paste menu. */
export function DialDisplay({ dialText, onChange }: DialDisplayProps) {
  const value = formatDialInput(dialText, useRegionCode());
  const textWidth = useSafeAreaFrame().width - 2 * HORIZONTAL_PADDING;
  const fittedFontSize = Math.min(MAX_FONT_SIZE, textWidth / (value.length * DIGIT_WIDTH_RATIO));

  return (
    <TextInput
      aria-label="Number"
      placeholder="Enter a number"
      value={value}
      showSoftInputOnFocus={false}
      caretHidden
      autoCorrect={false}
      allowFontScaling={false}
      className="h-[52px] py-0 font-light"
      style={{
        fontSize: value ? Math.floor(fittedFontSize) : PLACEHOLDER_FONT_SIZE,
        paddingHorizontal: HORIZONTAL_PADDING,
        textAlign: "center",
      }}
      onChangeText={onChange}
    />
  );
}
