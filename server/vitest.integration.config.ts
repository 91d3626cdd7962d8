import { defineConfig } from "vitest/config";
import baseConfig from "./vitest.config.js";

export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ["tests/integration/**/*.test.ts"],
    exclude: [],
    setupFiles: ["tests/support/setup.ts", "tests/integration/support/setup.ts"],
    // The server processes of one test open about 40 connections; PostgreSQL allows 100 by default.
    maxWorkers: 2,
    testTimeout: 120_000,
    expect: { poll: { timeout: 60_000, interval: 100 } },
  },
});
