import { type ConfigPlugin, withPlugins } from "expo/config-plugins";

const WIDGETS = [
  {
    name: "Favorites",
    label: "Favorites",
    description: "Call a favorite with one tap.",
    isWide: true,
  },
  {
    name: "MissedCalls",
    label: "Missed calls",
    description: "See your last three missed calls, and call back.",
    isWide: true,
  },
  {
    name: "Voicemail",
    label: "Voicemail",
    description: "See how many voicemails are new.",
    isWide: false,
  },
];

/** Declares the same three widgets to the iOS library and to the Android library. */
const withWidgets: ConfigPlugin = (config) =>
  withPlugins(config, [
    [
      "expo-widgets",
      {
        bundleIdentifier: `${config.ios?.bundleIdentifier}.widgets`,
        groupIdentifier: `group.${config.ios?.bundleIdentifier}`,
        widgets: WIDGETS.map(({ name, label, description, isWide }) => ({
          name,
          displayName: label,
          description,
          ios: { supportedFamilies: [isWide ? "systemMedium" : "systemSmall"] },
        })),
      },
    ],
    [
      "react-native-android-widget",
      {
        widgets: WIDGETS.map(({ name, label, description, isWide }) => ({
          name,
          label,
          description,
          minWidth: isWide ? "250dp" : "110dp",
          minHeight: "110dp",
          targetCellWidth: isWide ? 4 : 2,
          targetCellHeight: 2,
          resizeMode: "horizontal|vertical",
          previewImage: `./assets/widgets/${name.toLowerCase()}.png`,
        })),
      },
    ],
  ]);

export default withWidgets;
