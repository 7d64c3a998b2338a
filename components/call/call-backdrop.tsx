import { useId } from "react";
import { View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { useColors } from "@/hooks/use-colors";
import type { RemoteParty } from "@/lib/directory/remote-party";
import { getAvatarColor } from "@/lib/format/avatar-color";

const GLOW_OPACITY = 0.16;

/** A glow in the other party's avatar color, which tells two calls apart at a glance. */
export function CallBackdrop({ avatarId, name }: Pick<RemoteParty, "avatarId" | "name">) {
  const color = useColors()[name ? getAvatarColor(avatarId) : "muted"];
  const gradientId = useId();
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="0%" r="75%">
            <Stop offset="0" stopColor={color} stopOpacity={GLOW_OPACITY} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect x={-25} width={150} height={75} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
