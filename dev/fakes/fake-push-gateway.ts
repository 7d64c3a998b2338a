import type { PushGateway, PushToken } from "@/lib/adapters/push-gateway";
import { createListeners } from "@/lib/listeners";

import { EventQueue } from "./event-queue";

/** Issues the registration's `token` as its push token. */
export class FakePushGateway implements PushGateway {
  registeredToken: string | null = null;
  private readonly tokenListeners = createListeners<[PushToken]>();
  private readonly payloads = new EventQueue<unknown>();

  async register(token: string) {
    this.registeredToken = token;
    this.emitPushToken(token);
  }

  async unregister() {
    this.registeredToken = null;
  }

  onPushToken(handler: (pushToken: PushToken) => void) {
    return this.tokenListeners.add(handler);
  }

  onIncomingCall(handler: (payload: unknown) => void) {
    return this.payloads.subscribe(handler);
  }

  emitPushToken(token: string) {
    this.tokenListeners.emit({ kind: "fcm", token, environment: "production" });
  }

  emitIncomingCall(payload: unknown) {
    this.payloads.emit(payload);
  }
}
