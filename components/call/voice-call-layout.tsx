import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCallParty } from "@/hooks/use-calls";
import type { ActiveCall } from "@/lib/calls/active-call";

import { CallBackdrop } from "./call-backdrop";

interface VoiceCallLayoutProps {
  call: ActiveCall;
  topBar?: ReactNode;
  children: ReactNode;
}

/** Scrolls only when a large font size makes the content taller than the screen. */
export function VoiceCallLayout({ call, topBar, children }: VoiceCallLayoutProps) {
  const { avatarId, name } = useCallParty(call);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{ paddingTop: top, paddingBottom: bottom }}>
      <CallBackdrop avatarId={avatarId} name={name} />
      {topBar}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ flexGrow: 1 }}>
        <View className="grow gap-2 pb-4">{children}</View>
      </ScrollView>
    </View>
  );
}
