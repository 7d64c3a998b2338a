import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useCallParty } from "@/hooks/use-calls";
import type { ActiveCall } from "@/lib/calls/active-call";

import { CallStatusText } from "./call-status-text";

export function ReturnToCallBar({ call, onPress }: { call: ActiveCall; onPress(): void }) {
  const { title } = useCallParty(call);
  return (
    <Pressable
      aria-label={`Return to call with ${title}`}
      className={`mx-4 my-1 min-h-touch flex-row items-center gap-2 rounded-full pl-4 pr-2.5 ${call.isHeld ? "bg-amber" : "bg-mint"}`}
      onPress={onPress}
    >
      <Icon name={getIconName(call)} size={18} color="onMint" />
      <Text weight="semibold" color="onMint" numberOfLines={1} className="flex-1">
        {title}
      </Text>
      {(call.isRecording || call.isRemoteRecording) && (
        <View className="rounded-md bg-danger-fill px-1.5 py-0.5">
          <Text variant="caption" weight="bold" color="onFill" maxFontSizeMultiplier={1.3}>
            REC
          </Text>
        </View>
      )}
      <CallStatusText call={call} variant="body" color="onMint" maxFontSizeMultiplier={1.3} />
      <Icon name="chevronRight" size={18} color="onMint" />
    </Pressable>
  );
}

function getIconName({ isHeld, isMuted, isCameraEnabled }: ActiveCall) {
  if (isHeld) return "pause";
  if (isMuted) return "microphoneOff";
  return isCameraEnabled ? "video" : "call";
}
