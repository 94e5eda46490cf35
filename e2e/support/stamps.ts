import type { APIRequestContext } from "@playwright/test";

export const GELIDA_SPOT = { name: "Gelida", lat: 41.4409, lon: 1.8647 };
export const BEGUES_SPOT = { name: "Begues", lat: 41.3317, lon: 1.9219 };

export async function createStampTour(
  server: APIRequestContext,
  { title = "Hill towns", spots = [BEGUES_SPOT, GELIDA_SPOT] } = {},
): Promise<string> {
  const response = await server.post("/dev/stamp-tours", {
    data: { title, description: "Town squares worth the detour.", spots },
    failOnStatusCode: true,
  });
  return response.json();
}
