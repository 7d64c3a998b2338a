import type { FakeBackend } from "@/dev/fake-backend/fake-backend";
import { FakeApiError } from "@/dev/fake-backend/router";
import type { Socket, SocketHandlers } from "@/lib/adapters/transport";
import type { ClientEvent, ServerEvent } from "@/lib/realtime/events";

const ABNORMAL_CLOSE_CODE = 1006;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/** The server's end of the app's WebSocket. It authenticates, answers pings and replays events. */
export class WebSocketStub {
  readonly openedUrls: string[] = [];
  readonly receivedEvents: ClientEvent[] = [];
  /** Refuses new connections. */
  isRefusing = false;
  /** Discards the frames to the app without closing, as a dead network path does. */
  isDroppingFrames = false;
  private handlers?: SocketHandlers;
  private isAuthenticated = false;

  constructor(private readonly backend: FakeBackend) {
    backend.router.serverEvents.add((event) => this.emit(event));
  }

  readonly openSocket = (url: string, handlers: SocketHandlers): Socket => {
    this.openedUrls.push(url);
    this.handlers = handlers;
    this.isAuthenticated = false;
    const runIfOpen = (action: () => void) =>
      void Promise.resolve().then(() => this.handlers === handlers && action());
    runIfOpen(() => (this.isRefusing ? this.disconnect() : handlers.onOpen()));
    return {
      send: (frame) => runIfOpen(() => this.receive(JSON.parse(frame))),
      close: () => this.handlers === handlers && this.disconnect(),
    };
  };

  /** Sends `event` to the app. It is lost if the app is not connected. */
  emit(event: ServerEvent) {
    this.emitFrame(JSON.stringify(event));
  }

  emitFrame(frame: string) {
    if (this.isAuthenticated && !this.isDroppingFrames) this.handlers?.onMessage(frame);
  }

  disconnect(code = ABNORMAL_CLOSE_CODE) {
    const { handlers } = this;
    this.handlers = undefined;
    this.isAuthenticated = false;
    handlers?.onClose(code);
  }

  private receive(event: ClientEvent) {
    this.receivedEvents.push(event);
    if (event.type === "ping") return this.emit({ type: "pong" });
    if (event.type !== "auth") return this.dispatch(event);
    this.isAuthenticated = this.backend.auth.isAccessTokenValid(event.accessToken);
    if (this.isAuthenticated) this.emit({ type: "ready" });
    else this.disconnect(UNAUTHORIZED_CLOSE_CODE);
  }

  private dispatch(event: ClientEvent) {
    const { requestId = null } = event;
    try {
      this.backend.router.clientEvents.emit(event);
      if (requestId) this.emit({ type: "ack", requestId });
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      this.emit({ type: "error", requestId, error: { code: error.code, message: error.message } });
    }
  }
}
