import { useWindowDimensions, View } from "react-native";

import type { ColorToken } from "@/hooks/use-colors";

import { Button } from "./button";
import type { IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { Text } from "./text";

const MIN_TALL_WINDOW_HEIGHT = 800;

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  color?: ColorToken;
  action?: { label: string; onPress: () => void; isPending?: boolean };
}

export function EmptyState({ icon, title, message, color, action }: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  // A list does not stretch its placeholder, so the padding is what brings it toward the middle.
  const paddingVertical = height / fontScale >= MIN_TALL_WINDOW_HEIGHT ? 88 : 32;
  return (
    <View className="grow items-center justify-center gap-2 px-8" style={{ paddingVertical }}>
      <IconTile icon={icon} color={color} size={72} />
      <Text role="heading" variant="heading" className="mt-3 text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="max-w-[300px] text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button variant="secondary" size="small" className="mt-3 min-w-28" {...action} />}
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  message?: string;
  isRetrying?: boolean;
  onRetry: () => void;
}

export function ErrorState({
  title = "Couldn’t load this",
  message = "Your company’s server didn’t respond as expected. Try again in a moment.",
  isRetrying,
  onRetry,
}: ErrorStateProps) {
  return (
    <EmptyState
      icon="warning"
      color="warning"
      title={title}
      message={message}
      action={{ label: "Retry", onPress: onRetry, isPending: isRetrying }}
    />
  );
}
