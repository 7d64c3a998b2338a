import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { getTint, useColors } from "@/hooks/use-colors";

import { useContactActions, type ContactTarget } from "./use-contact-actions";
import { useSmsAction } from "./use-sms-action";

/** The row of call, video and message tiles on a details screen. */
export function ActionTiles(target: ContactTarget) {
  const colors = useColors();
  const { call, video, message } = useContactActions(target);
  const sms = useSmsAction(target.number);
  const actions = [call, video, message, sms].filter((action) => action !== null);

  return (
    <View className="flex-row gap-2.5">
      {actions.map(
        ({ title, icon, iconColor = "primary", haptic, disabled, isPending, onPress }) => (
          <Pressable
            key={title}
            aria-label={title}
            aria-busy={isPending}
            disabled={disabled || isPending}
            haptic={haptic}
            className={`min-h-[76px] flex-1 items-center justify-center gap-1.5 rounded-card p-2 ${disabled ? "opacity-40" : ""}`}
            style={{ backgroundColor: getTint(colors[iconColor]) }}
            onPress={onPress}
          >
            <View className="h-6 justify-center">
              {isPending ? (
                <Spinner color={iconColor} />
              ) : (
                <Icon name={icon} size={24} color={iconColor} />
              )}
            </View>
            <Text
              variant="secondary"
              weight="semibold"
              color={iconColor}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
          </Pressable>
        ),
      )}
    </View>
  );
}
