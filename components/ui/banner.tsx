import { View } from "react-native";

import { getTint, useColors, type ColorToken } from "@/hooks/use-colors";
import { useIsOnline } from "@/hooks/use-is-online";
import { useScaledWidth } from "@/hooks/use-scaled-width";

import { Icon, type IconName } from "./icon";
import { Pressable } from "./pressable";
import { Text } from "./text";

/** A banner also sits on screens that do not scroll, such as the Dialer. */
const MAX_FONT_SCALE = 1.4;
/** Below this width, a word of the text would not fit beside the action. */
const MIN_WIDTH_FOR_INLINE_ACTION = 280;

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  color?: ColorToken;
  action?: { label: string; onPress: () => void };
  /** Replaces the default margins, which suit the top of a list. */
  className?: string;
}

export function Banner({
  icon,
  title,
  message,
  color = "warning",
  action,
  className = "mx-4 mb-2",
}: BannerProps) {
  const backgroundColor = getTint(useColors()[color]);
  const isActionInline = useScaledWidth() >= MIN_WIDTH_FOR_INLINE_ACTION;
  return (
    <View
      className={`rounded-input ${isActionInline ? "flex-row" : "flex-col"} ${className}`}
      style={{ backgroundColor }}
    >
      <View
        className={`min-h-touch shrink grow flex-row items-center gap-3 pl-3.5 ${action && isActionInline ? "basis-0 pr-3" : "pr-3.5"}`}
      >
        <Icon name={icon} size={20} color={color} />
        <View accessible role="alert" aria-live="polite" className="flex-1 py-2.5">
          <Text
            variant="secondary"
            weight="semibold"
            color="foreground"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
          {message ? (
            <Text variant="secondary" color="foreground" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {action && (
        <Pressable
          className="min-h-touch items-end justify-center pl-1 pr-3.5"
          onPress={action.onPress}
        >
          <Text
            variant="secondary"
            weight="bold"
            color={color}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

/** Renders nothing while the phone is online. */
export function OfflineBanner(props: Pick<BannerProps, "message" | "className">) {
  const isOnline = useIsOnline();
  return isOnline ? null : <Banner icon="offline" color="muted" title="No connection" {...props} />;
}
