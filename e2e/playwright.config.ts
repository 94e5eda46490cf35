import { defineConfig } from "@playwright/test";

import { findChromium } from "./support/chromium";

const PREVIEW_PORT = 8083;
// PREVIEW_URL reuses the preview of a running `npm run dev`, which skips the bundling.
const previewUrl = process.env.PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`;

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
    baseURL: previewUrl,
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
  webServer: {
    command: `npx expo export --platform web --no-minify && npx tsx ../../e2e/support/servePreview.ts ${PREVIEW_PORT}`,
    cwd: "../dev/preview",
    url: previewUrl,
    reuseExistingServer: process.env.PREVIEW_URL !== undefined,
    timeout: 600_000,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
  },
});
