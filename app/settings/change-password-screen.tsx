import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import type { TextInput } from "react-native";
import { toast } from "sonner-native";

import { OfflineBanner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ScrollScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useServices } from "@/hooks/use-services";
import { hasErrorCode } from "@/lib/api/api-error";
import { getAuthErrorText } from "@/lib/auth/error-text";
import { NEW_PASSWORD_HINT, validateNewPassword } from "@/lib/auth/new-password";

import type { RootScreenProps } from "../navigation/routes";

export function ChangePasswordScreen({ navigation }: RootScreenProps<"ChangePassword">) {
  const { api } = useServices();
  const newPasswordInput = useRef<TextInput>(null);
  const [currentPassword, setCurrentPassword] = useState("");
  const [newPassword, setNewPassword] = useState("");
  const [errors, setErrors] = useState<{ currentPassword?: string; newPassword?: string }>({});
  const changePassword = useMutation({
    mutationFn: () => api.post("/auth/change-password", { body: { currentPassword, newPassword } }),
    onSuccess() {
      toast.success("Password changed");
      if (navigation.isFocused()) navigation.goBack();
    },
    onError(error) {
      const description = getAuthErrorText(error);
      if (hasErrorCode(error, "wrong_password")) setErrors({ currentPassword: description });
      else if (hasErrorCode(error, "password_too_short")) setErrors({ newPassword: description });
      else toast.error("Couldn’t change your password", { description });
    },
  });

  function submitForm() {
    if (changePassword.isPending) return;
    const nextErrors = {
      currentPassword: currentPassword ? undefined : "Enter your current password.",
      newPassword: validateNewPassword(newPassword),
    };
    setErrors(nextErrors);
    if (!nextErrors.currentPassword && !nextErrors.newPassword) changePassword.mutate();
  }

  return (
    <ScrollScreen className="gap-4 p-gutter">
      <OfflineBanner message="Changes need a connection." className="" />
      <TextField
        label="Current password"
        value={currentPassword}
        error={errors.currentPassword}
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={(text) => {
          setCurrentPassword(text);
          setErrors({ ...errors, currentPassword: undefined });
        }}
        onSubmitEditing={() => newPasswordInput.current?.focus()}
      />
      <TextField
        ref={newPasswordInput}
        label="New password"
        hint={NEW_PASSWORD_HINT}
        value={newPassword}
        error={errors.newPassword}
        secureTextEntry
        autoComplete="new-password"
        enterKeyHint="done"
        onChangeText={(text) => {
          setNewPassword(text);
          setErrors({ ...errors, newPassword: undefined });
        }}
        onSubmitEditing={submitForm}
      />
      <Button
        label="Change password"
        className="mt-2"
        isPending={changePassword.isPending}
        onPress={submitForm}
      />
      <Text variant="secondary" className="text-center">
        Your other phones will be signed out.
      </Text>
    </ScrollScreen>
  );
}
