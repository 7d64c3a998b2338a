/** Exports the production bundles, and checks that they hold all of native/ and nothing of dev/. */
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { findBundleProblems, PLATFORMS, type Platform } from "./find-bundle-problems";

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" }).map((filePath) =>
    path.join(directory, filePath),
  );
}

function listBundledFiles(outputDirectory: string, platform: Platform): string[] {
  return listFiles(path.join(outputDirectory, "_expo/static/js", platform))
    .filter((filePath) => filePath.endsWith(".map"))
    .flatMap((mapPath): string[] => JSON.parse(readFileSync(mapPath, "utf8")).sources)
    .map((source) => source.replace(/^\//, ""));
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), "deskline-bundles-"));
try {
  // The Hermes compiler ships for Linux on x64 only.
  const hasHermesCompiler = process.platform !== "linux" || process.arch === "x64";
  const exportOptions = ["--source-maps", ...(hasHermesCompiler ? [] : ["--no-bytecode"])];
  execFileSync("expo", ["export", "--output-dir", outputDirectory, ...exportOptions], {
    stdio: "inherit",
  });

  const problems = PLATFORMS.flatMap((platform) =>
    findBundleProblems(platform, listBundledFiles(outputDirectory, platform), listFiles("native")),
  );
  console.log(problems.join("\n") || "Both bundles hold every native adapter and no dev code.");
  process.exitCode = problems.length > 0 ? 1 : 0;
} finally {
  rmSync(outputDirectory, { recursive: true });
}
