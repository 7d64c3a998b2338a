import type { Adapters } from "@/lib/adapters/adapters";

import { createWebCryptoRandomSource } from "../fakes/web-crypto-random-source";
import { createLocalTransport } from "../local-transport";
import { createBrowserAppLifecycle } from "./browser-app-lifecycle";
import { browserAudioRecorder } from "./browser-audio-recorder";
import { createBrowserNetworkStatus } from "./browser-network-status";
import { mountCompanionPanels } from "./companions/companion-panels";
import { createPreviewCallAdapters } from "./create-preview-call-adapters";
import type { LaunchOptions } from "./launch-options";
import { createPreviewAttachmentFiles } from "./preview-attachment-files";
import { createPreviewAudioCache } from "./preview-audio-cache";
import { createPreviewContacts } from "./preview-contacts";
import { createPreviewFilePicker } from "./preview-file-picker";
import { createPreviewLinks } from "./preview-links";
import { createPreviewPermissions } from "./preview-permissions";
import { PreviewQrScanner } from "./preview-qr-scanner";
import { PreviewVideoPlayer } from "./preview-video-player";
import { createTabStorage } from "./tab-storage";

export function createPreviewAdapters({ serverUrl, link, parameters }: LaunchOptions): Adapters {
  const transport = createLocalTransport(serverUrl);
  return {
    ...createPreviewCallAdapters(transport, parameters),
    ...mountCompanionPanels(),
    operatingSystem: parameters.get("os") === "android" ? "android" : "ios",
    transport,
    secureStorage: createTabStorage("secure."),
    keyValueStorage: createTabStorage("app."),
    networkStatus: createBrowserNetworkStatus(),
    appLifecycle: createBrowserAppLifecycle(),
    permissions: createPreviewPermissions(parameters),
    contacts: createPreviewContacts(),
    links: createPreviewLinks(link),
    QrScanner: PreviewQrScanner,
    randomSource: createWebCryptoRandomSource(),
    audioRecorder: browserAudioRecorder,
    audioCache: createPreviewAudioCache(),
    filePicker: createPreviewFilePicker(),
    attachmentFiles: createPreviewAttachmentFiles(),
    VideoPlayer: PreviewVideoPlayer,
  };
}
