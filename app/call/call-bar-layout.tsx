import type { ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { ReturnToCallBar } from "@/components/call/return-to-call-bar";
import { useCalls } from "@/hooks/use-calls";
import { useServices } from "@/hooks/use-services";
import { findForegroundCall } from "@/lib/calls/active-call";

interface CallBarLayoutProps {
  /** Without a header above it, the bar takes over the screen's top inset. */
  hasHeader: boolean;
  children: ReactNode;
}

/** Puts the return-to-call bar above a screen while a call is in progress. */
export function CallBarLayout({ hasHeader, children }: CallBarLayoutProps) {
  const { navigation } = useServices();
  const call = useCalls(({ calls }) => findForegroundCall(calls));
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      {call && (
        <View style={{ paddingTop: hasHeader ? 0 : insets.top }}>
          <ReturnToCallBar call={call} onPress={() => navigation.openRoute("ActiveCall")} />
        </View>
      )}
      <SafeAreaInsetsContext value={call ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}
