/** Fails when a lock file holds an analytics, crash-reporting or advertising package. */
import { readFileSync } from "node:fs";

import { findTrackingPackages } from "./find-tracking-packages";

function listNpmPackages(): string[] {
  const lockFile: { packages: Record<string, unknown> } = JSON.parse(
    readFileSync("package-lock.json", "utf8"),
  );
  return Object.keys(lockFile.packages).map((path) => path.replace(/^.*node_modules\//, ""));
}

function listPythonPackages(): string[] {
  const lockFile = readFileSync("server/poetry.lock", "utf8");
  return lockFile.match(/(?<=^name = ").+(?="$)/gm) ?? [];
}

const packageNames = [...listNpmPackages(), ...listPythonPackages()];
const trackingPackages = findTrackingPackages(packageNames);

if (trackingPackages.length > 0) {
  console.error(`The lock files hold tracking packages: ${trackingPackages.join(", ")}`);
  process.exit(1);
}
console.log(`No analytics or advertising package among ${packageNames.length} packages.`);
