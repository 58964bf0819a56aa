import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";

const TEST_FILES = ["**/*.test.{ts,tsx}"];

const restrictImports = (...patterns) => ({ "no-restricted-imports": ["error", { patterns }] });

const devImports = {
  group: ["@bookbag/dev", "**/dev/**"],
  message: "Imports run one way: dev, then apps/mobile, then packages.",
};
const appImports = { ...devImports, group: ["@bookbag/mobile", "**/apps/**"] };

export default defineConfig([
  globalIgnores(["**/dist", "**/.expo", "server", "screenshots", "packages/api/src/schema.d.ts"]),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      // TypeScript checks these, and they parse every imported package again.
      "import/namespace": "off",
      "import/named": "off",
      "import/default": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
      "max-lines": ["error", 400],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-empty-object-type": ["error", { allowInterfaces: "with-single-extends" }],
    },
  },
  { files: ["**/*.config.js", "**/plugins/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["apps/mobile/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": ["error", { name: "__DEV__", message: "Pass a stand-in from dev/ instead." }],
      ...restrictImports(
        devImports,
        { regex: "^date-fns$", message: "Import each function singly: Metro bundles the whole index." },
        { group: ["react-native-css"], message: "Styling belongs in packages/ui." },
      ),
    },
  },
  // This rule is for bundled code, and the native configuration runs in Node.
  { files: ["apps/mobile/config/**"], rules: { "expo/no-env-var-destructuring": "off" } },
  { files: ["packages/api/**"], rules: restrictImports(devImports, appImports) },
  {
    files: ["packages/ui/**"],
    rules: restrictImports(devImports, appImports, {
      group: ["@bookbag/api", "@react-navigation/*"],
      message: "packages/ui is presentational.",
    }),
  },
]);
