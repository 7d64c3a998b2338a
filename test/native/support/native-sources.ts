import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import swiftLanguage from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";

export const REPOSITORY_ROOT = path.resolve(__dirname, "../../..");

registerDynamicLanguage({ swift: swiftLanguage });

/** Returns the repository-relative paths of our own native sources that end in `extension`. */
export function listNativeSources(extension) {
  return ["modules", "targets"].flatMap((directory) =>
    readdirSync(path.join(REPOSITORY_ROOT, directory), { recursive: true })
      .filter((filePath) => filePath.endsWith(extension))
      .map((filePath) => path.join(directory, filePath)),
  );
}

export function readSource(filePath) {
  return readFileSync(path.join(REPOSITORY_ROOT, filePath), "utf8");
}

export function parseSwift(source) {
  return parse("swift", source).root();
}
