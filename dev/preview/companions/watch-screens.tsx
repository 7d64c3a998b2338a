import { ScrollView, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { PresenceText } from "@/components/ui/presence";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import type { WatchCall, WatchPerson } from "@/lib/watch/protocol";

export function WatchMessage(props: { title: string; text: string; onDismiss?(): void }) {
  return (
    <View className="flex-1 items-center justify-center gap-2 p-3">
      <Text variant="heading" className="text-center">
        {props.title}
      </Text>
      <Text variant="secondary" className="text-center">
        {props.text}
      </Text>
      {props.onDismiss && <Button label="OK" size="small" onPress={props.onDismiss} />}
    </View>
  );
}

function PersonLabel({ person }: { person: WatchPerson }) {
  return (
    <View className="flex-1">
      <Text variant="rowTitle" numberOfLines={1}>
        {person.name}
      </Text>
      <PresenceText presence={person.presence} />
    </View>
  );
}

interface WatchHomeProps {
  user: WatchPerson;
  favorites: WatchPerson[];
  onCall(colleagueId: string): void;
}

export function WatchHome({ user, favorites, onCall }: WatchHomeProps) {
  return (
    <ScrollView contentContainerClassName="gap-1.5 p-3">
      <View className="flex-row px-2 pb-1 pt-2">
        <PersonLabel person={user} />
      </View>
      <Text variant="caption" className="px-2">
        {favorites.length > 0
          ? "Favorites"
          : "Star colleagues on your phone to call them from here."}
      </Text>
      {favorites.map((favorite) => (
        <Pressable
          key={favorite.id}
          aria-label={`Call ${favorite.name}`}
          className="flex-row items-center gap-1 rounded-input bg-control p-2"
          onPress={() => onCall(favorite.id)}
        >
          <PersonLabel person={favorite} />
          <Icon name="call" size={18} color="success" />
        </Pressable>
      ))}
    </ScrollView>
  );
}

const CALL_BUTTON_LABELS = { decline: "Decline", answer: "Answer", hang_up: "End call" };

type CallCommandType = keyof typeof CALL_BUTTON_LABELS;

export function WatchCallScreen(props: { call: WatchCall; onPress(type: CallCommandType): void }) {
  const types: CallCommandType[] = props.call.isIncoming ? ["decline", "answer"] : ["hang_up"];
  return (
    <View className="flex-1 items-center p-4 pt-9">
      <Text variant="heading" numberOfLines={2} className="text-center">
        {props.call.name}
      </Text>
      <Text variant="secondary">{props.call.statusLabel}</Text>
      <View className="mt-auto flex-row gap-7">
        {types.map((type) => (
          <Pressable
            key={type}
            aria-label={CALL_BUTTON_LABELS[type]}
            className={`h-14 w-14 items-center justify-center rounded-full ${type === "answer" ? "bg-success-fill" : "bg-danger-fill"}`}
            onPress={() => props.onPress(type)}
          >
            <Icon name={type === "answer" ? "call" : "callEnd"} size={26} color="onFill" />
          </Pressable>
        ))}
      </View>
    </View>
  );
}
