import { View } from "react-native";
import { useStore } from "zustand";

import { CallBackdrop } from "@/components/call/call-backdrop";
import { CallButton } from "@/components/call/call-button";
import { CallPartyHeader } from "@/components/call/call-party-header";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { ThemeProvider } from "@/components/ui/theme-provider";
import { formatPhoneNumber } from "@/lib/phone-number/format-phone-number";

import type { FakeSystemCallUi } from "../fakes/fake-system-call-ui";

const DEMO_REGION_CODE = "US";

/** Simulates the call screen of iOS and Android, which no app draws. */
export function IncomingCallScreen({ systemCallUi }: { systemCallUi: FakeSystemCallUi }) {
  const calls = useStore(systemCallUi.store, (state) => state.calls);
  const call = calls.find(({ state }) => state === "ringing");
  if (!call) return null;
  const { callId, number, displayName, isVideo } = call;
  const formattedNumber = number && formatPhoneNumber(number, DEMO_REGION_CODE);
  const name = number && formattedNumber !== displayName ? displayName : null;
  const hasOtherCall = calls.some(({ state }) => state !== "ringing");

  return (
    <View role="dialog" aria-label="Incoming call" className="absolute inset-0">
      <ThemeProvider scheme="dark">
        <Screen edges={["top", "bottom"]} className="px-gutter pb-10 pt-6">
          <View className="flex-1 justify-center">
            <CallPartyHeader
              avatarId={number ?? callId}
              name={name}
              title={displayName}
              subtitle={name && formattedNumber}
              isRinging
            >
              <Text variant="heading" weight="medium" color="success">
                {isVideo ? "Deskline video call" : "Deskline call"}
              </Text>
            </CallPartyHeader>
          </View>
          <View className="flex-1 flex-row items-end justify-between">
            <CallButton
              icon="callEnd"
              label="Decline"
              variant="end"
              onPress={() => systemCallUi.emit({ type: "end", callId })}
            />
            <CallButton
              icon={isVideo ? "video" : "call"}
              label={hasOtherCall ? "Hold and answer" : "Answer"}
              variant="answer"
              onPress={() => systemCallUi.emit({ type: "answer", callId })}
            />
          </View>
        </Screen>
        <CallBackdrop avatarId={number ?? callId} name={name} />
      </ThemeProvider>
    </View>
  );
}
