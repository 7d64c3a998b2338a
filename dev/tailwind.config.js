const path = require("node:path");

const rootConfig = require("../tailwind.config");

module.exports = {
  ...rootConfig,
  content: [...rootConfig.content, path.join(__dirname, "preview/**/*.tsx")],
};
