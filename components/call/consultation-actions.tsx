import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useCallCommand } from "@/hooks/use-call-command";
import { useServices } from "@/hooks/use-services";

/** `callId` is the held call that the user is about to transfer. */
export function ConsultationActions({ callId }: { callId: string }) {
  const { calls } = useServices();
  const completion = useCallCommand(() => calls.completeConsultation(callId));
  const cancellation = useCallCommand(() => calls.cancelConsultation(callId));

  return (
    <View className="gap-3 px-gutter pt-2">
      <Text variant="secondary" className="text-center">
        Complete connects them and ends your call.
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
