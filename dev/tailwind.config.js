// With the default of "media", NativeWind throws in a browser when Metro injects the style sheet.
// The theme uses CSS variables and no `dark:` class, so the setting changes nothing else.
module.exports = { ...require("../tailwind.config"), darkMode: "class" };
