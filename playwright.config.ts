import { defineConfig } from "@playwright/test";

import { findChromium, PHONE_OPTIONS } from "./e2e/support/browser";

export default defineConfig({
  globalSetup: "./e2e/support/global-setup.ts",
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: "list",
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_OPTIONS,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "flows", testDir: "e2e", testMatch: "*.spec.ts", timeout: 120_000 },
    {
      name: "screenshots",
      testDir: "e2e/screenshots",
      testMatch: "*.screens.ts",
      timeout: 240_000,
    },
    {
      name: "benchmark",
      testDir: "e2e/benchmarks",
      testMatch: "*.benchmark.ts",
      timeout: 600_000,
    },
  ],
});
