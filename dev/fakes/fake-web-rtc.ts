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
    return {
      sender: { replaceTrack },
      receiver: { track: { id: `remote-${kind}`, enabled: true } },
    };
  }

  async createOffer() {
    const mediaLines = Object.keys(this.sentTracks).map((kind) => `m=${kind}`);
    return { sdp: ["v=0", ...mediaLines].join("\r\n") };
  }

  async setLocalDescription(_description: SessionDescription) {}

  async setRemoteDescription(_description: SessionDescription) {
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
