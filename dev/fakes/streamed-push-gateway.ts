import type { Socket, Transport } from "@/lib/adapters/transport";

import { DEMO_SERVER_URL } from "../local-transport";
import { FakePushGateway } from "./fake-push-gateway";

const RECONNECT_DELAY_MS = 1_000;

export interface StreamedPush {
  payload: { type: string };
  title: string | null;
  body: string | null;
}

/** Receives the pushes that the dev server's fake sender records for this device. */
export class StreamedPushGateway extends FakePushGateway {
  private socket?: Socket;

  constructor(
    private readonly transport: Transport,
    private readonly onAlert?: (push: StreamedPush) => void,
  ) {
    super();
  }

  override async register(token: string) {
    await super.register(token);
    this.openStream(token);
  }

  override async unregister() {
    await super.unregister();
    this.socket?.close();
  }

  private openStream(token: string) {
    if (this.registeredToken !== token) return;
    const url = `${DEMO_SERVER_URL.replace(/^http/, "ws")}/dev/api/pushes/stream?token=${token}`;
    this.socket = this.transport.openSocket(this.transport.resolveUrl(url), {
      onOpen() {},
      onMessage: (frame) => this.deliverPush(JSON.parse(frame)),
      onClose: () => setTimeout(() => this.openStream(token), RECONNECT_DELAY_MS),
    });
  }

  private deliverPush(push: StreamedPush) {
    if (push.payload.type === "alert") this.onAlert?.(push);
    else this.emitIncomingCall(push.payload);
  }
}
