import { useQuery } from "@tanstack/react-query";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { CardGroup } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useElapsedSeconds } from "@/hooks/use-elapsed-seconds";
import { useRemoteParty } from "@/hooks/use-remote-party";
import { useServices } from "@/hooks/use-services";
import { useStartCall } from "@/hooks/use-start-call";
import type { Schemas } from "@/lib/api/types";
import { getParkedCallsQuery } from "@/lib/calls/parked-calls";
import { formatDuration } from "@/lib/format/duration";

/** Renders nothing while no call is parked. */
export function ParkedCallsSection() {
  const { data: parkedCalls = [] } = useQuery(getParkedCallsQuery(useServices().api));
  if (parkedCalls.length === 0) return null;
  return (
    <View className="px-4 pb-1 pt-2">
      <CardGroup title="Parked calls">
        {parkedCalls.map((parkedCall) => (
          <ParkedCallRow key={parkedCall.callId} parkedCall={parkedCall} />
        ))}
      </CardGroup>
    </View>
  );
}

function ParkedCallRow({ parkedCall }: { parkedCall: Schemas["ParkedCall"] }) {
  const { slot, parkedAt, parkedByName, remoteNumber, remoteName } = parkedCall;
  const { title } = useRemoteParty({ number: remoteNumber, name: remoteName });
  const { startCall, blockedReason } = useStartCall();
  const waitSec = useElapsedSeconds(Date.parse(parkedAt));

  return (
    <View className="min-h-[68px] flex-row items-center gap-3 px-3 py-2.5">
      <View className="min-h-touch min-w-touch items-center justify-center rounded-tile bg-warning/tint px-1.5">
        <Text weight="bold" color="warning" isTabular maxFontSizeMultiplier={1.3}>
          {slot}
        </Text>
      </View>
      <View accessible className="flex-1 gap-0.5">
        <Text variant="rowTitle" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="secondary" isTabular numberOfLines={1}>
          {formatDuration(waitSec)} · by {parkedByName}
        </Text>
      </View>
      <Button
        label="Pick up"
        aria-label={`Pick up ${title} from slot ${slot}`}
        variant="call"
        size="small"
        haptic="success"
        disabled={blockedReason !== null}
        onPress={() => startCall({ number: String(slot), name: title })}
      />
    </View>
  );
}
