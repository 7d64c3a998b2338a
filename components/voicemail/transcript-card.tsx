import { View } from "react-native";

import { CardGroup } from "@/components/ui/card";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import type { Voicemail } from "@/lib/voicemail/voicemail";

export function TranscriptCard({ voicemail }: { voicemail: Voicemail }) {
  const { transcript, isTranscribing } = voicemail;
  const placeholder = isTranscribing ? "Transcribing…" : "Transcript not available";
  return (
    <CardGroup
      title="Transcript"
      footer={transcript ? "Transcribed automatically. Some words may be wrong." : undefined}
    >
      <View className="flex-row items-center gap-3 p-4">
        {isTranscribing && <Spinner />}
        <Text selectable color={transcript ? "foreground" : "muted"} className="flex-1">
          {transcript ?? placeholder}
        </Text>
      </View>
    </CardGroup>
  );
}
