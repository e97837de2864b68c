import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { BYTES_PER_MEGABYTE } from "@/lib/fileTypes";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../dist");
const MAXIMUM_BUNDLE_MEGABYTES = 6;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e)\//;
const EXPECTED_FONT_NAMES = new Set([
  "Figtree_400Regular",
  "Figtree_500Medium",
  "Figtree_600SemiBold",
  "Figtree_700Bold",
  "Ionicons",
  // Unused. Every expo-router layout imports it on Android: https://github.com/expo/expo/issues/43614
  "MaterialSymbols_400Regular",
]);

interface Asset {
  path: string;
  ext: string;
}

interface ExportMetadata {
  fileMetadata: Record<"ios" | "android", { bundle: string; assets: Asset[] }>;
}

function verifyBundle(platform: string, bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  if (!sources.includes("/src/App.tsx")) {
    throw new Error(
      `The ${platform} source map lacks /src/App.tsx, so its paths cannot be checked`,
    );
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(", ")}`);
  }

  const megabytes = statSync(bundlePath).size / BYTES_PER_MEGABYTE;
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB, ${sources.length} modules, none from dev/, test/ or e2e/`,
  );
  if (megabytes >= MAXIMUM_BUNDLE_MEGABYTES) {
    throw new Error(`The ${platform} bundle exceeds ${MAXIMUM_BUNDLE_MEGABYTES} MB`);
  }
}

function verifyFonts(platform: string, assets: readonly Asset[]): void {
  const assetsByHash = readOutputJson<Record<string, { name: string }>>("assetmap.json");
  const fontNames = assets
    .filter(({ ext }) => ext === "ttf" || ext === "otf")
    .map((asset) => assetsByHash[path.basename(asset.path)]?.name ?? asset.path);
  console.log(`${platform} fonts: ${fontNames.join(", ")}`);

  const unexpectedNames = fontNames.filter((name) => !EXPECTED_FONT_NAMES.has(name));
  if (unexpectedNames.length > 0) {
    throw new Error(
      `The ${platform} bundle has the unexpected fonts ${unexpectedNames.join(", ")}`,
    );
  }
}

function readOutputJson<T>(fileName: string): T {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), "utf8"));
}

const { fileMetadata } = readOutputJson<ExportMetadata>("metadata.json");
for (const platform of ["ios", "android"] as const) {
  verifyBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
  verifyFonts(platform, fileMetadata[platform].assets);
}
