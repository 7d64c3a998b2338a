import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import plist from "@expo/plist";

import { REPOSITORY_ROOT } from "./native-sources";

const PROJECT_PATHS = [
  "package.json",
  "app.config.ts",
  "theme.config.js",
  "assets",
  "modules",
  "plugins",
  "targets",
];

/** Runs `expo prebuild` in a temporary copy of the project, with the given build settings. */
export function runPrebuild(buildSettings) {
  const directory = mkdtempSync(path.join(tmpdir(), "deskline-prebuild-"));
  for (const projectPath of PROJECT_PATHS) {
    const destination = path.join(directory, projectPath);
    cpSync(path.join(REPOSITORY_ROOT, projectPath), destination, { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, "node_modules"), path.join(directory, "node_modules"));

  const env = { ...process.env, ...buildSettings, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const runProgram = (name, args) =>
    execFileSync(path.join(directory, "node_modules/.bin", name), args, {
      cwd: directory,
      env,
      encoding: "utf8",
      stdio: "pipe",
    });
  runProgram("expo", ["prebuild", "--no-install"]);

  const readText = (filePath) => readFileSync(path.join(directory, filePath), "utf8");
  const runAutolinking = (command, platform) =>
    JSON.parse(runProgram("expo-modules-autolinking", [command, "-p", platform, "--json"]));
  return {
    readText,
    readPlist: (filePath) => plist.parse(readText(filePath)),
    resolveModules: (platform) => runAutolinking("resolve", platform).modules,
    listReactNativeModules: (platform) =>
      Object.keys(runAutolinking("react-native-config", platform).dependencies),
    remove: () => rmSync(directory, { recursive: true }),
  };
}
