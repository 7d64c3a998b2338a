import type {
  CameraFacing,
  IceServer,
  MediaTrack,
  PeerConnection,
  SessionDescription,
  Transceiver,
  WebRtcAdapter,
} from "@/lib/adapters/web-rtc";
import { createListeners } from "@/lib/listeners";

/** Never gathers a candidate. It connects when it receives an answer, unless `canConnect` is off. */
export class FakePeerConnection implements PeerConnection {
  connectionState = "new";
  statsReports: Record<string, unknown>[] = [];
  readonly sentTracks: { audio?: MediaTrack | null; video?: MediaTrack | null } = {};
  localDescription: SessionDescription | null = null;
  remoteDescription: SessionDescription | null = null;
  private readonly transceivers = new Map<string, Transceiver>();
  private readonly stateListeners = createListeners();

  constructor(
    readonly iceServers: IceServer[],
    private readonly canConnect: () => boolean,
  ) {}

  addEventListener(_type: "connectionstatechange", listener: () => void) {
    this.stateListeners.add(listener);
  }

  addTransceiver(kind: "audio" | "video"): Transceiver {
    this.sentTracks[kind] = null;
    const replaceTrack = async (track: MediaTrack | null) => {
      this.sentTracks[kind] = track;
    };
    const transceiver = {
      direction: "sendrecv",
      sender: { replaceTrack },
      receiver: { track: { id: `remote-${kind}`, enabled: true } },
    };
    this.transceivers.set(kind, transceiver);
    return transceiver;
  }

  async createOffer() {
    const mediaLines = [...this.transceivers].flatMap(([kind, { direction }]) => [
      `m=${kind}`,
      `a=${direction}`,
    ]);
    return { sdp: ["v=0", ...mediaLines].join("\r\n") };
  }

  async setLocalDescription(description: SessionDescription) {
    this.localDescription = description;
  }

  async setRemoteDescription(description: SessionDescription) {
    if (this.connectionState === "closed") throw new Error("the peer connection is closed");
    this.remoteDescription = description;
    this.setConnectionState(this.canConnect() ? "connected" : "connecting");
  }

  async getStats() {
    return this.statsReports;
  }

  close() {
    this.connectionState = "closed";
  }

  setConnectionState(connectionState: string) {
    this.connectionState = connectionState;
    this.stateListeners.emit();
  }
}

export class FakeWebRtc implements WebRtcAdapter {
  canConnect = true;
  canCapture = true;
  readonly peerConnections: FakePeerConnection[] = [];
  /** The tracks that are captured and not yet released. An ID is `microphone`, `front` or `back`. */
  capturedTracks: MediaTrack[] = [];
  readonly VideoView = () => null;

  get openPeerConnections() {
    return this.peerConnections.filter(({ connectionState }) => connectionState !== "closed");
  }

  createPeerConnection(iceServers: IceServer[]) {
    const peerConnection = new FakePeerConnection(iceServers, () => this.canConnect);
    this.peerConnections.push(peerConnection);
    return peerConnection;
  }

  captureMicrophone() {
    return this.captureTrack("microphone");
  }

  captureCamera(facing: CameraFacing) {
    return this.captureTrack(facing);
  }

  releaseTrack(track: MediaTrack) {
    this.capturedTracks = this.capturedTracks.filter((capturedTrack) => capturedTrack !== track);
  }

  private async captureTrack(id: string): Promise<MediaTrack> {
    if (!this.canCapture) throw new Error(`capture device '${id}' is unavailable`);
    const track = { id, enabled: true };
    this.capturedTracks.push(track);
    return track;
  }
}
