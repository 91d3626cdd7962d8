import { test as baseTest, expect } from "@playwright/test";
import { WEB_URL } from "./environment";
import { startSystem } from "./startSystem";

/** Chromium logs every failed request, also those that a test causes on purpose. */
const NETWORK_FAILURE_PATTERN = /^(Failed to load resource|WebSocket connection)/;

export const test = baseTest.extend({
  /** The database of which the server gets a copy. */
  templateName: ["template1", { scope: "worker", option: true }],

  system: [
    async ({ templateName }, runTests) => {
      const system = await startSystem(templateName);
      await runTests(system);
      await system.stop();
    },
    { scope: "worker", auto: true },
  ],

  /**
   * `openApp(user, { path, ...contextOptions })` opens the app in a new browser context, signed in
   * if `user` is given. The test fails on a console error or a request that leaves loopback.
   */
  openApp: async ({ browser }, runTest) => {
    const contexts = [];
    const problems = [];

    await runTest(async (user, { path = "/", ...contextOptions } = {}) => {
      const localStorage = user ? [{ name: "sessionToken", value: user.token }] : [];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: WEB_URL, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      recordProblems(context, problems);

      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },
});

function recordProblems(context, problems) {
  context.on("weberror", (webError) => problems.push(`Uncaught error: ${webError.error().stack}`));
  context.on("console", (message) => {
    if (message.type() === "error" && !NETWORK_FAILURE_PATTERN.test(message.text())) {
      problems.push(`Console error: ${message.text()}`);
    }
  });
  context.on("request", (request) => {
    const { hostname } = new URL(request.url());
    if (hostname && hostname !== "127.0.0.1") problems.push(`External request: ${request.url()}`);
  });
}

export { expect };
