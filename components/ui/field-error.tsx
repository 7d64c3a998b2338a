import { View } from "react-native";

import { useAnnouncement } from "@/hooks/use-announcement";

import { Icon } from "./icon";
import { Text } from "./text";

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View className="flex-row gap-1.5 px-1">
      <View className="pt-px">
        <Icon name="error" size={16} color="danger" />
      </View>
      <Text role="alert" aria-live="polite" variant="secondary" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
