import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";

import { AudioScrubber } from "@/components/ui/audio-scrubber";
import { Banner } from "@/components/ui/banner";
import { CardGroup } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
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
  const { status, isPlaying, hasCall, play, pause, seekTo } = useCallAwarePlayer(url);

  if (hasUrlError || status.state === "failed") {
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
      <View className="flex-row items-center gap-4 px-4 pb-3 pt-2">
        <IconButton
          icon={isPlaying ? "pause" : "play"}
          label={isPlaying ? "Pause recording" : "Play recording"}
          variant="primary"
          size={48}
          disabled={hasCall}
          isPending={status.state === "loading"}
          onPress={isPlaying ? pause : play}
        />
        <AudioScrubber status={status} onSeek={seekTo} />
      </View>
    </CardGroup>
  );
}
