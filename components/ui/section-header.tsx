import { View } from "react-native";

import { Text } from "./text";

export function SectionHeader({ title }: { title: string }) {
  return (
    <View className="px-gutter pb-1.5 pt-4">
      <Text role="heading" variant="secondary" weight="semibold">
        {title}
      </Text>
    </View>
  );
}
