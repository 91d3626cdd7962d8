const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The browser's QR decoder is served with the app; see src/components/scanner.
config.resolver.assetExts.push("wasm");
// Metro's cache is shared by every checkout on a machine. Its default key omits two values that
// Expo inlines: the absolute path of a DOM component, and EXPO_PUBLIC_API_URL.
config.cacheVersion = JSON.stringify([__dirname, process.env.EXPO_PUBLIC_API_URL]);

module.exports = config;
