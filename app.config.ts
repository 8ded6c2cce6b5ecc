import type { ConfigContext, ExpoConfig } from "expo/config";

// To build for a phone, put your own here. Everything else is in app.json.
const APP_ID = "org.example.articletextspeech";
const APP_GROUP = `group.${APP_ID}`;

export default ({ config }: ConfigContext): Partial<ExpoConfig> => ({
  ...config,
  android: { ...config.android, package: APP_ID },
  ios: {
    ...config.ios,
    bundleIdentifier: APP_ID,
    // expo-share-extension gives this group to both the app and the share sheet.
    infoPlist: { ...config.ios?.infoPlist, AppGroup: APP_GROUP },
  },
});
