import { defineConfig } from "@playwright/test";

import { findChromium } from "./support/chromium";

const exportedPreviewServer = {
  command:
    "npx expo export --platform web --no-minify && npx tsx ../../e2e/support/servePreview.ts",
  cwd: "../dev/preview",
  // Playwright passes the named group to its workers as EXPORTED_PREVIEW_URL.
  wait: { stdout: /Preview: (?<exported_preview_url>\S+)/ },
  timeout: 600_000,
  env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
};

export default defineConfig({
  outputDir: "../test-results",
  projects: [
    { name: "tests", testDir: "tests" },
    { name: "screenshots", testDir: "screenshots", testMatch: "*.ts" },
  ],
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: process.env.PREVIEW_URL ?? process.env.EXPORTED_PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    // Without this permission, Chromium announces its ICE candidates over multicast DNS.
    permissions: ["microphone"],
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-gpu",
        "--font-render-hinting=none",
        "--use-fake-device-for-media-stream",
        "--use-fake-ui-for-media-stream",
        "--allow-loopback-in-peer-connection",
        "--autoplay-policy=no-user-gesture-required",
      ],
    },
  },
  // Setting PREVIEW_URL reuses the preview of a running `npm run dev`, which skips the bundling.
  webServer: process.env.PREVIEW_URL ? undefined : exportedPreviewServer,
});
