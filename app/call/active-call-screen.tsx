import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { Keyboard } from "react-native";

import { EndedCallView } from "@/components/call/ended-call-view";
import { LiveCallView } from "@/components/call/live-call-view";
import { ThemeProvider } from "@/components/ui/theme-provider";
import { useCalls } from "@/hooks/use-calls";
import { findForegroundCall } from "@/lib/calls/active-call";

import type { RootScreenProps } from "../navigation/routes";
import { useCloseScreen } from "./use-close-screen";

export function ActiveCallScreen({ navigation }: RootScreenProps<"ActiveCall">) {
  const call = useCalls(({ calls }) => findForegroundCall(calls));
  const endedCall = useCalls((state) => state.endedCall);
  const isFocused = useIsFocused();
  const closeScreen = useCloseScreen();

  // A call can be answered while the user types, and the keyboard would cover the End button.
  useEffect(() => {
    if (isFocused) Keyboard.dismiss();
  }, [isFocused]);

  function renderContent() {
    if (!call) return endedCall && <EndedCallView call={endedCall} onClose={closeScreen} />;
    return (
      <LiveCallView
        key={call.id}
        call={call}
        onHide={closeScreen}
        onOpenTransfer={() => navigation.navigate("Transfer", { callId: call.id })}
      />
    );
  }

  return (
    <ThemeProvider scheme="dark" className="flex-1 bg-background">
      {isFocused && <StatusBar style="light" />}
      {renderContent()}
    </ThemeProvider>
  );
}
