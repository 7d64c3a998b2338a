import { XML } from "expo/config-plugins";

import { RINGTONES } from "@/lib/calls/ringtones";
import { WIDGET_NAMES } from "@/lib/widgets/widget-snapshot";

import { listNativeSources, readSource } from "./support/native-sources";
import { runPrebuild } from "./support/prebuild";

const BUNDLE_ID = "org.example.phone";
const APP_GROUPS = { "com.apple.security.application-groups": [`group.${BUNDLE_ID}`] };

let project;
let manifest;

beforeAll(async () => {
  project = runPrebuild({ DESKLINE_BUNDLE_ID: BUNDLE_ID, DESKLINE_BUILD_NUMBER: "7" });
  ({ manifest } = await XML.parseXMLAsync(
    project.readText("android/app/src/main/AndroidManifest.xml"),
  ));
}, 300_000);

afterAll(() => project.remove());

const readInfoPlist = () => project.readPlist("ios/Deskline/Info.plist");
const readAppDelegate = () => project.readText("ios/Deskline/AppDelegate.swift");
const readXcodeProject = () => project.readText("ios/Deskline.xcodeproj/project.pbxproj");
const findByName = (elements, name) => elements.find(({ $ }) => $["android:name"] === name);
const findService = (name) => findByName(manifest.application[0].service, name);
const findReceiver = (name) => findByName(manifest.application[0].receiver, name);
const findPermission = (name) =>
  findByName(manifest["uses-permission"], `android.permission.${name}`);
const findLocalModule = (platform) =>
  project.resolveModules(platform).find((module) => module.packageName === "deskline-native");

describe("the iOS app", () => {
  it("runs in the background for VoIP, audio and alert pushes", () => {
    expect(readInfoPlist().UIBackgroundModes).toEqual(
      expect.arrayContaining(["voip", "audio", "remote-notification"]),
    );
  });

  it("uses Expo's scene delegate, without which an Xcode 27 build crashes", () => {
    const { UISceneConfigurations } = readInfoPlist().UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
    ]);
  });

  it("gives the scene delegate its React Native factory", () => {
    expect(readAppDelegate()).toContain("ExpoAppDelegate, ExpoReactNativeFactoryProvider {");
  });

  it("leaves the window to the scene delegate", () => {
    expect(readAppDelegate()).not.toContain("startReactNative");
  });

  it("starts JavaScript in a launch without a scene", () => {
    expect(readAppDelegate()).toContain("initializeReactHost");
  });

  it("does not unwrap the default dev menu configuration, which is nil in a release", () => {
    expect(readAppDelegate()).toContain("devMenuConfiguration: RCTDevMenuConfiguration())");
  });

  it("accepts a call back from Recents", () => {
    expect(readInfoPlist().NSUserActivityTypes).toContain("INStartCallIntent");
  });

  it("opens deskline links", () => {
    const schemes = readInfoPlist().CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
    expect(schemes).toContain("deskline");
  });

  it.each(["Microphone", "Camera", "Contacts", "PhotoLibrary"])(
    "explains the %s prompt",
    (name) => {
      expect(readInfoPlist()[`NS${name}UsageDescription`]).toMatch(/^Deskline /);
    },
  );

  it("is entitled to pushes and to the widgets' app group", () => {
    expect(project.readPlist("ios/Deskline/Deskline.entitlements")).toEqual({
      "aps-environment": "development",
      ...APP_GROUPS,
    });
  });

  it("links the subscriber that registers PushKit at launch", () => {
    expect(findLocalModule("apple").appDelegateSubscribers).toEqual([
      "DesklineAppDelegateSubscriber",
    ]);
  });

  it.each(RINGTONES)("bundles the ringtone $id", ({ id }) => {
    expect(readXcodeProject()).toContain(`${id}.wav in Resources`);
  });
});

describe("the iOS widgets", () => {
  it("are embedded in the app", () => {
    expect(readXcodeProject()).toContain("ExpoWidgetsTarget.appex in Embed Foundation Extensions");
  });

  it("share the app's group", () => {
    const entitlements = project.readPlist("ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements");
    expect(entitlements).toEqual(APP_GROUPS);
  });

  it.each(WIDGET_NAMES)("include %s", (name) => {
    expect(project.readText("ios/ExpoWidgetsTarget/index.swift")).toContain(`${name}()`);
  });
});

