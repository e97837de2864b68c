const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/**
 * Removes INTERNET in the release source set only, because debug builds connect to Metro.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withoutReleaseInternet(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const outputDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        "app/src/release",
      );
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(path.join(outputDirectory, "AndroidManifest.xml"), RELEASE_MANIFEST);
      return modConfig;
    },
  ]);
};
