import { type APIRequestContext, expect, test as base } from "@playwright/test";

import type { SimulatedDevice } from "../../dev/preview/simulation/simulator";
import { type DevServer, startDevServer } from "./devServer";
import { Phone } from "./phone";
import { Rider } from "./rider";

interface TestFixtures {
  /** The dev server, emptied before each test. */
  server: APIRequestContext;
  /** Signs in as `nickname`, creating the account if needed. */
  createRider: (nickname: string) => Promise<Rider>;
  /** Opens the app on a new phone, as a guest if `rider` is null. */
  openPhone: (
    rider: Rider | null,
    path?: string,
    device?: Partial<SimulatedDevice>,
  ) => Promise<Phone>;
}

function buildLocalStorage(apiUrl: string, rider: Rider | null, device: Partial<SimulatedDevice>) {
  const items = {
    "preview.apiUrl": apiUrl,
    "preview.device": JSON.stringify({ state: { position: null, ...device }, version: 0 }),
    ...(rider && {
      "session.token": rider.credentials.token,
      "session.user": JSON.stringify(rider.credentials.user),
    }),
  };
  return Object.entries(items).map(([name, value]) => ({ name, value }));
}

export const test = base.extend<TestFixtures, { devServer: DevServer; apiUrl: string }>({
  devServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const devServer = await startDevServer();
      await provide(devServer);
      await devServer.stop();
    },
    { scope: "worker", timeout: 300_000 },
  ],

  apiUrl: [({ devServer }, provide) => provide(devServer.url), { scope: "worker" }],

  server: async ({ playwright, apiUrl }, provide) => {
    const server = await playwright.request.newContext({ baseURL: apiUrl, timeout: 120_000 });
    await expect(() => server.delete("/dev/data", { failOnStatusCode: true })).toPass();
    await provide(server);
    await server.dispose();
  },

  createRider: async ({ server }, provide) => {
    await provide(async (nickname) => {
      const email = `${encodeURIComponent(nickname).toLowerCase()}@example.com`;
      const response = await server.post("/dev/sessions", {
        data: { email, nickname },
        failOnStatusCode: true,
      });
      return new Rider(server, await response.json());
    });
  },

  openPhone: async ({ browser, baseURL, apiUrl, server: _server }, provide) => {
    const phones: Phone[] = [];

    await provide(async (rider, path = "/", device = {}) => {
      const localStorage = buildLocalStorage(apiUrl, rider, device);
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: String(baseURL), localStorage }] },
      });
      const page = await context.newPage();
      // A reused preview would reload the page whenever a source file is saved.
      if (process.env.PREVIEW_URL) await page.routeWebSocket(/\/(hot|message)$/, () => {});
      const phone = new Phone(page);
      phones.push(phone);
      await page.goto(path);
      return phone;
    });

    const consoleMessages = phones.flatMap((phone) => phone.console.getUnexpectedMessages());
    await Promise.all(phones.map((phone) => phone.page.context().close()));
    expect(consoleMessages, "Warnings and errors in the browser console").toEqual([]);
  },
});

export { expect };
