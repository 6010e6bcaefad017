const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

// Each layer may import only from the layers after it. The leaves import from no layer.
const LAYERS = ["app", "components", "hooks", "sync", "api"];
const LEAVES = ["adapters", "libs", "state", "theme"];
const TOOLING = ["dev", "e2e", "scripts", "testing"];

const toPaths = (directories) => directories.map((directory) => `./${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: toPaths(LAYERS.slice(0, index + 1)),
  message: `Imports run ${LAYERS.join(" → ")} → ${LEAVES.join(", ")}.`,
}));

const productZones = [
  ...layerZones,
  {
    target: toPaths(LEAVES),
    from: toPaths(LAYERS.slice(0, -1)),
    message: "A leaf directory imports from no layer.",
  },
  {
    target: toPaths(LEAVES),
    from: "./api",
    except: ["./generated"],
    message: "A leaf directory may import only the generated types and schemas from api/.",
  },
  {
    target: [...toPaths([...LAYERS, ...LEAVES]), "./index.ts"],
    from: toPaths(TOOLING),
    message: "Product code must work with the tooling directories deleted.",
  },
  {
    target: toPaths([...LAYERS, "dev", "libs", "state", "theme"]),
    from: "./adapters/native",
    message: "Only index.ts imports the native adapters. Call useAdapters.",
  },
];

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "api/generated/", "server/", "android/", "ios/"]),
  expoConfig,
  prettierConfig,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: productZones }],
      // These rules parse every imported package to repeat checks that TypeScript makes.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "no-console": "error",
      "no-restricted-imports": [
        "error",
        {
          name: "@expo/vector-icons",
          message: "This bundles every icon font. Import @expo/vector-icons/Feather.",
        },
        {
          name: "react-native",
          importNames: ["Modal"],
          message: "A bare Modal draws above the lock and the toasts. Use AppModal.",
        },
      ],
    },
  },
  {
    files: ["**/__tests__/**"],
    rules: {
      "import/no-restricted-paths": ["error", { zones: [{ target: ".", from: "./dev" }] }],
    },
  },
  {
    files: ["components/ui/app-modal.tsx", "dev/**", "**/__tests__/**"],
    rules: { "no-restricted-imports": "off" },
  },
  { files: ["scripts/**", "e2e/benchmarks/**"], rules: { "no-console": "off" } },
  {
    // Playwright runs in Node, and a fixture must have the parameters `({}, use)`.
    files: ["e2e/**"],
    rules: {
      "expo/no-dynamic-env-var": "off",
      "no-empty-pattern": "off",
      "react-hooks/rules-of-hooks": "off",
    },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
