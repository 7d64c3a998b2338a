// Expo transpiles only this file. This import lets it load the TypeScript plugins.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { palettes } from "./theme.config";

// The build settings are described in docs/building.md.
const bundleId = process.env.DESKLINE_BUNDLE_ID ?? "com.example.deskline";
const buildNumber = process.env.DESKLINE_BUILD_NUMBER ?? "1";

const microphonePermission = "Deskline uses the microphone for calls and voicemail greetings.";
const cameraPermission = "Deskline uses the camera to scan your setup code and for video calls.";
const contactsPermission =
  "Deskline shows your contacts in search and names your callers. They never leave this phone.";
const photosPermission = "Deskline lets you send photos and videos in your conversations.";

const config: ExpoConfig = {
  name: "Deskline",
  slug: "deskline",
  scheme: "deskline",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: bundleId,
    buildNumber,
    appleTeamId: process.env.DESKLINE_APPLE_TEAM_ID,
    userInterfaceStyle: "automatic",
    infoPlist: {
      NSLocalNetworkUsageDescription:
        "Deskline connects to your company's phone server when you are on the office network.",
    },
  },
  android: {
    package: bundleId,
    versionCode: Number(buildNumber),
    googleServicesFile: process.env.DESKLINE_GOOGLE_SERVICES_FILE,
    // A backup would upload the cached directory, history and messages.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      backgroundColor: palettes.light.primaryFill,
    },
    // Libraries and the project template request these, and the app uses none of them.
    blockedPermissions: [
      "android.permission.WRITE_CONTACTS",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    "./plugins/with-calling.ts",
    "./plugins/with-scene-life-cycle.ts",
    "./plugins/with-widgets.ts",
    "./plugins/with-wear-app.ts",
    "@bacons/apple-targets",
    ["@config-plugins/react-native-webrtc", { cameraPermission, microphonePermission }],
    ["expo-audio", { microphonePermission, enableBackgroundPlayback: false }],
    ["expo-camera", { cameraPermission, microphonePermission }],
    ["expo-contacts", { contactsPermission }],
    ["expo-image-picker", { cameraPermission, microphonePermission, photosPermission }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: palettes.light.primaryFill },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 96,
        backgroundColor: palettes.light.background,
        dark: { backgroundColor: palettes.dark.background },
      },
    ],
  ],
};

export default config;
