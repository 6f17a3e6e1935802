const { readdirSync } = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const APPLICATION_FILES = ['index.tsx', '{app,src}/**/*.{js,jsx,ts,tsx}'];
const TEST_FILES = ['**/__tests__/**'];

/** Each directory of src/, with the other directories of src/ that it may import. */
const ALLOWED_IMPORTS_BY_LAYER = {
  navigation: ['shared', 'design', 'store', 'services', 'text'],
  features: ['shared', 'design', 'store', 'services', 'cards', 'text', 'utilities'],
  shared: ['design', 'store', 'services', 'cards', 'text', 'utilities'],
  design: ['text', 'utilities'],
  store: ['services', 'cards', 'text', 'utilities'],
  services: ['cards', 'text', 'utilities'],
  cards: ['text', 'utilities'],
  text: [],
  utilities: [],
};

const featureNames = readdirSync(path.join(__dirname, 'src/features'));

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS_BY_LAYER).map(([layer, allowedLayers]) => ({
    target: `src/${layer}`,
    from: 'src',
    except: [layer, ...allowedLayers],
    message: `src/${layer} may import only: ${[layer, ...allowedLayers].join(', ')}.`,
  })),
  ...featureNames.map((featureName) => ({
    target: `src/features/${featureName}`,
    from: 'src/features',
    except: [featureName],
    message: 'A feature does not import another feature.',
  })),
  { target: 'src', from: 'app', message: 'Routes import src/, not the reverse.' },
  {
    target: ['index.tsx', 'app', 'src'],
    from: ['dev', 'test', 'e2e', 'benchmarks', 'scripts'],
    message: 'The phone app does not import development or test code.',
  },
];

const NETWORK_MESSAGE = 'The app is offline: it uses no network API.';
const BROWSER_MESSAGE = 'Browser code belongs in a stand-in that dev/index.tsx passes in.';
const HERMES_MESSAGE = 'Hermes does not implement this API.';

const restrictNames = (names, message) => names.map((name) => ({ name, message }));
const restrictSelectors = (selectors, message) =>
  selectors.map((selector) => ({ selector, message }));

const restrictedGlobals = [
  ...restrictNames(['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'], NETWORK_MESSAGE),
  ...restrictNames(
    [
      'window',
      'self',
      'document',
      'navigator',
      'location',
      'history',
      'alert',
      'confirm',
      'prompt',
      'matchMedia',
      'getComputedStyle',
      'localStorage',
      'sessionStorage',
      'indexedDB',
      'DOMParser',
      'HTMLElement',
      'ResizeObserver',
      'Worker',
    ],
    BROWSER_MESSAGE,
  ),
  ...restrictNames(['global', 'globalThis'], 'Name the global directly, so that it is checked.'),
  ...restrictNames(['Iterator', 'WebAssembly'], HERMES_MESSAGE),
  { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
];

const restrictedProperties = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'RegExp', property: 'escape' },
  ...['Segmenter', 'PluralRules', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const restrictedSyntax = [
  ...restrictSelectors(
    // The transfer functions, methods and task classes of expo-file-system.
    ['Identifier[name=/^(create)?(download|upload)(File|Task|Resumable)?(Async)?$/i]'],
    NETWORK_MESSAGE,
  ),
  ...restrictSelectors(
    [
      'BinaryExpression > Literal[value="web"]',
      'SwitchCase > Literal[value="web"]',
      'CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
    ],
    BROWSER_MESSAGE,
  ),
  ...restrictSelectors(
    ['Literal[regex.flags=/v/]', '[callee.name="RegExp"][arguments.1.value=/v/]'],
    'Hermes does not implement the regular expression flag "v".',
  ),
];

// The lookbehind excludes HTML character references such as "&#039;".
const HEX_COLOR_PATTERN = /(?<!&)#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})\b/i;

const hexColorSyntax = restrictSelectors(
  [`Literal[value=${HEX_COLOR_PATTERN}]`, `TemplateElement[value.raw=${HEX_COLOR_PATTERN}]`],
  'Use a colour token from src/design/theme.',
);

const restrictedModules = [
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
  ...restrictNames(['react-dom', 'react-native-web'], BROWSER_MESSAGE),
  {
    name: 'phosphor-react-native',
    allowTypeImports: true,
    message: 'Import each icon from its own file: the barrel doubles the bundle size.',
  },
];

const reactModulePattern = {
  regex: '^(@?react|@?expo)($|[-/])',
  message: 'src/text is plain TypeScript: it imports no React, React Native or Expo module.',
};

module.exports = defineConfig([
  globalIgnores(['dist', 'android', 'ios', 'test-results', '**/.expo']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: [...TEST_FILES, 'test/**'],
    rules: {
      // A jest.mock factory cannot use an import statement.
      '@typescript-eslint/no-require-imports': 'off',
      // fast-check documents its default export as the namespace to use.
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: APPLICATION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', ...restrictedGlobals],
      'no-restricted-imports': ['error', { paths: restrictedModules }],
      'no-restricted-properties': ['error', ...restrictedProperties],
      'no-restricted-syntax': ['error', ...restrictedSyntax, ...hexColorSyntax],
    },
  },
  {
    files: ['src/design/theme/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...restrictedSyntax] },
  },
  {
    files: ['src/text/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: restrictedModules, patterns: [reactModulePattern] },
      ],
    },
  },
]);
