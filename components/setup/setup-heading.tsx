import { View } from "react-native";

import { Text } from "@/components/ui/text";

export function SetupHeading({ title, message }: { title: string; message: string }) {
  return (
    <View className="gap-2">
      <Text role="heading" variant="largeTitle">
        {title}
      </Text>
      <Text variant="rowTitle" weight="regular" color="muted">
        {message}
      </Text>
    </View>
  );
}
