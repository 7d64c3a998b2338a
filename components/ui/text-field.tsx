import { useState } from "react";
import { View } from "react-native";

import { FieldError } from "./field-error";
import { IconButton } from "./icon-button";
import { Text } from "./text";
import { TextInput, type TextInputProps } from "./text-input";

interface TextFieldProps extends Omit<TextInputProps, "className"> {
  label: string;
  /** Shown below the input unless there is an error. */
  hint?: string;
  error?: string;
}

/** A labeled input. With `secureTextEntry` it gets a button that reveals the text. */
export function TextField({
  label,
  hint,
  error,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  function getFrameClassName(): string {
    if (error) return "border-danger bg-surface";
    if (inputProps.readOnly) return "border-control bg-control";
    return isFocused ? "border-primary bg-surface" : "border-outline bg-surface";
  }

  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="secondary" weight="semibold" className="px-1">
        {label}
      </Text>
      <View className={`flex-row items-center rounded-input border ${getFrameClassName()}`}>
        <TextInput
          aria-label={label}
          secureTextEntry={secureTextEntry && !isRevealed}
          // A revealed password must not be capitalized or corrected either.
          {...(secureTextEntry && { autoCapitalize: "none", autoCorrect: false })}
          className="min-h-[50px] min-w-0 flex-1 px-3.5 py-3 text-[16px]"
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? "eyeOff" : "eye"}
            label={isRevealed ? "Hide characters" : "Show characters"}
            color="muted"
            className="mr-1"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : hint ? (
        <Text variant="secondary" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
