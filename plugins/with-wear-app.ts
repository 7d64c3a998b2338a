import { cp, mkdir } from "node:fs/promises";
import path from "node:path";

import {
  AndroidConfig,
  type ConfigPlugin,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
  withSettingsGradle,
  XML,
} from "expo/config-plugins";

import { palettes } from "../theme.config";
import { createIntentFilter, withAndroidComponents } from "./android-components";

const GRADLE_INCLUDE = "include ':wear'";

/** Google Play requires the phone and watch bundles of one listing to differ in version code. */
const WEAR_VERSION_CODE_OFFSET = 1_000_000;

const withWearSources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const moduleDirectory = path.join(platformProjectRoot, "wear");
      const resourceDirectory = path.join(moduleDirectory, "src/main/res");
      await cp(path.join(projectRoot, "targets/wear"), moduleDirectory, { recursive: true });
      await cp(
        path.join(projectRoot, "assets/icon.png"),
        path.join(resourceDirectory, "mipmap-xxxhdpi/ic_launcher.png"),
      );
      // A watch is always dark.
      const color = Object.entries(palettes.dark).map(([name, value]) =>
        AndroidConfig.Resources.buildResourceItem({ name, value }),
      );
      await mkdir(path.join(resourceDirectory, "values"), { recursive: true });
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, "values/colors.xml"),
        xml: { resources: { color } },
      });
      return mod;
    },
  ]);

const withWearInclude: ConfigPlugin = (config) =>
  withSettingsGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(GRADLE_INCLUDE)) {
      mod.modResults.contents += `${GRADLE_INCLUDE}\n`;
    }
    return mod;
  });

const withWearProperties: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    const wearVersionCode = AndroidConfig.Version.getVersionCode(mod) + WEAR_VERSION_CODE_OFFSET;
    const properties = {
      "deskline.applicationId": mod.android?.package,
      "deskline.versionName": mod.version,
      "deskline.wearVersionCode": String(wearVersionCode),
    };
    for (const [name, value] of Object.entries(properties)) {
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, name, value);
    }
    return mod;
  });

const withWatchListenerService: ConfigPlugin = (config) =>
  withAndroidComponents(config, {
    service: [
      {
        $: {
          "android:name": "app.deskline.platform.WatchListenerService",
          "android:exported": "true",
        },
        "intent-filter": [
          {
            ...createIntentFilter("com.google.android.gms.wearable.MESSAGE_RECEIVED"),
            data: [
              {
                $: {
                  "android:scheme": "wear",
                  "android:host": "*",
                  "android:path": "/deskline/command",
                },
              },
            ],
          },
        ],
      },
    ],
  });

/** Adds `targets/wear` to the Android project as the Gradle module `:wear`. */
const withWearApp: ConfigPlugin = (config) =>
  withPlugins(config, [
    withWearSources,
    withWearInclude,
    withWearProperties,
    withWatchListenerService,
  ]);

export default withWearApp;
