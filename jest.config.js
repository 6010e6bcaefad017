const { getAndroidPreset, getIOSPreset } = require("jest-expo/config");

const ES_MODULE_PACKAGES = [
  "@expo",
  "@react-native",
  "@shopify/flash-list",
  "expo",
  "gifted-charts-core",
  "react-native",
  "sonner-native",
  "standard-navigation",
  "uuid",
];

function buildProject({ watchPlugins, ...preset }) {
  const [transformer, transformOptions] = preset.transform["\\.[jt]sx?$"];
  return {
    ...preset,
    // The per-platform presets do not fall back to Expo's Babel preset as the default one does.
    transform: {
      ...preset.transform,
      "\\.[jt]sx?$": [
        transformer,
        { ...transformOptions, presets: [require.resolve("expo/internal/babel-preset")] },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    testMatch: ["**/__tests__/**/*.test.ts?(x)"],
    modulePathIgnorePatterns: ["<rootDir>/(dev|dist|server)/"],
    setupFilesAfterEnv: ["<rootDir>/testing/setup.ts"],
    clearMocks: true,
  };
}

module.exports = {
  projects: [buildProject(getIOSPreset()), buildProject(getAndroidPreset())],
  // The first test of a file also loads the modules of the screen that it renders.
  testTimeout: 120_000,
};
