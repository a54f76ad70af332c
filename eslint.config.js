import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const DEV = { regex: '(^|/)(dev|test|bench)/', message: 'Release code imports no dev tooling.' };
const ADAPTERS = { regex: '(^|/)adapters/', message: 'Only entry points import adapters.' };
const SCREENS = { regex: '(^|/)screens/', message: 'Only navigation imports screens.' };
const COMPONENTS = { regex: '(^|/)components/', message: 'This layer renders nothing.' };
const HOOKS = { regex: '(^|/)hooks/', message: 'Only screens and navigation import hooks.' };
const DATA_LAYER = { regex: '(^|/)(services|store)/', message: 'Go through a hook.' };
const FRAMEWORKS = { regex: '^(react|expo|firebase)', message: 'The domain is framework-free.' };
const PLATFORM = {
  regex:
    '^(firebase|@react-native-async-storage|@react-native-community/netinfo|expo-(?!linear-gradient|status-bar))',
  message: 'Only services import Firebase and device APIs.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'test-results/', 'playwright-report/']),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // The resolver of this plugin does not support package `exports`; the bundlers check these.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
  // A Playwright fixture destructures its first argument and calls a function named `use`.
  {
    files: ['test/e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  restrictImports(['index.js', 'adapters/**', 'functions/**'], [DEV]),
  restrictImports(['App.js', 'src/**', 'functions/src/**'], [DEV, ADAPTERS]),
  restrictImports(['domain/**'], [DEV, ADAPTERS, FRAMEWORKS, { regex: '(^|/)src/' }]),
  restrictImports(['src/screens/**', 'src/navigation/**'], [DEV, ADAPTERS, DATA_LAYER, PLATFORM]),
  restrictImports(['src/components/**'], [DEV, ADAPTERS, SCREENS, HOOKS, DATA_LAYER, PLATFORM]),
  restrictImports(['src/hooks/**'], [DEV, ADAPTERS, SCREENS, COMPONENTS, PLATFORM]),
  restrictImports(['src/services/**', 'src/store/**'], [DEV, ADAPTERS, SCREENS, COMPONENTS, HOOKS]),
]);
