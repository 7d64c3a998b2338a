import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useCallCommand } from "@/hooks/use-call-command";
import { useIsOnline } from "@/hooks/use-is-online";
import { useServices } from "@/hooks/use-services";
import type { TransferTarget } from "@/hooks/use-transfer-targets";

interface TransferActionsProps {
  callId: string;
  target: TransferTarget;
}

export function TransferActions({ callId, target }: TransferActionsProps) {
  const { calls } = useServices();
  const isOnline = useIsOnline();
  const transfer = useCallCommand(() => calls.transferCall(callId, target.number));
  const consultation = useCallCommand(() => calls.startConsultation(callId, target));

  return (
    <View className="gap-3 border-t border-border px-4 py-3">
      <Text variant="secondary" numberOfLines={1} className="text-center">
        Transfer to{" "}
        <Text variant="secondary" weight="semibold" color="foreground">
          {target.title}
        </Text>
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Consult first"
          variant="secondary"
          className="grow"
          isPending={consultation.isPending}
          disabled={!isOnline || transfer.isPending}
          onPress={() => consultation.runCommand()}
        />
        <Button
          label="Transfer now"
          className="grow"
          isPending={transfer.isPending}
          disabled={!isOnline || consultation.isPending}
          onPress={() => transfer.runCommand()}
        />
      </View>
    </View>
  );
}
