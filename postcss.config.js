const path = require("node:path");

// Metro cannot resolve the relative image URLs in Leaflet's stylesheet, so they become data URLs.
const basePath = path.dirname(require.resolve("leaflet/dist/leaflet.css"));

module.exports = { plugins: { "postcss-url": { url: "inline", basePath } } };
