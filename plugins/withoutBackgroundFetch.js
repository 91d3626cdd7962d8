const { withInfoPlist } = require("expo/config-plugins");

/** expo-task-manager always declares background fetch, and App Review rejects an unused mode. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const infoPlist = plistConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return plistConfig;
  });
};
