import path from "node:path";
import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";
import importRules from "./eslint.importRules.mjs";

/** The parts of mobile/src. Each imports only from those after it. */
const APP_LAYERS = [
  "App.tsx",
  "navigation",
  "screens/today",
  "screens/more",
  "screens/welcome",
  "screens/settings",
  "screens/dashboards",
  "screens/connections",
  "screens/model",
  "screens/sync",
  "screens/assistant",
  "screens/inbox",
  "screens/review",
  "screens/recipeDrafts",
  "screens/drafts",
  "screens/drafts/presenters",
  "screens/album",
  "screens/calendar",
  "screens/calendar/feed",
  "screens/calendar/form",
  "screens/calendar/month",
  "screens/calendar/grid",
  "screens/calendar/pager",
  "screens/calendar/layout",
  "screens/calendar/occurrences",
  "screens/capture",
  "screens/child",
  "screens/rewards",
  "screens/meals",
  "screens/recipes",
  "screens/shopping",
  "screens/memory",
  "screens/search",
  "screens/reminders",
  "screens/tasks",
  "screens/plans",
  "providers",
  "notifications",
  "voice",
  "components/form",
  "components",
  "hooks",
  "device",
  "controls",
  "toasts.ts",
  "uploads",
  "offline",
  "auth",
  "routeParams.ts",
];

function forbidImports(files, group) {
  const message = "Imports run one way; see docs/architecture.md.";
  return { files, rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] } };
}

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "**/ios/", "**/android/", "**/test-results/"]),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
    },
  },
  {
    files: ["{mobile,dashboard,ui}/src/**", "dev/{phone,wall}/**/*.tsx"],
    extends: [reactHooks.configs.flat.recommended],
    ignores: ["**/*.json"],
  },
  forbidImports(["backend/src/services/**/*.ts"], ["**/routes/**", "**/middleware/**", "**/features/**"]),
  forbidImports(["backend/src/{models,adapters}/**/*.ts"], ["**/routes/**", "**/services/**"]),
  forbidImports(["backend/src/reading/**/*.ts"], ["**/routes/**", "**/services/**", "**/models/**"]),
  {
    files: ["*/src/**/*.{ts,tsx}"],
    // Their types are mutually recursive: the context lists the rules, whose hooks take the context.
    ignores: ["backend/src/context.ts", "backend/src/services/records/collectionRules.ts"],
    plugins: { imports: importRules },
    rules: { "imports/no-cycle": "error" },
  },
  {
    files: ["mobile/src/**/*.{ts,tsx}"],
    rules: {
      "imports/no-upward-import": [
        "error",
        { rootDirectory: path.join(import.meta.dirname, "mobile/src"), layers: APP_LAYERS },
      ],
    },
  },
  {
    // What Chromium and Node have and a phone lacks. Browser adapters live in device/ and platform/.
    files: ["{mobile,dashboard,ui,client,domain}/src/**/*.{ts,tsx}"],
    ignores: ["mobile/src/device/**", "client/src/platform/**"],
    rules: {
      "no-restricted-globals": [
        "error",
        "window",
        "document",
        "navigator",
        "location",
        "localStorage",
        "crypto",
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/], MemberExpression[property.name=/^formatRange/]",
          message: "Hermes lacks this part of Intl.",
        },
        {
          selector: "JSXOpeningElement[name.name='Switch'] > JSXAttribute[name.name='aria-label']",
          message: "On a phone, Switch ignores aria-label. Use accessibilityLabel.",
        },
        {
          selector:
            "JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type='Literal'])",
          message: "On a phone, text must be inside a Text.",
        },
      ],
    },
  },
  {
    files: [
      "**/tests/**/*.{ts,tsx}",
      "**/__mocks__/**/*.{ts,tsx}",
      "{e2e,backend/interop}/**/*.ts",
      "**/*.{js,cjs,mjs}",
    ],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
);
