import { readdirSync } from "node:fs";
import path from "node:path";

import {
  AndroidConfig,
  type ConfigPlugin,
  IOSConfig,
  withInfoPlist,
  withPlugins,
  withXcodeProject,
} from "expo/config-plugins";

import { createIntentFilter, withAndroidComponents } from "./android-components";

const RINGTONE_DIRECTORY = "assets/ringtones";
const CALL_SCREEN_ICON_PATH = "assets/notification-icon.png";

const ANDROID_PERMISSIONS = [
  "CALL_PHONE",
  "READ_PHONE_NUMBERS",
  // Android 14 requires it of a foreground service of the type `phoneCall`.
  "MANAGE_OWN_CALLS",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_PHONE_CALL",
  "FOREGROUND_SERVICE_MICROPHONE",
  "FOREGROUND_SERVICE_CAMERA",
  // Once the user grants it, Answer can open the app from the background.
  "SYSTEM_ALERT_WINDOW",
].map((name) => `android.permission.${name}`);

const withIosBackgroundModes: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes ?? [];
    mod.modResults.UIBackgroundModes = [
      ...new Set([...modes, "voip", "audio", "remote-notification"]),
    ];
    // The Phone app sends a call back from Recents only to an app that lists these.
    mod.modResults.NSUserActivityTypes = [
      "INStartCallIntent",
      "INStartAudioCallIntent",
      "INStartVideoCallIntent",
    ];
    return mod;
  });

/** CallKit loads the ringtone and the icon by file name from the app's main bundle. */
const withCallKitResources: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const ringtonePaths = readdirSync(path.join(mod.modRequest.projectRoot, RINGTONE_DIRECTORY))
      .filter((fileName) => fileName.endsWith(".wav"))
      .map((fileName) => path.join(RINGTONE_DIRECTORY, fileName));
    IOSConfig.XcodeUtils.ensureGroupRecursively(mod.modResults, "Resources");
    for (const resourcePath of [...ringtonePaths, CALL_SCREEN_ICON_PATH]) {
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath: path.join("..", resourcePath),
        groupName: "Resources",
        project: mod.modResults,
        isBuildFile: true,
      });
    }
    return mod;
  });

const withAndroidCallComponents: ConfigPlugin = (config) =>
  withAndroidComponents(config, {
    service: [
      {
        $: {
          "android:name": "io.wazo.callkeep.VoiceConnectionService",
          "android:label": "@string/app_name",
          "android:exported": "true",
          "android:permission": "android.permission.BIND_TELECOM_CONNECTION_SERVICE",
          // From the background, Android grants this type only to a service that the system starts.
          "android:foregroundServiceType": "microphone",
        },
        "intent-filter": [createIntentFilter("android.telecom.ConnectionService")],
      },
      {
        $: {
          "android:name": "io.wazo.callkeep.RNCallKeepBackgroundMessagingService",
          "android:exported": "false",
        },
      },
      {
        $: {
          "android:name": "app.deskline.platform.CallService",
          "android:exported": "false",
          "android:foregroundServiceType": "phoneCall|microphone|camera",
        },
      },
      {
        $: {
          "android:name": "app.deskline.platform.BackgroundTaskService",
          "android:exported": "false",
        },
      },
    ],
    receiver: [
      {
        $: {
          "android:name": "app.deskline.platform.PushReceiver",
          "android:exported": "true",
          // Only Google Play services holds this permission.
          "android:permission": "com.google.android.c2dm.permission.SEND",
        },
        "intent-filter": [createIntentFilter("com.google.android.c2dm.intent.RECEIVE")],
      },
    ],
  });

/** Declares what callkeep and `modules/deskline-native` need to ring a closed app. */
const withCalling: ConfigPlugin = (config) =>
  withPlugins(config, [
    withIosBackgroundModes,
    withCallKitResources,
    withAndroidCallComponents,
    [AndroidConfig.Permissions.withPermissions, ANDROID_PERMISSIONS],
  ]);

export default withCalling;
