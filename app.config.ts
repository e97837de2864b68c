import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.hoursprout";

const config: ExpoConfig = {
  name: "Hoursprout",
  slug: "hoursprout",
  scheme: "hoursprout",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: "1",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#0A6E50",
    },
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 160,
        backgroundColor: "#D4E9DF",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#12261F" },
      },
    ],
    "expo-font",
    "expo-sqlite",
    "expo-mail-composer",
    "@react-native-community/datetimepicker",
    "./plugins/withoutReleaseInternet",
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { feedbackEmail: process.env.FEEDBACK_EMAIL },
};

export default config;
