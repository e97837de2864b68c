import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { BYTES_PER_MEGABYTE } from "@/lib/fileTypes";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../dist");
const MAXIMUM_BUNDLE_MEGABYTES = 6;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e)\//;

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

const { fileMetadata } = JSON.parse(
  readFileSync(path.join(OUTPUT_DIRECTORY, "metadata.json"), "utf8"),
);
for (const platform of ["ios", "android"]) {
  verifyBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
}
