import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Screen } from "@/components/ui/screen";
import { useCallParty } from "@/hooks/use-calls";
import type { ActiveCall } from "@/lib/calls/active-call";

import { CallPartyHeader } from "./call-party-header";

interface VoiceCallLayoutProps {
  topBar?: ReactNode;
  children: ReactNode;
}

/** Scrolls only when a large font size makes the content taller than the screen. */
export function VoiceCallLayout({ topBar, children }: VoiceCallLayoutProps) {
  return (
    <Screen edges={["top", "bottom"]}>
      {topBar}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ flexGrow: 1 }}>
        <View className="grow gap-2 pb-4">{children}</View>
      </ScrollView>
    </Screen>
  );
}

interface CallIdentityProps {
  call: ActiveCall;
  isCompact?: boolean;
  children: ReactNode;
}

/** The other party, centered in the space that the controls leave. */
export function CallIdentity({ call, isCompact, children }: CallIdentityProps) {
  const { avatarId, name, title, formattedNumber } = useCallParty(call);
  return (
    <View className="grow justify-center px-gutter py-1">
      <CallPartyHeader
        avatarId={avatarId}
        name={name}
        title={title}
        subtitle={name && formattedNumber}
        isCompact={isCompact}
      >
        {children}
        {call.queueName && <Badge icon="queues" label={call.queueName} />}
      </CallPartyHeader>
    </View>
  );
}
