// Workers inherit TZ. This zone has daylight saving time and lies west of UTC.
process.env.TZ = "America/Chicago";

/** @param {"ios" | "android"} platform */
function buildProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = transform["\\.[jt]sx?$"];

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/app", "<rootDir>/src", "<rootDir>/test"],
    testMatch: [
      "<rootDir>/test/**/*.test.{ts,tsx}",
      `<rootDir>/test/**/*.test.${platform}.{ts,tsx}`,
    ],
    // Tests run the React Compiler's output, as the app does.
    transform: {
      "\\.[jt]sx?$": [transformer, { caller: { ...caller, supportsReactCompiler: true } }],
    },
    setupFiles: ["<rootDir>/test/support/mockLibraries.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setUpTests.ts"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      // The entry that Metro uses. The worklets plugin cannot transform the CommonJS build.
      "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src",
      // expo-router/testing-library installs this mock, under which the draggable list loops.
      "^react-native-reanimated/mock$": "<rootDir>/test/support/actualReanimated.js",
    },
  };
}

module.exports = {
  projects: [buildProject("ios"), buildProject("android")],
  testTimeout: 120_000,
  workerIdleMemoryLimit: "1500MB",
};
