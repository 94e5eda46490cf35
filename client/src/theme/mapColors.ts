import type { ThemeName } from "./colors";

export interface MapColors {
  land: string;
  urban: string;
  wood: string;
  water: string;
  minorRoad: string;
  majorRoad: string;
  motorway: string;
  label: string;
}

/** Motorways are muted, since no route uses them. */
export const MAP_COLORS_BY_THEME: Record<ThemeName, MapColors> = {
  dark: {
    land: "#0d1524",
    urban: "#131c2e",
    wood: "#102122",
    water: "#0a1b34",
    minorRoad: "#273449",
    majorRoad: "#3d4c64",
    motorway: "#2f3b50",
    label: "#94a3b8",
  },
  light: {
    land: "#f1f3ee",
    urban: "#e9e9e6",
    wood: "#d9e9d2",
    water: "#bfdcf3",
    minorRoad: "#ffffff",
    majorRoad: "#fbe3a4",
    motorway: "#cfd4dc",
    label: "#475569",
  },
};
