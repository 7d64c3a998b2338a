const expoPreset = require("jest-expo/jest-preset");

/** Packages that ship only ES modules or untranspiled source, besides those in Expo's preset. */
const UNTRANSPILED_PACKAGES = ["nativewind", "sonner-native", "@shopify", "jose", "nanoid"];

const [nodeModulesPattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/test"],
  testMatch: ["**/*.test.{ts,tsx}"],
  testPathIgnorePatterns: ["<rootDir>/test/e2e/"],
  resolver: "react-native-worklets/jest/resolver",
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
  transformIgnorePatterns: [
    nodeModulesPattern.replace("(?!(", `(?!(${UNTRANSPILED_PACKAGES.join("|")}|`),
    ...otherPatterns,
  ],
  // The first render in a file transpiles React Native, which takes long on a cold cache.
  testTimeout: 120_000,
};
