import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

/** A module may import only modules of a later layer. */
const LAYERS = [
  [
    "dashboard",
    "studentOverview",
    "schoolYearOverview",
    "export",
    "import",
    "backup",
    "schoolYearTransition",
    "settings",
  ],
  ["progress"],
  ["logs"],
  ["goals", "schedules"],
  ["students"],
  ["subjects", "schoolYears"],
  ["preferences"],
];

function getModuleName(sourcePath: string) {
  return /^modules\/(\w+)/.exec(sourcePath)?.[1];
}

/** The shell precedes every layer, and shared code follows them all. */
function getLayerIndex(sourcePath: string) {
  const moduleName = getModuleName(sourcePath);
  if (moduleName) return LAYERS.findIndex((layer) => layer.includes(moduleName));
  return /^(shell\/|App)/.test(sourcePath) ? -1 : LAYERS.length;
}

/** Paths are relative to src/. */
function listImports() {
  const importerPaths = readdirSync("src", { recursive: true, encoding: "utf8" })
    .filter((filePath) => /\.tsx?$/.test(filePath))
    .map((filePath) => filePath.replaceAll(path.sep, "/"));

  return importerPaths.flatMap((importer) =>
    [...readFileSync(path.join("src", importer), "utf8").matchAll(/from "((?:@\/|\.)[^"]+)"/g)].map(
      ([, specifier = ""]) => ({
        importer,
        imported: specifier.startsWith("@/")
          ? specifier.slice(2)
          : path.posix.join(importer, "..", specifier),
      }),
    ),
  );
}

test("every module has a layer", () => {
  expect(new Set(readdirSync("src/modules"))).toEqual(new Set(LAYERS.flat()));
});

test("imports between modules point to a later layer", () => {
  const crossModuleImports = listImports().filter(
    ({ importer, imported }) => getModuleName(importer) !== getModuleName(imported),
  );

  expect(crossModuleImports).not.toHaveLength(0);
  expect(
    crossModuleImports.filter(
      ({ importer, imported }) => getLayerIndex(imported) <= getLayerIndex(importer),
    ),
  ).toEqual([]);
});
