import { useEffect, useRef, useState } from "react";

import type { AudioPlayer, AudioPlayerStatus, AudioSource } from "@/lib/adapters/audio-playback";

import { useAdapters } from "./use-services";

const INITIAL_STATUS: AudioPlayerStatus = { state: "loading", positionSec: 0, durationSec: 0 };

/** Loads `source` until it changes by value or the component unmounts. `null` loads nothing. */
export function useAudioPlayer(source: AudioSource | null) {
  const { audioPlayback } = useAdapters();
  const playerRef = useRef<AudioPlayer | null>(null);
  const [status, setStatus] = useState(INITIAL_STATUS);
  const sourceJson = source && JSON.stringify(source);

  useEffect(() => {
    if (!sourceJson) return;
    const player = audioPlayback.createPlayer(JSON.parse(sourceJson), setStatus);
    playerRef.current = player;
    return () => {
      player.release();
      playerRef.current = null;
      setStatus(INITIAL_STATUS);
    };
  }, [audioPlayback, sourceJson]);

  async function play() {
    if (status.state === "finished") await playerRef.current?.seekTo(0);
    playerRef.current?.play();
  }

  return {
    status,
    play,
    pause: () => playerRef.current?.pause(),
    seekTo: (positionSec: number) => playerRef.current?.seekTo(positionSec),
    setRate: (rate: number) => playerRef.current?.setRate(rate),
  };
}
