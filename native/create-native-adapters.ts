import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

import type { Adapters } from "@/lib/adapters/adapters";
import { createTransport } from "@/lib/api/create-transport";

import { appLifecycle } from "./app-lifecycle";
import { attachmentFiles } from "./attachment-files";
import { audioCache } from "./audio-cache";
import { createAudioPlayback } from "./audio-playback";
import { audioRecorder } from "./audio-recorder";
import { registerBackgroundTasks } from "./background-tasks";
import { createSystemCallUi } from "./calls/system-call-ui";
import { webRtc } from "./calls/web-rtc";
import { CameraQrScanner } from "./camera-qr-scanner";
import { contacts } from "./contacts";
import { filePicker } from "./file-picker";
import { links } from "./links";
import { createNetworkStatus } from "./network-status";
import { createNotifications } from "./notifications";
import { permissions } from "./permissions";
import { createPushGateway } from "./push-gateway";
import { randomSource } from "./random-source";
import { secureStorage } from "./secure-storage";
import { SystemVideoPlayer } from "./system-video-player";
import { createWatchLink } from "./watch/create-watch-link";
import { createWidgets } from "./widgets/create-widgets";

/** Call this while the bundle loads: Android runs its background tasks right after that. */
export function createNativeAdapters(): Adapters {
  registerBackgroundTasks();
  const systemCallUi = createSystemCallUi();
  return {
    operatingSystem: Platform.OS === "android" ? "android" : "ios",
    transport: createTransport(),
    secureStorage,
    keyValueStorage: AsyncStorage,
    networkStatus: createNetworkStatus(),
    appLifecycle,
    permissions,
    contacts,
    links,
    QrScanner: CameraQrScanner,
    randomSource,
    webRtc,
    systemCallUi,
    pushGateway: createPushGateway(),
    notifications: createNotifications(),
    audioPlayback: createAudioPlayback(systemCallUi),
    audioRecorder,
    audioCache,
    filePicker,
    attachmentFiles,
    VideoPlayer: SystemVideoPlayer,
    widgets: createWidgets(),
    watchLink: createWatchLink(),
  };
}
