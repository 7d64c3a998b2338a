import { View } from "react-native";

import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { TextInput, type TextInputProps } from "./text-input";

interface SearchFieldProps extends TextInputProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, className = "", ...inputProps }: SearchFieldProps) {
  return (
    <View className={`flex-row items-center rounded-input bg-control pl-3 ${className}`}>
      <Icon name="search" size={20} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-touch min-w-0 flex-1 px-2 py-2 text-[16px]"
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon="clear"
          label="Clear search"
          color="muted"
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}
