import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { getAudioFileQuery } from "@/lib/voicemail/audio-file-query";

import { useAudioPlayer } from "./use-audio-player";
import { useHasCall } from "./use-calls";
import { useServices } from "./use-services";

/** A player that pauses for a call. With `shouldAutoplay` it starts as soon as it has a `uri`. */
export function useCallAwarePlayer(uri: string | undefined, shouldAutoplay = false) {
  const player = useAudioPlayer(uri ? { url: uri } : null);
  const hasCall = useHasCall();
  const isPlaying = player.status.state === "playing";
  const pause = useEffectEvent(player.pause);
  const autoplay = useEffectEvent(() => shouldAutoplay && !hasCall && player.play());

  // On iOS, expo-audio resumes a player that the ringtone interrupted when the call is answered.
  useEffect(() => {
    if (hasCall) pause();
  }, [hasCall, isPlaying]);

  useEffect(() => {
    if (uri) void autoplay();
  }, [uri]);

  return { ...player, hasCall, isPlaying };
}

/** Plays a voicemail or a greeting from the audio cache, downloading it if needed. */
export function useStoredAudioPlayer(fileKey: string, shouldAutoplay: boolean) {
  const services = useServices();
  const query = getAudioFileQuery(services, fileKey);
  const { data: uri, isError } = useQuery(query);
  const player = useCallAwarePlayer(uri, shouldAutoplay);

  /** Forgets the cached copy, which may be damaged. The next player downloads it again. */
  function discardCopy() {
    services.adapters.audioCache.deleteFile(fileKey);
    services.queryClient.removeQueries({ queryKey: query.queryKey });
  }

  return { ...player, hasFailed: isError || player.status.state === "failed", discardCopy };
}
