import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

let projectDirectory: string;

// Prebuild writes the native project from a template and needs no native SDK.
beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), "hoursprout-prebuild-"));
  for (const entryName of ["app.config.ts", "package.json", "assets", "plugins"]) {
    cpSync(entryName, path.join(projectDirectory, entryName), { recursive: true });
  }
  symlinkSync(
    path.resolve("node_modules"),
    path.join(projectDirectory, "node_modules"),
    "junction",
  );
  execFileSync(
    process.execPath,
    [
      path.resolve("node_modules/expo/bin/cli"),
      "prebuild",
      "--platform",
      "android",
      "--no-install",
    ],
    {
      cwd: projectDirectory,
      env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      stdio: "pipe",
    },
  );
}, 120_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function readManifest(sourceSet: "main" | "release") {
  return readFileSync(
    path.join(projectDirectory, "android/app/src", sourceSet, "AndroidManifest.xml"),
    "utf8",
  );
}

test("cloud backup is off", () => {
  expect(readManifest("main")).toContain('android:allowBackup="false"');
});

test("the release manifest removes INTERNET", () => {
  expect(readManifest("release")).toContain(
    '<uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>',
  );
});

test("the main manifest keeps INTERNET for development builds", () => {
  expect(readManifest("main")).toContain(
    '<uses-permission android:name="android.permission.INTERNET"/>',
  );
});

test.each(["SYSTEM_ALERT_WINDOW", "READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE"])(
  "the main manifest removes %s",
  (permission) => {
    expect(readManifest("main")).toMatch(
      new RegExp(`android.permission.${permission}"[^>]* tools:node="remove"`),
    );
  },
);
