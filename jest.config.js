const expoPreset = require("jest-expo/jest-preset");

/** Packages that ship only ES modules or untranspiled source, besides those in Expo's preset. */
const UNTRANSPILED_PACKAGES = ["nativewind", "sonner-native", "@shopify", "jose", "nanoid"];

const [nodeModulesPattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

const sharedConfig = {
  roots: ["<rootDir>/test"],
  testPathIgnorePatterns: ["<rootDir>/test/e2e/"],
  resolver: "react-native-worklets/jest/resolver",
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
  transformIgnorePatterns: [
    nodeModulesPattern.replace("(?!(", `(?!(${UNTRANSPILED_PACKAGES.join("|")}|`),
    ...otherPatterns,
  ],
};

module.exports = {
  // Screen tests, the .tsx files, run on both platforms.
  projects: [
    {
      ...sharedConfig,
      displayName: "iOS",
      preset: "jest-expo/ios",
      testMatch: ["**/*.test.{ts,tsx}"],
    },
    {
      ...sharedConfig,
      displayName: "Android",
      preset: "jest-expo/android",
      testMatch: ["**/*.test.tsx"],
    },
  ],
  // The first render in a file transpiles React Native, which takes long on a cold cache.
  testTimeout: 120_000,
};
