const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** The directories that each production directory must not import. Imports run one way. */
const FORBIDDEN_IMPORTS = {
  app: ["native", "dev", "test"],
  components: ["app", "native", "dev", "test"],
  hooks: ["app", "components", "native", "dev", "test"],
  lib: ["app", "components", "hooks", "native", "dev", "test"],
  native: ["app", "components", "hooks", "dev", "test"],
  "index.ts": ["dev", "test"],
};

const importZones = Object.entries(FORBIDDEN_IMPORTS).map(([target, directories]) => ({
  target: `./${target}`,
  from: directories.map((directory) => `./${directory}`),
}));

module.exports = defineConfig([
  globalIgnores([
    "server/",
    "**/dist/",
    "**/.expo/",
    "**/ios/Pods/",
    "test-results/",
    "lib/api/schema.d.ts",
  ]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/no-restricted-paths": ["error", { zones: importZones }],
      // A Playwright fixture without dependencies must still destructure its first parameter.
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
      // tsc covers these three, and each of them parses every imported package.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["{app,components,hooks,lib,native}/**", "index.ts"],
    rules: {
      "no-restricted-globals": ["error", "window", "document", "localStorage", "__DEV__"],
    },
  },
]);
