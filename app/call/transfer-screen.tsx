import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";

import { TransferPicker } from "@/components/call/transfer-picker";
import { ThemeProvider } from "@/components/ui/theme-provider";
import { useCalls } from "@/hooks/use-calls";

import type { RootScreenProps } from "../navigation/routes";
import { useCloseScreen } from "./use-close-screen";

export function TransferScreen({ route }: RootScreenProps<"Transfer">) {
  const call = useCalls(({ calls }) => calls.find(({ id }) => id === route.params.callId));
  const closeScreen = useCloseScreen();
  // The call is transferred, consulted about, or hung up by the other party.
  const isFinished = !call || call.state === "consulting";

  useEffect(() => {
    if (isFinished) closeScreen();
  }, [isFinished, closeScreen]);

  return (
    <ThemeProvider scheme="dark" className="flex-1 bg-background">
      <StatusBar style="light" />
      {call && <TransferPicker call={call} onClose={closeScreen} />}
    </ThemeProvider>
  );
}
