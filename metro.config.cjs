const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");

module.exports = withUniwindConfig(getDefaultConfig(__dirname), {
  cssEntryFile: "./src/theme/global.css",
  // Uniwind always writes type declarations; this keeps them out of the tree.
  dtsFile: "./node_modules/uniwind-types.d.ts",
});
