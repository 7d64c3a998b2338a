import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useCallCommand } from "@/hooks/use-call-command";
import { useCallParty } from "@/hooks/use-calls";
import { useServices } from "@/hooks/use-services";
import type { ActiveCall } from "@/lib/calls/active-call";

import { CallStatusText } from "./call-status-text";

/** The call that is not in the foreground. */
export function HeldCallCard({ call }: { call: ActiveCall }) {
  const { calls } = useServices();
  const { avatarId, name, title } = useCallParty(call);
  const swap = useCallCommand(() => calls.resumeCall(call.id));

  return (
    <View className="mx-4 min-h-[60px] flex-row items-center gap-3 rounded-card border border-muted/30 bg-surface py-2 pl-3 pr-2">
      <Avatar id={avatarId} name={name} size={40} />
      <View className="flex-1">
        <Text variant="rowTitle" numberOfLines={1}>
          {title}
        </Text>
        <CallStatusText call={call} variant="secondary" />
      </View>
      {call.state === "held" && (
        <Button
          label="Swap"
          icon="swap"
          variant="neutral"
          size="small"
          haptic="medium"
          isPending={swap.isPending}
          onPress={() => swap.runCommand()}
        />
      )}
    </View>
  );
}
