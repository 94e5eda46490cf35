import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./server/openapi.json",
  // Emptying the directory first would break a running Metro server.
  output: { path: "client/src/api/generated", clean: false },
  plugins: [
    { name: "@hey-api/client-axios", throwOnError: true },
    "@hey-api/typescript",
    "@hey-api/sdk",
    { name: "@tanstack/react-query", queryKeys: { tags: true }, infiniteQueryKeys: { tags: true } },
  ],
});
