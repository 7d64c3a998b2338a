import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { FakeWatchLink } from "@/dev/fakes/fake-watch-link";
import type { WatchReply } from "@/lib/watch/protocol";

import { WatchCallScreen, WatchHome, WatchMessage } from "./watch-screens";

function createCommand(fields: object) {
  return { requestId: crypto.randomUUID(), sentAt: Date.now(), ...fields };
}

/** Acts as the watch apps do: it knows the phone only through the protocol's messages. */
export function WatchPreview({ watchLink }: { watchLink: FakeWatchLink }) {
  const state = useStore(watchLink.store, (store) => store.state);
  const [isReachable, setIsReachable] = useState(true);
  const [error, setError] = useState<WatchReply["error"]>(null);
  const [exchange, setExchange] = useState("");

  async function sendCommand(fields: object) {
    const reply = await watchLink.sendCommand(createCommand(fields));
    setError(reply.error);
    setExchange(`${JSON.stringify(fields)} → ${reply.error?.code ?? "accepted"}`);
  }

  function renderScreen() {
    if (!isReachable) {
      return <WatchMessage title="Phone not reachable" text="Keep your phone nearby." />;
    }
    if (error) {
      return (
        <WatchMessage title="Deskline" text={error.message} onDismiss={() => setError(null)} />
      );
    }
    if (!state?.user) {
      return <WatchMessage title="Signed out" text="Sign in to Deskline on your phone." />;
    }
    const { user, favorites, call } = state;
    if (call) {
      const { callId } = call;
      return <WatchCallScreen call={call} onPress={(type) => sendCommand({ type, callId })} />;
    }
    const callColleague = (colleagueId: string) => sendCommand({ type: "call", colleagueId });
    return <WatchHome user={user} favorites={favorites} onCall={callColleague} />;
  }

  return (
    <View className="w-[240px] gap-3">
      <View className="h-[280px] overflow-hidden rounded-[52px] border-[12px] border-control bg-scrim">
        {renderScreen()}
      </View>
      <Button
        label={isReachable ? "Move out of range" : "Move into range"}
        variant="neutral"
        size="small"
        onPress={() => setIsReachable(!isReachable)}
      />
      <Button
        label="Answer an ended call"
        variant="neutral"
        size="small"
        onPress={() => sendCommand({ type: "answer", callId: crypto.randomUUID() })}
      />
      <Text variant="caption" color="foreground">
        {exchange}
      </Text>
    </View>
  );
}
