const appConfig = require("../app.json");

// Asset and plugin paths are relative to the Expo project, which for development is this directory.
module.exports = JSON.parse(JSON.stringify(appConfig).replaceAll('"./', '"../'));
