const { existsSync } = require("node:fs");
const { basename, join } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");

/** The smaller copy of a font or a glyph map, when tools/buildWeb.js has made one. */
function subsetOf(file) {
  if (!process.env.FONT_SUBSETS) return null;
  const subset = join(process.env.FONT_SUBSETS, basename(file).replace(/\.ttf$/, ".woff2"));
  return existsSync(subset) ? subset : null;
}

const config = getDefaultConfig(__dirname);
// Or a plain export would take the worker's address from what the last full build cached.
config.cacheVersion += process.env.EXPO_PUBLIC_SERVICE_WORKER ?? "no-worker";
config.resolver.assetExts.push("woff2");
config.resolver.resolveRequest = (context, name, platform) => {
  if (platform !== "web") return context.resolveRequest(context, name, platform);
  const found = context.resolveRequest(context, name, platform);
  if (found.type === "assetFiles")
    return { ...found, filePaths: found.filePaths.map((file) => subsetOf(file) ?? file) };
  if (found.type !== "sourceFile") return found;
  return { ...found, filePath: subsetOf(found.filePath) ?? found.filePath };
};

module.exports = withUniwindConfig(config, {
  cssEntryFile: "./src/theme/global.css",
  // Uniwind always writes type declarations; this keeps them out of the tree.
  dtsFile: "./node_modules/uniwind-types.d.ts",
});
