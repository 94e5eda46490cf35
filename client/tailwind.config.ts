import type { Config } from "tailwindcss";

import { COLOR_NAMES } from "./src/theme/colors";
import { FONT_FAMILIES } from "./src/theme/fonts";

export default {
  content: { relative: true, files: ["./app/**/*.tsx", "./src/**/*.{ts,tsx}"] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Its type declaration is empty.
  presets: [require("nativewind/preset")],
  // With the default, "media", NativeWind throws when the preview's stylesheet loads.
  darkMode: "class",
  // On the phone each weight is its own font family, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily: FONT_FAMILIES,
    extend: {
      colors: Object.fromEntries(COLOR_NAMES.map((name) => [name, `var(--color-${name})`])),
      borderRadius: { control: "14px", card: "20px", sheet: "24px" },
    },
  },
} satisfies Config;
