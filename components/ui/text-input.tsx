import { useContext, type Ref } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";

import { ColorSchemeContext, useColors } from "@/hooks/use-colors";

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed input with no frame. Forms use TextField. */
export function TextInput({ className = "text-[16px]", ...inputProps }: TextInputProps) {
  const colors = useColors();
  return (
    <NativeTextInput
      keyboardAppearance={useContext(ColorSchemeContext)}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={2}
      className={`text-foreground ${className}`}
      {...inputProps}
    />
  );
}
