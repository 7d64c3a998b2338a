import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { useCallParty } from "@/hooks/use-calls";
import type { ActiveCall } from "@/lib/calls/active-call";

import { CallPartyHeader } from "./call-party-header";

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
        isRinging={call.state === "dialing" || call.state === "ringing"}
      >
        {children}
        {call.queueName && call.queueName !== title && (
          <Badge icon="queues" label={call.queueName} />
        )}
      </CallPartyHeader>
    </View>
  );
}
