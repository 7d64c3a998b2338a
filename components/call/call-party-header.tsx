import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";

import { RingingPulse } from "./ringing-pulse";

const MIN_HEIGHT_FOR_AVATAR = 660;
const MAX_LARGE_TITLE_LENGTH = 24;

export interface CallPartyHeaderProps {
  avatarId: string;
  /** Gives the avatar its initials. `null` for a party that is only a number. */
  name: string | null;
  title: string;
  subtitle: string | null;
  /** Leaves out the avatar, for a layout that needs its space. */
  isCompact?: boolean;
  isRinging?: boolean;
  /** The status below the name. */
  children?: ReactNode;
}

export function CallPartyHeader(props: CallPartyHeaderProps) {
  const { avatarId, name, title, subtitle, isCompact = false, isRinging, children } = props;
  const { height, fontScale } = useWindowDimensions();
  const hasAvatar = height / fontScale >= MIN_HEIGHT_FOR_AVATAR && !isCompact;
  return (
    <View className="items-center gap-1">
      {hasAvatar && (
        <View className="mb-3">
          {isRinging && <RingingPulse />}
          <Avatar id={avatarId} name={name} size={96} />
        </View>
      )}
      <Text
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? "title" : "callerName"}
        weight="semibold"
        numberOfLines={2}
        className="text-center"
      >
        {title}
      </Text>
      {subtitle ? (
        <Text color="muted" numberOfLines={1} className="text-center">
          {subtitle}
        </Text>
      ) : null}
      <View className="mt-1 items-center gap-2">{children}</View>
    </View>
  );
}
