const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The browser's SQLite is a WebAssembly file.
config.resolver.assetExts.push("wasm");

// jschardet's default build imports node:zlib, which phones lack.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === "jschardet" ? { ...context, unstable_conditionNames: ["browser"] } : context,
    name,
    platform,
  );

module.exports = config;
