import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { Banner } from "@/components/ui/banner";
import { CardGroup } from "@/components/ui/card";
import { PlayerRow } from "@/components/ui/player-row";
import { useCallAwarePlayer } from "@/hooks/use-call-aware-player";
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

  if (hasUrlError || player.status.state === "failed") {
    return (
      <Banner
        icon="warning"
        title="Couldn’t load the recording"
        className=""
        action={{ label: "Retry", onPress: onRetry }}
      />
    );
  }

  return (
    <CardGroup title="Recording">
      <PlayerRow player={player} />
    </CardGroup>
  );
}
