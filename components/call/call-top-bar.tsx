import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import type { ActiveCall } from "@/lib/calls/active-call";

import { NetworkIndicator } from "./network-indicator";

interface CallTopBarProps {
  call: ActiveCall;
  onHide(): void;
}

export function CallTopBar({ call, onHide }: CallTopBarProps) {
  return (
    <View className="min-h-touch flex-row items-center pl-2 pr-gutter">
      <View className="flex-1 items-start">
        <IconButton icon="chevronDown" label="Hide call" color="foreground" onPress={onHide} />
      </View>
      {(call.isRecording || call.isRemoteRecording) && (
        <View
          accessible
          role="status"
          aria-live="polite"
          className="flex-row items-center gap-1.5 rounded-full bg-danger-fill px-3 py-1"
        >
          <View className="size-2 rounded-full bg-on-fill" />
          <Text variant="secondary" weight="semibold" color="onFill" maxFontSizeMultiplier={1.2}>
            {call.isRecording ? "Recording" : "Being recorded"}
          </Text>
        </View>
      )}
      <View className="flex-1 items-end">
        <NetworkIndicator callId={call.id} />
      </View>
    </View>
  );
}
