const path = require("node:path");

const rootConfig = require("../tailwind.config");

module.exports = {
  ...rootConfig,
  content: [...rootConfig.content, path.join(__dirname, "preview/**/*.tsx")],
  // With the default of "media", NativeWind throws in a browser when Metro injects the style sheet.
  // The theme uses CSS variables and no `dark:` class, so the setting changes nothing else.
  darkMode: "class",
};
