import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Hoursprout",
  slug: "hoursprout-preview",
  scheme: "hoursprout",
  platforms: ["web"],
  web: { output: "single", favicon: "../assets/icon.png" },
  experiments: { reactCompiler: true },
};

export default config;
