const path = require("node:path");

const lucideDirectory = path.dirname(require.resolve("lucide-react-native"));

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/src"],
  setupFiles: ["<rootDir>/src/testing/setup.ts"],
  moduleNameMapper: { "^lucide-react-native/icons/(.*)$": `${lucideDirectory}/icons/$1.js` },
  fakeTimers: { enableGlobally: true },
  clearMocks: true,
  // With an empty cache, the first test compiles React Native and the routes.
  testTimeout: 600_000,
};
