import { type FullConfig, request } from "@playwright/test";

/** Metro bundles on the first request, which would otherwise count against the first test. */
export default async function buildPreviewBundle(config: FullConfig) {
  const client = await request.newContext({
    baseURL: config.projects[0].use.baseURL,
    timeout: 600_000,
  });
  const html = await (await client.get("/")).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html) ?? [];
  const response = await client.get(bundlePath);
  if (!response.ok()) throw new Error(`Preview bundle failed: ${await response.text()}`);
  await client.dispose();
}
