import { Card } from "@/components/ui/card";
import { PlayerRow } from "@/components/ui/player-row";
import { useCallAwarePlayer } from "@/hooks/use-call-aware-player";

export function DraftPlayer({ uri, durationSec }: { uri: string; durationSec: number }) {
  const player = useCallAwarePlayer(uri);
  // A recorder may write no duration into its file.
  const status = { ...player.status, durationSec };
  return (
    <Card>
      <PlayerRow player={{ ...player, status }} />
    </Card>
  );
}
