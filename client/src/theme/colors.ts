/** Each name is also a Tailwind color: `bg-surface`, `text-muted`, `border-accent-border`. */
const DARK_COLORS = {
  background: "#0f172a",
  surface: "#1e293b",
  raised: "#334155",
  border: "#334155",
  scrim: "#020617b3",
  foreground: "#ffffff",
  muted: "#94a3b8",
  disabled: "#a8b5c7",
  inactive: "#64748b",
  "on-dark": "#ffffff",

  accent: "#22c55e",
  "on-accent": "#0f172a",
  "accent-text": "#22c55e",
  "accent-soft": "#143b33",
  "accent-border": "#17553b",
  "accent-strong": "#15803d",

  danger: "#dc2626",
  "danger-text": "#fca5a5",
  "danger-soft": "#3b1d2a",
  warning: "#f59e0b",
  "warning-text": "#fcd34d",
  "warning-soft": "#3b2f12",

  route: "#4285f4",
  "route-casing": "#14346e",
  "route-dimmed": "#5672a0",
  "route-dimmed-casing": "#1c2b47",
  "waypoint-start": "#22c55e",
  "waypoint-via": "#f59e0b",
  "waypoint-end": "#f87171",
};

export type ColorName = keyof typeof DARK_COLORS;
export type ThemeColors = Record<ColorName, string>;
export type ThemeName = "dark" | "light";

const LIGHT_COLORS: ThemeColors = {
  ...DARK_COLORS,
  background: "#ffffff",
  surface: "#f8fafc",
  raised: "#e2e8f0",
  border: "#e2e8f0",
  scrim: "#0f172a80",
  foreground: "#0f172a",
  muted: "#5b6b82",
  disabled: "#55647a",
  inactive: "#94a3b8",

  "accent-text": "#15803d",
  "accent-soft": "#e3fcec",
  "accent-border": "#a7e8bf",

  "danger-text": "#b91c1c",
  "danger-soft": "#fee2e2",
  "warning-text": "#92400e",
  "warning-soft": "#fef3c7",

  route: "#1a73e8",
  "route-casing": "#0d47a1",
  "route-dimmed": "#b4cbef",
  "route-dimmed-casing": "#5f7fb3",
};

export const COLORS_BY_THEME: Record<ThemeName, ThemeColors> = {
  dark: DARK_COLORS,
  light: LIGHT_COLORS,
};

export const COLOR_NAMES = Object.keys(DARK_COLORS);