describe("the watchOS app", () => {
  it("is embedded in the app", () => {
    expect(readXcodeProject()).toContain("DesklineWatch.app in Embed Watch Content");
  });

  it.each([
    `PRODUCT_BUNDLE_IDENTIFIER = ${BUNDLE_ID}.watchkitapp;`,
    `INFOPLIST_KEY_WKCompanionAppBundleIdentifier = ${BUNDLE_ID};`,
  ])("has the build setting %s", (setting) => {
    expect(readXcodeProject()).toContain(setting);
  });
});

describe("the Android app", () => {
  it("offers Telecom a connection service under the app's name", () => {
    expect(findService("io.wazo.callkeep.VoiceConnectionService").$).toMatchObject({
      "android:label": "@string/app_name",
      "android:permission": "android.permission.BIND_TELECOM_CONNECTION_SERVICE",
    });
  });

  it("lets the connection service use the microphone in the background", () => {
    expect(findService("io.wazo.callkeep.VoiceConnectionService").$).toMatchObject({
      "android:foregroundServiceType": "microphone",
    });
  });

  it("declares the call service's foreground types", () => {
    expect(findService("app.deskline.platform.CallService").$).toMatchObject({
      "android:foregroundServiceType": "phoneCall|microphone|camera",
    });
  });

  it.each([
    "FOREGROUND_SERVICE_PHONE_CALL",
    "FOREGROUND_SERVICE_MICROPHONE",
    "FOREGROUND_SERVICE_CAMERA",
    "MANAGE_OWN_CALLS",
    "CALL_PHONE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "WAKE_LOCK",
  ])("requests %s", (name) => {
    expect(findPermission(name).$).toEqual({ "android:name": `android.permission.${name}` });
  });

  it("cannot write contacts", () => {
    expect(findPermission("WRITE_CONTACTS").$["tools:node"]).toBe("remove");
  });

  it.each([
    "io.wazo.callkeep.RNCallKeepBackgroundMessagingService",
    "app.deskline.platform.BackgroundTaskService",
    "app.deskline.platform.CallService",
  ])("does not export %s", (name) => {
    expect(findService(name).$["android:exported"]).toBe("false");
  });

  it("accepts pushes from Google Play services only", () => {
    expect(findReceiver("app.deskline.platform.PushReceiver").$["android:permission"]).toBe(
      "com.google.android.c2dm.permission.SEND",
    );
  });

  it("links the local module", () => {
    expect(JSON.stringify(findLocalModule("android"))).toContain(
      "app.deskline.platform.DesklineNativeModule",
    );
  });

  it("does not link expo-widgets, whose WorkManager classes react-native-android-widget repeats", () => {
    const packageNames = project.resolveModules("android").map((module) => module.packageName);
    expect(packageNames).not.toContain("expo-widgets");
  });

  it("does not link react-native-watch-connectivity, whose Kotlin stub does not compile", () => {
    expect(project.listReactNativeModules("android")).not.toContain(
      "react-native-watch-connectivity",
    );
  });

  it.each(WIDGET_NAMES)("declares the widget %s", (name) => {
    expect(findReceiver(`.widget.${name}`)["meta-data"][0].$["android:name"]).toBe(
      "android.appwidget.provider",
    );
  });
});

describe("the Wear OS app", () => {
  it("is a module of the Gradle project", () => {
    expect(project.readText("android/settings.gradle")).toMatch(/^include ':wear'$/m);
  });

  it("has the phone app's application ID", () => {
    expect(project.readText("android/gradle.properties")).toContain(
      `deskline.applicationId=${BUNDLE_ID}\n`,
    );
  });

  it("requires a watch", () => {
    expect(project.readText("android/wear/src/main/AndroidManifest.xml")).toContain(
      "android.hardware.type.watch",
    );
  });

  it("sends commands to the path that wakes the phone app", () => {
    const [intentFilter] = findService("app.deskline.platform.WatchListenerService")[
      "intent-filter"
    ];
    expect(
      project.readText("android/wear/src/main/java/app/deskline/wear/PhoneConnection.kt"),
    ).toContain(`COMMAND_PATH = "${intentFilter.data[0].$["android:path"]}"`);
  });

  it("has a resource for each color that its screens use", () => {
    const colorsXml = project.readText("android/wear/src/main/res/values/colors.xml");
    const sources = listNativeSources(".kt").map(readSource).join("\n");
    const colorNames = [...sources.matchAll(/R\.color\.(\w+)/g)].map(([, name]) => name);
    expect(colorNames.filter((name) => !colorsXml.includes(`name="${name}"`))).toEqual([]);
  });
});
