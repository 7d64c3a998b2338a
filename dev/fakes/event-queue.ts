import { createListeners } from "@/lib/listeners";

/** Holds events until the first listener subscribes, as native code does until JavaScript loads. */
export class EventQueue<Event> {
  private readonly listeners = createListeners<[Event]>();
  private queuedEvents: Event[] | null = [];

  subscribe(listener: (event: Event) => void): () => void {
    const queuedEvents = this.queuedEvents ?? [];
    this.queuedEvents = null;
    const unsubscribe = this.listeners.add(listener);
    queuedEvents.forEach((event) => listener(event));
    return unsubscribe;
  }

  emit(event: Event): void {
    if (this.queuedEvents) this.queuedEvents.push(event);
    else this.listeners.emit(event);
  }
}
