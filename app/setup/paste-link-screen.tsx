import { useState } from "react";

import { Button } from "@/components/ui/button";
import { ScrollScreen } from "@/components/ui/screen";
import { TextField } from "@/components/ui/text-field";
import { getAuthErrorText } from "@/lib/auth/error-text";
import { parseSetupCode } from "@/lib/auth/parse-setup-code";

import type { RootScreenProps } from "../navigation/routes";

export function PasteLinkScreen({ navigation }: RootScreenProps<"PasteLink">) {
  const [link, setLink] = useState("");
  const [errorText, setErrorText] = useState<string>();

  function submitLink() {
    try {
      parseSetupCode(link);
    } catch (error) {
      setErrorText(getAuthErrorText(error));
      return;
    }
    navigation.navigate("RedeemCode", { code: link });
  }

  return (
    <ScrollScreen className="gap-6 p-gutter">
      <TextField
        label="Setup link"
        hint="Copy the whole link from your administrator’s email."
        error={errorText}
        value={link}
        placeholder="https://…"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        enterKeyHint="go"
        onChangeText={(text) => {
          setLink(text);
          setErrorText(undefined);
        }}
        onSubmitEditing={submitLink}
      />
      <Button label="Continue" disabled={link.trim() === ""} onPress={submitLink} />
    </ScrollScreen>
  );
}
