export type UnitSystem = "metric" | "imperial";

/** A formatted number and its unit, which `Figure` sets in different sizes. */
export interface Quantity {
  value: string;
  unit: string;
}

const UNITS = {
  metric: { long: "km", longM: 1000, short: "m", shortM: 1, speed: "km/h" },
  imperial: {
    long: "mi",
    longM: 1609.344,
    short: "ft",
    shortM: 0.3048,
    speed: "mph",
  },
} as const;

/** "300 m", "56.5 km", "188 km". */
export function formatDistance(distanceM: number, unitSystem: UnitSystem): Quantity {
  const units = UNITS[unitSystem];
  const shortCount = Math.round(distanceM / units.shortM / 10) * 10;
  if (shortCount < 1000) return { value: String(shortCount), unit: units.short };
  const longCount = Math.round((distanceM / units.longM) * 10) / 10;
  return { value: longCount.toFixed(longCount < 100 ? 1 : 0), unit: units.long };
}

export function formatElevation(elevationM: number, unitSystem: UnitSystem): Quantity {
  const units = UNITS[unitSystem];
  return { value: String(Math.round(elevationM / units.shortM)), unit: units.short };
}

export function formatSpeed(speedMps: number, unitSystem: UnitSystem): Quantity {
  const units = UNITS[unitSystem];
  return { value: String(Math.round((speedMps * 3600) / units.longM)), unit: units.speed };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** "45 min", "1:09 h". */
export function formatRideTime(durationS: number): Quantity {
  const minutes = Math.round(durationS / 60);
  if (minutes < 60) return { value: String(minutes), unit: "min" };
  return { value: `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}`, unit: "h" };
}

/** "46:12", "1:46:12". */
export function formatStopwatchTime(durationS: number): string {
  const seconds = padTwoDigits(Math.floor(durationS % 60));
  const minutes = Math.floor(durationS / 60);
  if (minutes < 60) return `${minutes}:${seconds}`;
  return `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}:${seconds}`;
}

export function joinQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

/** "1 rider", "12 riders". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}
