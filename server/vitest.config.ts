import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["tests/**/*.test.ts"],
    exclude: ["tests/integration/**"],
    globalSetup: "tests/support/globalSetup.ts",
    setupFiles: "tests/support/setup.ts",
    // Each worker starts one server on its own database and empties it before every test.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 30_000,
  },
});
