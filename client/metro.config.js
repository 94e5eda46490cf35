const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: "./global.css",
  // NativeWind's default of 14 would render everything 12.5% smaller than designed.
  inlineRem: 16,
});
