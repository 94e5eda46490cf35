import "./global.css";

import { createNativeAdapters } from "./src/adapters/nativeAdapters";
import { startApp } from "./src/App";

const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof apiUrl !== "string") {
  throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built");
}

startApp(createNativeAdapters(apiUrl));
