import type { AppLifecycle } from "./app-lifecycle";
import type { AttachmentFiles } from "./attachment-files";
import type { AudioCache } from "./audio-cache";
import type { AudioPlayback } from "./audio-playback";
import type { AudioRecorder } from "./audio-recorder";
import type { Contacts } from "./contacts";
import type { FilePicker } from "./file-picker";
import type { Links } from "./links";
import type { NetworkStatus } from "./network-status";
import type { Notifications } from "./notifications";
import type { Permissions } from "./permissions";
import type { PushGateway } from "./push-gateway";
import type { QrScanner } from "./qr-scanner";
import type { RandomSource } from "./random-source";
import type { KeyValueStorage, SecureStorage } from "./storage";
import type { SystemCallUi } from "./system-call-ui";
import type { Transport } from "./transport";
import type { VideoPlayer } from "./video-player";
import type { WatchLink } from "./watch-link";
import type { WebRtcAdapter } from "./web-rtc";
import type { Widgets } from "./widgets";

/** Everything that the app needs from its platform. An entry point passes it to `registerApp`. */
export interface Adapters {
  /** Selects the permissions and call settings that only one system has. */
  operatingSystem: "ios" | "android";
  transport: Transport;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  networkStatus: NetworkStatus;
  appLifecycle: AppLifecycle;
  permissions: Permissions;
  contacts: Contacts;
  links: Links;
  QrScanner: QrScanner;
  randomSource: RandomSource;
  webRtc: WebRtcAdapter;
  systemCallUi: SystemCallUi;
  pushGateway: PushGateway;
  notifications: Notifications;
  audioPlayback: AudioPlayback;
  audioRecorder: AudioRecorder;
  audioCache: AudioCache;
  filePicker: FilePicker;
  attachmentFiles: AttachmentFiles;
  VideoPlayer: VideoPlayer;
  widgets: Widgets;
  watchLink: WatchLink;
}
