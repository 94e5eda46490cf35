/** The background class and the text color of badges and banners. */
export const TONES = {
  accent: { className: "bg-accent-soft", color: "accent-text" },
  warning: { className: "bg-warning-soft", color: "warning-text" },
  danger: { className: "bg-danger-soft", color: "danger-text" },
  neutral: { className: "bg-raised", color: "foreground" },
} as const;

export type Tone = keyof typeof TONES;
