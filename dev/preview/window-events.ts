/** Calls `listener` for each of the window's events in `types`. Returns an unsubscribe function. */
export function subscribeToWindow(types: string[], listener: (event: Event) => void): () => void {
  const controller = new AbortController();
  for (const type of types) window.addEventListener(type, listener, { signal: controller.signal });
  return () => controller.abort();
}
