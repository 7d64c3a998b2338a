import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Pressable } from "@/components/ui/pressable";
import { SwipeRow } from "@/components/ui/swipe-row";
import { Text } from "@/components/ui/text";
import { useRemoteParty } from "@/hooks/use-remote-party";
import { useDeleteVoicemail } from "@/hooks/use-voicemail";
import { formatRowTimestamp } from "@/lib/format/date-time";
import { formatDuration, formatDurationInWords } from "@/lib/format/duration";
import type { Voicemail } from "@/lib/voicemail/voicemail";

export const VoicemailCard = memo(function VoicemailCard({ voicemail }: { voicemail: Voicemail }) {
  const navigation = useNavigation();
  const party = useRemoteParty({ number: voicemail.fromNumber, name: voicemail.fromName });
  const deletion = useDeleteVoicemail();
  const { id: voicemailId, read, durationSec } = voicemail;
  const timestamp = formatRowTimestamp(voicemail.receivedAt);
  const preview = voicemail.isTranscribing ? "Transcribing…" : voicemail.transcript;
  const labelParts = [party.title, read ? "Read" : "Unread", formatDurationInWords(durationSec)];

  return (
    <View className="mb-2.5">
      <SwipeRow
        title="Delete"
        icon="delete"
        isDestructive
        onSwipe={() => deletion.mutate(voicemail)}
      >
        <Card className={`mx-4 ${read ? "" : "border-primary/40"}`}>
          <Pressable
            aria-label={[...labelParts, timestamp].join(", ")}
            accessibilityHint={preview ?? undefined}
            feedback="highlight"
            className="gap-2.5 p-3.5"
            onPress={() => navigation.navigate("VoicemailDetails", { voicemailId })}
          >
            <View className="flex-row items-center gap-3 pr-14">
              <Avatar id={party.avatarId} name={party.name} />
              <View className="flex-1">
                <View className="flex-row items-center gap-1.5">
                  {!read && <View className="size-2 rounded-full bg-primary" />}
                  <Text
                    variant="rowTitle"
                    weight={read ? "medium" : "bold"}
                    numberOfLines={1}
                    className="shrink"
                  >
                    {party.title}
                  </Text>
                </View>
                <Text variant="secondary" isTabular>
                  {timestamp} · {formatDuration(durationSec)}
                </Text>
              </View>
            </View>
            {preview && (
              <Text
                color={read || voicemail.isTranscribing ? "muted" : "foreground"}
                numberOfLines={2}
              >
                {preview}
              </Text>
            )}
          </Pressable>
          <IconButton
            icon="play"
            label={`Play voicemail from ${party.title}`}
            variant={read ? "secondary" : "primary"}
            haptic="light"
            className="absolute right-3.5 top-3.5"
            onPress={() =>
              navigation.navigate("VoicemailDetails", { voicemailId, shouldPlay: true })
            }
          />
        </Card>
      </SwipeRow>
    </View>
  );
});
