import { defineConfig, globalIgnores } from "eslint/config";
import expoConfig from "eslint-config-expo/flat.js";
import typescriptEslint from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "client/src/testing/**", "e2e/**"];

const DEVICE_LIBRARIES = [
  "@react-native-async-storage/*",
  "@react-native-community/*",
  "expo-audio",
  "expo-crypto",
  "expo-document-picker",
  "expo-file-system",
  "expo-haptics",
  "expo-image-manipulator",
  "expo-image-picker",
  "expo-keep-awake",
  "expo-localization",
  "expo-location",
  "expo-notifications",
  "expo-secure-store",
  "expo-sharing",
  "expo-speech",
  "expo-sqlite",
  "expo-task-manager",
  "react-native-background-actions",
  "react-native-incall-manager",
  "react-native-map-link",
  "react-native-maps",
  "react-native-webrtc",
];

const PRODUCT_IMPORT_PATTERNS = [
  { regex: "(^|/)(dev|e2e|testing)/", message: "Product code never imports dev or test code." },
  {
    regex: "^lucide-react-native$",
    allowTypeImports: true,
    message: "Import lucide-react-native/icons/NAME. The index bundles every icon.",
  },
  { regex: "^date-fns$", message: "Import date-fns/NAME. The index bundles every function." },
];

export default defineConfig(
  globalIgnores(["server", ".data", "**/.expo", "**/dist", "client/src/api/generated"]),
  expoConfig,
  {
    rules: {
      "no-nested-ternary": "error",
      "no-restricted-properties": [
        "error",
        {
          object: "router",
          property: "push",
          message: "A double tap would open the screen twice. Use router.navigate.",
        },
      ],
      "import/order": [
        "error",
        {
          groups: [
            ["builtin", "external"],
            ["parent", "sibling"],
          ],
          "newlines-between": "always",
        },
      ],
      // TypeScript checks these, and they would parse every dependency.
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      // react-hook-form's submit handlers return a promise.
      "@typescript-eslint/no-misused-promises": [
        "error",
        { checksVoidReturn: { attributes: false } },
      ],
    },
  },
  {
    files: ["client/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: PRODUCT_IMPORT_PATTERNS }] },
  },
  {
    files: ["client/{app,src}/**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "client/src/adapters/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            ...PRODUCT_IMPORT_PATTERNS,
            {
              group: [...DEVICE_LIBRARIES, "**/adapters/*"],
              message: "Reach the device through a port in src/ports.",
            },
          ],
        },
      ],
    },
  },
);
