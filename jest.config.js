// West of UTC, so that a date built from UTC components is visibly wrong in the evening.
process.env.TZ = "America/New_York";

const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@shopify/flash-list",
  "@reduxjs",
  "react-redux",
  "immer",
  "iconsax",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/dev"],
    testMatch: ["**/*.test.ts?(x)"],
    setupFiles: ["<rootDir>/dev/testing/nativeModules.ts"],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/lifecycle.ts"],
    clearMocks: true,
    transformIgnorePatterns: [
      `node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "node_modules/@react-native/babel-preset",
    ],
    moduleNameMapper: {
      "^axios$": "<rootDir>/node_modules/axios/dist/node/axios.cjs",
      "^@gorhom/bottom-sheet$": "<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts",
    },
  };
}

module.exports = { projects: ["ios", "android"].map(createProject), maxWorkers: "100%" };
