import { View } from "react-native";

import { type ContactTarget, useContactActions } from "@/components/directory/use-contact-actions";
import { useSmsAction } from "@/components/directory/use-sms-action";
import { Button } from "@/components/ui/button";

/** Call back, beside a chat with a colleague or an SMS to anyone else. */
export function ReplyButtons(target: ContactTarget) {
  const { call, message } = useContactActions(target);
  const sms = useSmsAction(target.number);
  const textAction = message ?? sms;

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        label="Call back"
        icon="call"
        variant="call"
        haptic="success"
        disabled={call.disabled}
        className="grow"
        onPress={call.onPress}
      />
      {textAction && (
        <Button
          label={textAction.title}
          icon={textAction.icon}
          variant="secondary"
          isPending={textAction.isPending}
          className="grow"
          onPress={textAction.onPress}
        />
      )}
    </View>
  );
}
