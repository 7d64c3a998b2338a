import type { Platform } from "./export-bundles";

const FORBIDDEN_PATH_PATTERN = /^(dev|test|bench|node_modules\/react-native-web)\//;

/** A file is specific to a platform if its name is like `links.ios.ts` or `ios-widget.tsx`. */
function isSourceForPlatform(filePath: string, platform: Platform): boolean {
  const isSource = /\.tsx?$/.test(filePath) && !filePath.endsWith(".d.ts");
  const filePlatform = filePath.match(/[/.](ios|android)[.-]/)?.[1] ?? platform;
  return isSource && filePlatform === platform;
}

/** All paths are relative to the repository's root. */
export function findBundleProblems(
  platform: Platform,
  bundledPaths: string[],
  nativePaths: string[],
): string[] {
  const missingPaths = nativePaths.filter(
    (filePath) => isSourceForPlatform(filePath, platform) && !bundledPaths.includes(filePath),
  );
  const forbiddenPaths = bundledPaths.filter((filePath) => FORBIDDEN_PATH_PATTERN.test(filePath));
  return [
    ...missingPaths.map((filePath) => `The ${platform} bundle lacks ${filePath}`),
    ...forbiddenPaths.map((filePath) => `The ${platform} bundle contains ${filePath}`),
  ];
}
