import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { PresenceDot } from "@/components/ui/presence";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useOwnPresence } from "@/hooks/use-own-presence";
import type { Schemas } from "@/lib/api/types";
import { PRESENCE_LABELS } from "@/lib/directory/presence";
import { getInitials } from "@/lib/format/initials";

export function AccountCard({ me }: { me: Schemas["Me"] }) {
  const navigation = useNavigation();
  const presence = useOwnPresence();
  const { displayName, number } = me.extension;

  return (
    <Pressable
      accessibilityHint="Opens your status and forwarding"
      onPress={() => navigation.navigate("Status")}
      className="flex-row items-center gap-3 overflow-hidden rounded-card bg-primary-fill p-4"
    >
      <View className="absolute -right-16 -top-20 size-48 rounded-full bg-scrim/10" />
      <View className="absolute -right-6 -top-10 size-28 rounded-full bg-scrim/10" />
      <View className="size-14 items-center justify-center rounded-full bg-scrim/20">
        <Text aria-hidden variant="title" color="onFill" allowFontScaling={false}>
          {getInitials(displayName)}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="heading" weight="bold" color="onFill" numberOfLines={2}>
          {displayName}
        </Text>
        <Text variant="secondary" color="onFill" numberOfLines={2}>
          Ext. {number} · {me.companySettings.name}
        </Text>
        <View className="mt-1.5 flex-row items-center gap-1.5 max-w-full self-start rounded-full bg-surface px-2.5 py-1">
          <PresenceDot presence={presence} size={10} />
          <Text variant="caption" weight="semibold" color="foreground" className="shrink">
            {PRESENCE_LABELS[presence]}
          </Text>
        </View>
      </View>
      <Icon name="chevronRight" size={18} color="onFill" />
    </Pressable>
  );
}
