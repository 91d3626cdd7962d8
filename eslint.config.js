const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const { readdirSync } = require("node:fs");

/** Each layer may import from the layers after it, never from those before it. */
const LAYERS = [["routes"], ["pages"], ["components", "hooks"], ["redux", "services"], ["api"]];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `src/${directory}`),
}));

const featureZones = readdirSync(`${__dirname}/src/pages`).map((feature) => ({
  target: `src/pages/${feature}`,
  from: "src/pages",
  except: [`./${feature}`],
  message: "Move what two features share to components, hooks or utils.",
}));

const TEST_FILES = ["**/*.test.{ts,tsx}", "dev/testing/**", "e2e/**"];

module.exports = defineConfig(
  { ignores: ["server", "dist", "**/.expo", "e2e/.output"] },
  expoConfig,
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "src/api/generated.ts"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          name: "iconsax-react-nativejs",
          allowTypeImports: true,
          message: "Import each icon from iconsax-react-nativejs/dist/esm/<Name>.",
        },
      ],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            ...featureZones,
            { target: ["src", "App.tsx", "index.ts"], from: "dev" },
          ],
        },
      ],
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: ["**/*.web.{ts,tsx}"],
    rules: {
      "no-restricted-globals": [
        "error",
        "window",
        "document",
        "navigator",
        "localStorage",
        "location",
      ],
    },
  },
  // The factory of jest.mock cannot use imported bindings.
  { files: TEST_FILES, rules: { "@typescript-eslint/no-require-imports": "off" } },
  // Playwright reads a fixture's dependencies from its first parameter, which must be a pattern.
  {
    files: ["e2e/**"],
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
);
