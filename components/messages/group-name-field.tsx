import { TextField } from "@/components/ui/text-field";
import type { TextInputProps } from "@/components/ui/text-input";
import { MAX_GROUP_NAME_LENGTH } from "@/lib/messages/message-rules";

interface GroupNameFieldProps extends TextInputProps {
  value: string;
  /** Whether the user has tried to save, after which a blank name is an error. */
  isSubmitted: boolean;
}

export function GroupNameField({ isSubmitted, ...inputProps }: GroupNameFieldProps) {
  const isBlank = inputProps.value.trim() === "";
  return (
    <TextField
      label="Group name"
      placeholder="For example, Sales team"
      maxLength={MAX_GROUP_NAME_LENGTH}
      autoCapitalize="sentences"
      enterKeyHint="done"
      error={isSubmitted && isBlank ? "Enter a name for the group." : undefined}
      {...inputProps}
    />
  );
}
