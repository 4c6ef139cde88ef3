const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

// A directory may import only from those after it.
const LAYERS = [
  "app",
  "components",
  "hooks",
  "store",
  "sync",
  "database",
  "api",
  "device",
  "domain",
  "generated",
  "constants",
  "locales",
];
const TEST_FILES = ["**/*.test.{ts,tsx}"];
const NATIVE_ADAPTERS = {
  group: ["@/device/native/*"],
  message: "Only the entry points import native adapters.",
};
const DATA_LAYERS = {
  group: ["@/store/*", "@/sync/*", "@/database/*"],
  allowTypeImports: true,
  message: "Screens and components reach data through hooks/.",
};

function restrictLayerImports(layer, index) {
  const patterns = [
    { group: ["@/dev/*", "@/e2e/*"], message: "Only dev/ and tests import development code." },
    { group: ["../*"], message: "Import other directories through the @/ alias." },
    ...LAYERS.slice(0, index).map((upperLayer) => ({
      group: [`@/${upperLayer}/*`],
      message: `${layer}/ is below ${upperLayer}/ and must not import it.`,
    })),
  ];
  const restrictImports = (files, ...extraPatterns) => ({
    files: [files],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [...patterns, ...extraPatterns] }] },
  });
  const overridesByLayer = {
    app: [restrictImports("app/**/*-screen.tsx", NATIVE_ADAPTERS, DATA_LAYERS)],
    components: [restrictImports("components/**", NATIVE_ADAPTERS, DATA_LAYERS)],
    device: [restrictImports("device/native/**")],
  };
  return [restrictImports(`${layer}/**`, NATIVE_ADAPTERS), ...(overridesByLayer[layer] ?? [])];
}

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "server", "android", "ios", "playwright-report"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    settings: { "import/internal-regex": "^@/" },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal"],
          "newlines-between": "always",
          alphabetize: { order: "asc" },
        },
      ],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      // tsc checks the same, without parsing every dependency a second time.
      "import/namespace": "off",
      "import/named": "off",
      "import/default": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  ...LAYERS.flatMap(restrictLayerImports),
]);
