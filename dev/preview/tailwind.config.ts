import type { Config } from "tailwindcss";

import clientConfig from "../../client/tailwind.config";

export default {
  ...clientConfig,
  content: ["../../client/app/**/*.tsx", "../../client/src/**/*.{ts,tsx}"],
} satisfies Config;
