import { useCallback, useState } from "react";
import { View } from "react-native";

import { CallerIdPicker } from "@/components/dialer/caller-id-picker";
import { DialActions } from "@/components/dialer/dial-actions";
import { DialDisplay } from "@/components/dialer/dial-display";
import { DialMatches } from "@/components/dialer/dial-matches";
import { RedialRow } from "@/components/dialer/redial-row";
import { CallBlockedBanner } from "@/components/permissions/call-blocked-banner";
import { Keypad, useKeypadLayout } from "@/components/ui/keypad";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useMe } from "@/hooks/use-me";
import { useRegionCode } from "@/hooks/use-region-code";
import { useRemoteParty } from "@/hooks/use-remote-party";
import { useStartCall } from "@/hooks/use-start-call";
import { normalizeDialText, parseDialTarget } from "@/lib/phone-number/parse-dial-target";

import { useCloseScreen } from "../call/use-close-screen";
import type { RootScreenProps } from "../navigation/routes";

const MAX_DIAL_TEXT_LENGTH = 32;

export function DialerScreen({ route }: RootScreenProps<"Dialer">) {
  const { startCall, blockedReason } = useStartCall();
  const closeScreen = useCloseScreen();
  const { extension, companySettings } = useMe().data ?? {};
  const { rowGap } = useKeypadLayout();
  const [dialText, setDialText] = useState(route.params?.number ?? "");
  const [chosenCallerId, setChosenCallerId] = useState<string>();
  const [isStarting, setIsStarting] = useState(false);
  const callerId =
    extension?.callerIds.find((id) => id === chosenCallerId) ?? extension?.defaultCallerId;
  const target = parseDialTarget(dialText, useRegionCode());
  const isColleague = useRemoteParty({ number: target.number }).colleagueId !== null;
  const isEmergency = target.kind === "emergency";
  const isBlocked = blockedReason !== null && !isEmergency;

  const appendKey = useCallback(
    (key: string) => setDialText((text) => (text + key).slice(0, MAX_DIAL_TEXT_LENGTH)),
    [],
  );

  function replaceDialText(text: string) {
    setDialText(normalizeDialText(text).slice(0, MAX_DIAL_TEXT_LENGTH));
  }

  async function callNumber({ isVideo }: { isVideo: boolean }) {
    setIsStarting(true);
    const options = { number: dialText, callerId: callerId ?? undefined, isVideo };
    const hasStarted = await startCall(options);
    setIsStarting(false);
    // Removes this screen from below the call screen, so that the call ends on Calls.
    if (hasStarted) closeScreen();
  }

  function renderHeader() {
    if (isBlocked) return <CallBlockedBanner className="mx-4" />;
    if (!callerId || isEmergency) return <View className="h-touch" />;
    const hasChoice = (extension?.callerIds.length ?? 0) > 1;
    return (
      <CallerIdPicker callerId={callerId} hasChoice={hasChoice} onSelect={setChosenCallerId} />
    );
  }

  function renderSuggestions() {
    if (dialText === "") return <RedialRow onSelect={replaceDialText} />;
    if (!isEmergency) return <DialMatches dialText={dialText} onSelect={replaceDialText} />;
    return (
      <Text
        role="alert"
        color="danger"
        maxFontSizeMultiplier={1.3}
        className="max-w-[260px] flex-1 self-center text-center"
      >
        Emergency calls go through your phone’s own dialer.
      </Text>
    );
  }

  return (
    <Screen className="pb-3">
      {renderHeader()}
      <DialDisplay dialText={dialText} onChange={replaceDialText} />
      {renderSuggestions()}
      <View className="items-center pt-2" style={{ gap: rowGap }}>
        <Keypad hasPlusKey onKeyPress={appendKey} />
        <DialActions
          hasNumber={dialText !== ""}
          hasVideoButton={isColleague && companySettings?.videoEnabled === true}
          isBlocked={isBlocked}
          isStarting={isStarting}
          onCall={callNumber}
          onDeleteDigit={() => setDialText((text) => text.slice(0, -1))}
          onClear={() => setDialText("")}
        />
      </View>
    </Screen>
  );
}
