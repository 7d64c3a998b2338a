const { palettes } = require("../../theme.config");

/** A watch is always dark. The views load these colors by name. */
const COLOR_TOKENS = ["success", "warning", "danger", "dnd", "muted", "successFill", "dangerFill"];

/** @type {import("@bacons/apple-targets/app.plugin").Config} */
module.exports = {
  type: "watch",
  name: "DesklineWatch",
  displayName: "Deskline",
  bundleIdentifier: ".watchkitapp",
  deploymentTarget: "10.0",
  icon: "../../assets/icon.png",
  frameworks: ["WatchConnectivity"],
  colors: {
    $accent: palettes.dark.primary,
    ...Object.fromEntries(COLOR_TOKENS.map((token) => [token, palettes.dark[token]])),
  },
};
