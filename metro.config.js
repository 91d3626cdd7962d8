const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The browser's QR decoder is served with the app; see src/components/scanner.
config.resolver.assetExts.push("wasm");

module.exports = config;
