import { existsSync } from "node:fs";
import path from "node:path";

export function findProgram(name: string): string | undefined {
  const directories: string[] = (process.env.PATH ?? "").split(path.delimiter);
  return directories.map((directory) => path.join(directory, name)).find(existsSync);
}

/** A test that needs an optional program skips where it is absent, but never in CI. */
export function shouldSkipWithout(programName: string): boolean {
  return !process.env.CI && !findProgram(programName);
}
