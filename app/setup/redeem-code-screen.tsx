import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen, ScrollScreen } from "@/components/ui/screen";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { useServices } from "@/hooks/use-services";
import { hasErrorCode } from "@/lib/api/api-error";
import { getAuthErrorText } from "@/lib/auth/error-text";
import { findReplacementServer, formatServerUrl } from "@/lib/auth/server-name";

import type { RootScreenProps } from "../navigation/routes";

/** Spends a scanned, pasted or opened setup code, and says why if it does not work. */
export function RedeemCodeScreen({ navigation, route }: RootScreenProps<"RedeemCode">) {
  const { session } = useServices();
  const { code } = route.params;
  // Anyone can send a link. One for another server must not silently redirect the next password.
  const [otherServer] = useState(() =>
    findReplacementServer(code, session.store.getState().serverUrl),
  );
  const {
    mutate: redeemCode,
    error,
    isIdle,
  } = useMutation({
    mutationFn: () => session.redeemSetupCode(code),
    onSuccess: () => navigation.reset({ routes: [{ name: "SignIn" }] }),
  });

  useEffect(() => {
    if (!otherServer) redeemCode();
  }, [otherServer, redeemCode]);

  if (otherServer && isIdle) {
    return (
      <ScrollScreen className="gap-2.5 p-gutter">
        <EmptyState
          icon="server"
          color="warning"
          title="Switch to another server?"
          message={`This code is for ${formatServerUrl(otherServer)}. Continue only if it came from your administrator.`}
        />
        <Button label="Switch server" onPress={() => redeemCode()} />
        <Button label="Cancel" variant="neutral" onPress={navigation.goBack} />
      </ScrollScreen>
    );
  }

  if (!error) {
    return (
      <Screen className="items-center justify-center gap-4">
        <Spinner size="large" color="primary" />
        <Text color="muted">Checking your setup code…</Text>
      </Screen>
    );
  }

  const isTemporary = hasErrorCode(error, "network_error", "timeout", "unexpected_response");
  return (
    <ScrollScreen className="gap-2.5 p-gutter">
      <View role="alert" aria-live="polite" className="grow">
        <EmptyState
          icon={isTemporary ? "offline" : "qrCode"}
          color="danger"
          title={isTemporary ? "Setup didn’t finish" : "That code didn’t work"}
          message={getAuthErrorText(error)}
        />
      </View>
      {isTemporary && <Button label="Try again" icon="retry" onPress={() => redeemCode()} />}
      <Button
        label="Scan again"
        icon="qrCode"
        variant={isTemporary ? "secondary" : "primary"}
        onPress={() => navigation.replace("ScanCode")}
      />
      <Button
        label="Paste setup link"
        variant="plain"
        onPress={() => navigation.popTo("PasteLink")}
      />
    </ScrollScreen>
  );
}
