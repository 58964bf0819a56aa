const { getDefaultConfig } = require("expo/metro-config");
const { withNativewind } = require("nativewind/metro");

// The class name polyfill replaces `react-native` with a stale list of exports.
module.exports = withNativewind(getDefaultConfig(__dirname), {
  globalClassNamePolyfill: false,
  disableTypeScriptGeneration: true,
});
