import {
  type ConfigPlugin,
  withAppDelegate,
  withInfoPlist,
  withPlugins,
} from "expo/config-plugins";

const CLASS_DECLARATION = "class AppDelegate: ExpoAppDelegate";
const SCENE_CLASS_DECLARATION = `${CLASS_DECLARATION}, ExpoReactNativeFactoryProvider`;

/** The template's creation of the window, which the scene delegate takes over. */
const WINDOW_START = /#if os\(iOS\)[^#]*factory\.startReactNative\([^#]*#endif/;

const BACKGROUND_START = `#if !DEBUG
    // A push or the watch launches the app without a scene, and a call still needs JavaScript.
    // In any other launch the scene has started it by then, with the link that opened the app.
    DispatchQueue.main.asyncAfter(deadline: .now() + 0.5) {
      guard application.connectedScenes.isEmpty else { return }
      // RCTDevMenuConfiguration.default() is nil in a release, and the parameter is not optional.
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration())
    }
#endif`;

const withSceneManifest: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIApplicationSceneManifest = {
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneConfigurationName: "Main", UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
        ],
      },
    };
    return mod;
  });

const withSceneAppDelegate: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(BACKGROUND_START)) return mod;
    if (!contents.includes(CLASS_DECLARATION) || !WINDOW_START.test(contents)) {
      throw new Error("AppDelegate.swift differs from the template of Expo SDK 57");
    }
    mod.modResults.contents = contents
      .replace(CLASS_DECLARATION, SCENE_CLASS_DECLARATION)
      .replace(WINDOW_START, BACKGROUND_START);
    return mod;
  });

/**
 * An app that is built with Xcode 27 crashes at launch unless it uses UIKit's scenes. Expo's own
 * option for that, `enableSceneSupport`, starts JavaScript only when a window appears.
 */
const withSceneLifeCycle: ConfigPlugin = (config) =>
  withPlugins(config, [withSceneManifest, withSceneAppDelegate]);

export default withSceneLifeCycle;
