import type { AudioCache } from "@/lib/adapters/audio-cache";

import { MemoryAudioCache } from "../fakes/memory-audio-cache";

export function createPreviewAudioCache(): AudioCache {
  return new MemoryAudioCache(async (url) => {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`the audio download returned ${response.status}`);
    return URL.createObjectURL(await response.blob());
  });
}
