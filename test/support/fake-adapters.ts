import { Platform } from "react-native";

import { FakeAppLifecycle } from "@/dev/fakes/fake-app-lifecycle";
import { FakeAttachmentFiles } from "@/dev/fakes/fake-attachment-files";
import { FakeAudioPlayback } from "@/dev/fakes/fake-audio-playback";
import { FakeAudioRecorder } from "@/dev/fakes/fake-audio-recorder";
import { FakeContacts } from "@/dev/fakes/fake-contacts";
import { FakeFilePicker } from "@/dev/fakes/fake-file-picker";
import { FakeLinks } from "@/dev/fakes/fake-links";
import { FakeNetworkStatus } from "@/dev/fakes/fake-network-status";
import { FakeNotifications } from "@/dev/fakes/fake-notifications";
import { FakePermissions } from "@/dev/fakes/fake-permissions";
import { FakePushGateway } from "@/dev/fakes/fake-push-gateway";
import { FakeQrScanner } from "@/dev/fakes/fake-qr-scanner";
import { FakeStorage } from "@/dev/fakes/fake-storage";
import { FakeSystemCallUi } from "@/dev/fakes/fake-system-call-ui";
import { FakeVideoPlayer } from "@/dev/fakes/fake-video-player";
import { FakeWatchLink } from "@/dev/fakes/fake-watch-link";
import { FakeWebRtc } from "@/dev/fakes/fake-web-rtc";
import { FakeWidgets } from "@/dev/fakes/fake-widgets";
import { MemoryAudioCache } from "@/dev/fakes/memory-audio-cache";
import { createWebCryptoRandomSource } from "@/dev/fakes/web-crypto-random-source";
import type { Adapters } from "@/lib/adapters/adapters";
import type { Transport } from "@/lib/adapters/transport";

export function createFakeAdapters(transport: Transport) {
  return {
    operatingSystem: Platform.OS === "android" ? "android" : "ios",
    transport,
    secureStorage: new FakeStorage(),
    keyValueStorage: new FakeStorage(),
    networkStatus: new FakeNetworkStatus(),
    appLifecycle: new FakeAppLifecycle(),
    permissions: new FakePermissions(),
    contacts: new FakeContacts(),
    links: new FakeLinks(),
    QrScanner: FakeQrScanner,
    randomSource: createWebCryptoRandomSource(),
    webRtc: new FakeWebRtc(),
    systemCallUi: new FakeSystemCallUi(),
    pushGateway: new FakePushGateway(),
    notifications: new FakeNotifications(),
    audioPlayback: new FakeAudioPlayback(),
    audioRecorder: new FakeAudioRecorder(),
    audioCache: new MemoryAudioCache(),
    filePicker: new FakeFilePicker(),
    attachmentFiles: new FakeAttachmentFiles(),
    VideoPlayer: FakeVideoPlayer,
    widgets: new FakeWidgets(),
    watchLink: new FakeWatchLink(),
  } satisfies Adapters;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
