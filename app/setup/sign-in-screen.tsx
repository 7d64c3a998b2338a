import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { useWindowDimensions, View, type TextInput } from "react-native";

import { AppLogo } from "@/components/setup/app-logo";
import { SetupHeading } from "@/components/setup/setup-heading";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { CardGroup } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { ScrollScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useServices } from "@/hooks/use-services";
import { useSession } from "@/hooks/use-session";
import { hasErrorCode } from "@/lib/api/api-error";
import { getAuthErrorText } from "@/lib/auth/error-text";
import { NEW_PASSWORD_HINT, validateNewPassword } from "@/lib/auth/new-password";
import { formatServerUrl } from "@/lib/auth/server-name";

import type { RootScreenProps } from "../navigation/routes";

/** On a shorter window, the logo would push the Sign in button out of view. */
const MIN_HEIGHT_FOR_LOGO = 700;

export function SignInScreen({ navigation }: RootScreenProps<"SignIn">) {
  const { session } = useServices();
  const account = useSession((state) => state);
  const { needsPassword } = account;
  const hasRoomForLogo = useWindowDimensions().height >= MIN_HEIGHT_FOR_LOGO;
  const passwordInput = useRef<TextInput>(null);
  const [username, setUsername] = useState(account.username);
  const [password, setPassword] = useState("");
  const [errors, setErrors] = useState<{ username?: string; password?: string; form?: string }>({});
  const signIn = useMutation({
    mutationFn: session.signIn,
    onError(error) {
      const field = hasErrorCode(error, "invalid_credentials", "password_too_short")
        ? "password"
        : "form";
      setErrors({ [field]: getAuthErrorText(error) });
    },
  });
  useAnnouncement(errors.form);

  function submitCredentials() {
    if (signIn.isPending) return;
    const missingPasswordText = password ? undefined : "Enter your password.";
    const nextErrors = {
      username: username.trim() ? undefined : "Enter your username.",
      password: needsPassword ? validateNewPassword(password) : missingPasswordText,
    };
    setErrors(nextErrors);
    if (!nextErrors.username && !nextErrors.password) signIn.mutate({ username, password });
  }

  return (
    <ScrollScreen edges={["top", "bottom"]} className="gap-5 p-gutter">
      {hasRoomForLogo && <AppLogo size={56} />}
      <SetupHeading
        title={needsPassword ? "Choose a password" : "Sign in"}
        message={
          needsPassword
            ? "You’ll use it whenever you sign in to Deskline."
            : "Use your work phone account."
        }
      />
      {account.hasExpired && (
        <Banner
          icon="lock"
          title="You were signed out"
          message="Sign in again so that calls ring."
          className=""
        />
      )}
      <CardGroup>
        <CardRow
          icon="company"
          title={account.companyName}
          subtitle={formatServerUrl(account.serverUrl)}
        />
      </CardGroup>
      <View className="gap-4">
        <TextField
          label="Username"
          value={username}
          error={errors.username}
          readOnly={needsPassword}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onChangeText={(text) => {
            setUsername(text);
            setErrors({});
          }}
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <TextField
          ref={passwordInput}
          label={needsPassword ? "New password" : "Password"}
          hint={needsPassword ? NEW_PASSWORD_HINT : undefined}
          value={password}
          error={errors.password}
          secureTextEntry
          autoComplete={needsPassword ? "new-password" : "current-password"}
          enterKeyHint="go"
          onChangeText={(text) => {
            setPassword(text);
            setErrors({});
          }}
          onSubmitEditing={submitCredentials}
        />
      </View>
      {errors.form && (
        <Banner
          icon="error"
          color="danger"
          title="Couldn’t sign in"
          message={errors.form}
          className=""
        />
      )}
      <View className="gap-1">
        <Button
          label={needsPassword ? "Set password and sign in" : "Sign in"}
          isPending={signIn.isPending}
          onPress={submitCredentials}
        />
        <Button
          label="Use a new setup code"
          variant="plain"
          onPress={() => navigation.navigate("Welcome")}
        />
        {!needsPassword && (
          <Text variant="secondary" className="px-4 text-center">
            Forgot your password? Your administrator can reset it and send you a new code.
          </Text>
        )}
      </View>
    </ScrollScreen>
  );
}
