import { type ConfigPlugin, withPlugins } from "expo/config-plugins";

/**
 * iOS ends an extension that passes about 120 MB, and starts every Expo module linked into it.
 * React Native's own kind of library has to stay: the generated list of components, which both
 * targets share, throws if one is missing.
 */
export const MODULES_LEFT_OUT = [
  "@expo/dom-webview",
  "expo-clipboard",
  "expo-document-picker",
  "expo-font",
  "expo-haptics",
  "expo-keep-awake",
  "expo-network",
  "expo-speech",
  "expo-splash-screen",
  "expo-sqlite",
  "expo-system-ui",
];

/** The iOS share sheet. See patches/ for what expo-share-extension needs on this Expo. */
const withShareSheet: ConfigPlugin = (config) =>
  withPlugins(config, [
    [
      "expo-share-extension",
      {
        activationRules: [{ type: "url" }, { type: "text" }],
        preprocessingFile: "./plugins/safariPage.js",
        excludedPackages: MODULES_LEFT_OUT,
      },
    ],
  ]);

export default withShareSheet;
