/** Every test of the app runs under both of jest-expo's phone presets. */
const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ["<rootDir>/apps/mobile", "<rootDir>/packages", "<rootDir>/dev"],
  resolver: "react-native-reanimated/jest/resolver.js",
  globalSetup: "<rootDir>/dev/jest/compileStylesheet.js",
  setupFiles: ["react-native-gesture-handler/jestSetup.js", "<rootDir>/dev/jest/mockNativeModules.js"],
  setupFilesAfterEnv: ["<rootDir>/dev/jest/setUpTests.js"],
  moduleNameMapper: {
    // The browser build resolves with an undefined status under jest-expo.
    "^axios$": require.resolve("axios/dist/node/axios.cjs"),
    "\\.css$": "<rootDir>/dev/jest/injectStylesheet.js",
  },
  // These packages ship only ES modules or untranspiled source.
  transformIgnorePatterns: [
    "/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|@noble|@scure|phosphor-react-native|react-error-boundary|uuid))",
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 60_000 };
