import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { CardGroup } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { IconTile } from "@/components/ui/icon-tile";
import { PlayerRow } from "@/components/ui/player-row";
import { Text } from "@/components/ui/text";
import { useCallAwarePlayer } from "@/hooks/use-call-aware-player";
import { useIsOnline } from "@/hooks/use-is-online";
import { useServices } from "@/hooks/use-services";
import { getSignedUrlQuery } from "@/lib/files/signed-url-query";

export function RecordingPlayer({ fileKey }: { fileKey: string }) {
  const services = useServices();
  const urlQuery = getSignedUrlQuery(services, fileKey);
  const { data: url, isError } = useQuery(urlQuery);
  const [attemptIndex, setAttemptIndex] = useState(0);

  /** The signed URL may have expired, so a retry starts from a new one. */
  function retryLoading() {
    void services.queryClient.resetQueries({ queryKey: urlQuery.queryKey });
    setAttemptIndex(attemptIndex + 1);
  }

  return <Player key={attemptIndex} url={url} hasUrlError={isError} onRetry={retryLoading} />;
}

interface PlayerProps {
  url?: string;
  hasUrlError: boolean;
  onRetry(): void;
}

function Player({ url, hasUrlError, onRetry }: PlayerProps) {
  const player = useCallAwarePlayer(url);
  const hasFailed = hasUrlError || player.status.state === "failed";
  return (
    <CardGroup title="Recording">
      {hasFailed ? <LoadFailureRow onRetry={onRetry} /> : <PlayerRow player={player} />}
    </CardGroup>
  );
}

function LoadFailureRow({ onRetry }: { onRetry(): void }) {
  if (!useIsOnline()) {
    return <CardRow icon="offline" iconColor="muted" title="Available when you’re online" />;
  }
  return (
    <View className="flex-row items-center gap-3 py-2.5 pl-4 pr-3">
      <IconTile icon="warning" color="warning" />
      <Text role="alert" className="flex-1">
        Couldn’t load the recording
      </Text>
      <Button label="Retry" variant="secondary" size="small" onPress={onRetry} />
    </View>
  );
}
