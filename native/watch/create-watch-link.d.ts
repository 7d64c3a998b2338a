import type { WatchLink } from "@/lib/adapters/watch-link";

/** Each platform has its own watch transport, and its own implementation of this function. */
export function createWatchLink(): WatchLink;
