import { existsSync } from "node:fs";
import path from "node:path";

import type { LaunchOptions } from "@playwright/test";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH || findChromiumOnPath(),
    args: ["--disable-gpu"],
  };
}

function findChromiumOnPath(): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) throw new Error("Chromium is not on PATH; install it or set CHROMIUM_PATH");
  return executablePath;
}
