/** Exports the production bundles, and checks that they hold all of native/ and nothing of dev/. */
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import {
  exportBundles,
  listBundleFiles,
  listFiles,
  type Platform,
  PLATFORMS,
} from "./export-bundles";
import { findBundleProblems } from "./find-bundle-problems";

function listBundledFiles(outputDirectory: string, platform: Platform): string[] {
  return listBundleFiles(outputDirectory, platform)
    .filter((filePath) => filePath.endsWith(".map"))
    .flatMap((mapPath): string[] => JSON.parse(readFileSync(mapPath, "utf8")).sources)
    .map((source) => source.replace(/^\//, ""));
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), "deskline-bundles-"));
try {
  exportBundles(outputDirectory);
  const problems = PLATFORMS.flatMap((platform) =>
    findBundleProblems(platform, listBundledFiles(outputDirectory, platform), listFiles("native")),
  );
  console.log(problems.join("\n") || "Both bundles hold every native adapter and no dev code.");
  process.exitCode = problems.length > 0 ? 1 : 0;
} finally {
  rmSync(outputDirectory, { recursive: true });
}
