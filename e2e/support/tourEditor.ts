import type { Phone } from "./Phone";

// Longer than the 500 ms after which the map reports a long press.
const HOLD_DURATION_MS = 800;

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

/** Holds the part of the map that the editor's panel never covers. */
export async function holdMap(phone: Phone) {
  await phone.page.mouse.click(150, 220, { delay: HOLD_DURATION_MS });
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
