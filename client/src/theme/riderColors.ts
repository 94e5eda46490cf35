import type { ThemeName } from "./colors";

interface RiderColor {
  /** Behind `on-accent` text, in both themes. */
  fill: string;
  /** Readable on the theme's background and surface. */
  text: Record<ThemeName, string>;
}

function createRiderColor(fill: string, lightThemeText: string): RiderColor {
  return { fill, text: { dark: fill, light: lightThemeText } };
}

const RIDER_COLORS = [
  createRiderColor("#f59e0b", "#b45309"),
  createRiderColor("#a78bfa", "#6d28d9"),
  createRiderColor("#06b6d4", "#0e7490"),
  createRiderColor("#f472b6", "#be185d"),
  createRiderColor("#84cc16", "#4d7c0f"),
  createRiderColor("#fb7185", "#be123c"),
  createRiderColor("#2dd4bf", "#0f766e"),
  createRiderColor("#fde047", "#854d0e"),
  createRiderColor("#e879f9", "#a21caf"),
  createRiderColor("#93c5fd", "#1d4ed8"),
  createRiderColor("#fdba74", "#c2410c"),
  createRiderColor("#86efac", "#15803d"),
] as const;

/** Within a tour, colors follow the join order, so that a small group has no duplicates. */
export function getRiderColor(joinOrder: number): RiderColor {
  return RIDER_COLORS[joinOrder % RIDER_COLORS.length] ?? RIDER_COLORS[0];
}

/** Without a `joinOrder`, as outside a tour, the color is derived from the rider's id. */
export function selectRiderColor(riderId: string, joinOrder: number | null): RiderColor {
  if (joinOrder !== null) return getRiderColor(joinOrder);
  const characterCodes = Array.from(riderId, (character) => character.charCodeAt(0));
  return getRiderColor(characterCodes.reduce((sum, code) => sum + code, 0));
}
