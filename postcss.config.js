// Metro cannot resolve the relative image URLs in Leaflet's stylesheet, so they become data URLs.
module.exports = { plugins: { "postcss-url": { url: "inline" } } };
