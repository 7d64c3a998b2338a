import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useCallCommand } from "@/hooks/use-call-command";
import { useCallParty } from "@/hooks/use-calls";
import { useServices } from "@/hooks/use-services";
import type { ActiveCall } from "@/lib/calls/active-call";

interface ConsultationActionsProps {
  transferredCall: ActiveCall;
  consultationCall: ActiveCall;
}

export function ConsultationActions(props: ConsultationActionsProps) {
  const { transferredCall, consultationCall } = props;
  const { calls } = useServices();
  const transferee = useCallParty(transferredCall);
  const target = useCallParty(consultationCall);
  const completion = useCallCommand(() => calls.completeConsultation(transferredCall.id));
  const cancellation = useCallCommand(() => calls.cancelConsultation(transferredCall.id));

  return (
    <View className="gap-3 px-gutter pt-2">
      <Text variant="secondary" numberOfLines={2} className="text-center">
        Transferring {transferee.title} to {target.title}
      </Text>
      <Button
        label="Complete"
        icon="transfer"
        variant="call"
        haptic="success"
        isPending={completion.isPending}
        disabled={cancellation.isPending}
        onPress={() => completion.runCommand()}
      />
      <Button
        label="Cancel"
        icon="callEnd"
        variant="dangerTint"
        haptic="warning"
        isPending={cancellation.isPending}
        disabled={completion.isPending}
        onPress={() => cancellation.runCommand()}
      />
    </View>
  );
}
