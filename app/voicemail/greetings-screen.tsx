import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { CardGroup } from "@/components/ui/card";
import { RadioRow } from "@/components/ui/card-row";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { QueryList } from "@/components/ui/query-list";
import { Screen } from "@/components/ui/screen";
import { SkeletonCardGroups } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { GreetingRow } from "@/components/voicemail/greeting-row";
import { useGreetings } from "@/hooks/use-greetings";
import { useIsOnline } from "@/hooks/use-is-online";
import { type Greeting, MAX_GREETING_COUNT } from "@/lib/voicemail/greetings";

import type { RootScreenProps } from "../navigation/routes";

const DEFAULT_GREETING_SCRIPT =
  "“The person you called is not available. Please leave a message after the tone.”";

export function GreetingsScreen({ navigation }: RootScreenProps<"Greetings">) {
  const { query, activation, deletion } = useGreetings();
  const isOnline = useIsOnline();
  const [playingId, setPlayingId] = useState<string | null>(null);
  const [greetingToDelete, setGreetingToDelete] = useState<Greeting | null>(null);
  const greetings = query.data ?? [];
  const isFull = greetings.length >= MAX_GREETING_COUNT;
  const isDefaultActive = !greetings.some(({ active }) => active);
  const isActivating = (id: string | null) => activation.isPending && activation.variables === id;

  function openRecorder() {
    setPlayingId(null);
    navigation.navigate("RecordGreeting");
  }

  function deleteGreeting() {
    if (!greetingToDelete) return;
    deletion.mutate(greetingToDelete, { onSettled: () => setGreetingToDelete(null) });
  }

  const header = query.data && (
    <View className="gap-6 px-4 pt-2">
      <Text color="muted" className="px-1">
        Callers hear the active greeting before they leave a message.
      </Text>
      <CardGroup footer={DEFAULT_GREETING_SCRIPT}>
        <RadioRow
          icon="voicemail"
          title="Default greeting"
          subtitle={isDefaultActive ? "Active" : undefined}
          isSelected={isDefaultActive}
          isPending={isActivating(null)}
          disabled={!isOnline}
          onPress={() => activation.mutate(null)}
        />
      </CardGroup>
    </View>
  );

  const renderGreetings = () => (
    <View className="px-4 pt-6">
      <CardGroup
        title="Your greetings"
        footer={isFull ? "To record another greeting, delete one first." : undefined}
      >
        {greetings.map((greeting) => (
          <GreetingRow
            key={greeting.id}
            greeting={greeting}
            isPlaying={playingId === greeting.id}
            isActivating={isActivating(greeting.id)}
            canEdit={isOnline}
            onPlayingChange={(isPlaying) => setPlayingId(isPlaying ? greeting.id : null)}
            onActivate={() => activation.mutate(greeting.id)}
            onDelete={() => setGreetingToDelete(greeting)}
          />
        ))}
      </CardGroup>
    </View>
  );

  return (
    <Screen className="pt-2">
      {/* The few greetings share one card, which is the list's only item. */}
      <QueryList
        query={query}
        items={greetings.length > 0 ? [greetings] : []}
        renderItem={renderGreetings}
        ListHeaderComponent={header}
        keyExtractor={() => "greetings"}
        skeleton={
          <View className="px-4">
            <SkeletonCardGroups />
          </View>
        }
        offlineMessage="Connect to change your greeting."
        emptyState={{
          icon: "microphone",
          title: "No greetings of your own",
          message: "Record one so that callers know they’ve reached you.",
        }}
      />
      <Button
        label="Record a greeting"
        icon="microphone"
        disabled={isFull}
        className="mx-4 mb-4 mt-2"
        onPress={openRecorder}
      />
      <ConfirmDialog
        isVisible={greetingToDelete !== null}
        title="Delete this greeting?"
        message={
          greetingToDelete?.active
            ? "Callers will hear the default greeting instead. This can’t be undone."
            : "This can’t be undone."
        }
        confirmLabel="Delete"
        isDestructive
        isPending={deletion.isPending}
        onConfirm={deleteGreeting}
        onCancel={() => setGreetingToDelete(null)}
      />
    </Screen>
  );
}
