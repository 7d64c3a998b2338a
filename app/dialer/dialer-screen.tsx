import { CommonActions } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { View } from "react-native";

import { CallerIdPicker } from "@/components/dialer/caller-id-picker";
import { DialDisplay } from "@/components/dialer/dial-display";
import { DialMatches } from "@/components/dialer/dial-matches";
import { CallBlockedBanner } from "@/components/permissions/call-blocked-banner";
import { IconButton } from "@/components/ui/icon-button";
import { Keypad, useKeypadLayout } from "@/components/ui/keypad";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useMe } from "@/hooks/use-me";
import { useRegionCode } from "@/hooks/use-region-code";
import { useStartCall } from "@/hooks/use-start-call";
import { normalizeDialText, parseDialTarget } from "@/lib/phone-number/parse-dial-target";

import type { RootScreenProps } from "../navigation/routes";

const MAX_DIAL_TEXT_LENGTH = 32;
const MAX_CALL_BUTTON_SIZE = 72;

export function DialerScreen({ navigation, route }: RootScreenProps<"Dialer">) {
  const { startCall, blockedReason } = useStartCall();
  const extension = useMe().data?.extension;
  const { keySize, rowGap, columnGap } = useKeypadLayout();
  const [dialText, setDialText] = useState(route.params?.number ?? "");
  const [chosenCallerId, setChosenCallerId] = useState<string>();
  const [isStarting, setIsStarting] = useState(false);
  const callerId =
    extension?.callerIds.find((id) => id === chosenCallerId) ?? extension?.defaultCallerId;
  const isEmergency = parseDialTarget(dialText, useRegionCode()).kind === "emergency";
  const isBlocked = blockedReason !== null && !isEmergency;

  const appendKey = useCallback(
    (key: string) => setDialText((text) => (text + key).slice(0, MAX_DIAL_TEXT_LENGTH)),
    [],
  );

  async function callNumber() {
    setIsStarting(true);
    const hasStarted = await startCall({ number: dialText, callerId: callerId ?? undefined });
    setIsStarting(false);
    if (!hasStarted) return;
    // Removes this screen from below the call screen, so that the call ends on Calls.
    const target = navigation.getState().key;
    navigation.dispatch({ ...CommonActions.goBack(), source: route.key, target });
  }

  return (
    <Screen className="pb-3">
      {isBlocked ? (
        <CallBlockedBanner className="mx-4" />
      ) : (
        callerId && (
          <CallerIdPicker
            callerId={callerId}
            hasChoice={(extension?.callerIds.length ?? 0) > 1}
            onSelect={setChosenCallerId}
          />
        )
      )}
      <DialDisplay
        dialText={dialText}
        onChange={(text) => setDialText(text.slice(0, MAX_DIAL_TEXT_LENGTH))}
      />
      {isEmergency ? (
        <Text
          role="alert"
          color="danger"
          maxFontSizeMultiplier={1.3}
          className="max-w-[260px] flex-1 self-center text-center"
        >
          Emergency calls go through your phone’s own dialer.
        </Text>
      ) : (
        <DialMatches
          dialText={dialText}
          onSelect={(number) => setDialText(normalizeDialText(number))}
        />
      )}
      <View className="items-center pt-2" style={{ gap: rowGap }}>
        <Keypad hasPlusKey onKeyPress={appendKey} />
        <View className="flex-row items-center" style={{ gap: columnGap }}>
          <View style={{ width: keySize }} />
          <View className="items-center" style={{ width: keySize }}>
            <IconButton
              icon="call"
              label="Call"
              variant="call"
              size={Math.min(keySize, MAX_CALL_BUTTON_SIZE)}
              haptic="success"
              disabled={dialText === "" || isBlocked}
              isPending={isStarting}
              onPress={callNumber}
            />
          </View>
          <View className="items-center" style={{ width: keySize }}>
            {dialText !== "" && (
              <IconButton
                icon="backspace"
                label="Delete digit"
                accessibilityHint="Long press to clear the number"
                color="muted"
                size={52}
                haptic="light"
                onPress={() => setDialText((text) => text.slice(0, -1))}
                onLongPress={() => setDialText("")}
              />
            )}
          </View>
        </View>
      </View>
    </Screen>
  );
}
