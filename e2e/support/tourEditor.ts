import { randomUUID } from "node:crypto";

import { decodePolyline } from "../../client/src/core/geometry";
import type { Phone } from "./phone";
import type { Rider } from "./rider";
import { BEGUES, GAVA, VALLIRANA } from "./tours";

// Longer than the 500 ms after which the map reports a long press.
const LONG_PRESS_DURATION_MS = 800;

export async function searchPlaces(phone: Phone, text: string) {
  await phone.getButton("Search, or hold the map").click();
  await phone.page.getByLabel("Search places").fill(text);
}

export async function addPlaces(phone: Phone, ...names: string[]) {
  for (const name of names) {
    await searchPlaces(phone, name);
    await phone.getButton(new RegExp(`^${name} `)).click();
  }
}

/** Presses the part of the map that the editor's panel never covers. */
export async function longPressMap(phone: Phone) {
  await phone.page.mouse.click(150, 220, { delay: LONG_PRESS_DURATION_MS });
}

export function getDragHandles(phone: Phone) {
  return phone.getButton(/^Drag .* to reorder$/);
}

/** A start, 10 waypoints and an end in the sample region. */
export function buildLongestItinerary() {
  return Array.from({ length: 12 }, (_, index) => ({
    name: `Stop ${index}`,
    lat: 41.3 + index * 0.02,
    lon: 1.88 + (index % 2) * 0.03,
  }));
}

export async function createLoopCourse(owner: Rider) {
  const loop = await owner.callApi("POST", "/route", { points: [GAVA, BEGUES, VALLIRANA, GAVA] });
  return owner.callApi("POST", "/courses", {
    id: randomUUID(),
    name: "Garraf loop",
    startedAt: new Date(0).toISOString(),
    points: decodePolyline(loop.polyline).map((point, index) => ({ ...point, ts: index * 3000 })),
  });
}
