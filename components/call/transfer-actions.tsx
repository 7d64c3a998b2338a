import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useCallCommand } from "@/hooks/use-call-command";
import { useServices } from "@/hooks/use-services";
import type { TransferTarget } from "@/hooks/use-transfer-targets";

interface TransferActionsProps {
  callId: string;
  target: TransferTarget;
}

export function TransferActions({ callId, target }: TransferActionsProps) {
  const { calls } = useServices();
  const transfer = useCallCommand(() => calls.transferCall(callId, target.number));
  const consultation = useCallCommand(() => calls.startConsultation(callId, target));

  return (
    <View className="gap-3 border-t border-border p-3">
      <Text variant="secondary" numberOfLines={1} className="text-center">
        To {target.title}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Consult first"
          variant="secondary"
          className="grow"
          isPending={consultation.isPending}
          disabled={transfer.isPending}
          onPress={() => consultation.runCommand()}
        />
        <Button
          label="Transfer now"
          className="grow"
          isPending={transfer.isPending}
          disabled={consultation.isPending}
          onPress={() => transfer.runCommand()}
        />
      </View>
    </View>
  );
}
