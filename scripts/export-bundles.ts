import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";
import path from "node:path";

export const PLATFORMS = ["ios", "android"] as const;

export type Platform = (typeof PLATFORMS)[number];

/** The Hermes compiler ships for Linux on x64 only. */
export const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";

/** Exports the production bundles of both platforms, with their source maps. */
export function exportBundles(outputDirectory: string): void {
  const options = ["--source-maps", ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"])];
  execFileSync("npx", ["expo", "export", "--output-dir", outputDirectory, ...options], {
    cwd: path.dirname(__dirname),
    stdio: ["ignore", "ignore", "inherit"],
  });
}

export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" }).map((filePath) =>
    path.join(directory, filePath),
  );
}

export function listBundleFiles(outputDirectory: string, platform: Platform): string[] {
  return listFiles(path.join(outputDirectory, "_expo/static/js", platform));
}
