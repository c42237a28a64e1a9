const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** A layer may import from the layers after it. */
const LAYERS = [['app'], ['components'], ['hooks'], ['services', 'demo'], ['stores', 'db', 'adapters'], ['domain']];
const PRODUCT_DIRECTORIES = [...LAYERS.flat(), 'config', 'i18n', 'types', 'modules'];
const TEST_FILES = ['test/**', 'server/test/**', '**/*.test.{ts,tsx}'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `./${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./${directory}`),
  message: 'Imports point from app towards domain.',
}));

const entryPointZones = [
  {
    target: PRODUCT_DIRECTORIES.map((directory) => `./${directory}`),
    from: ['./dev', './test', './server'],
    message: 'Product code does not import dev/, test/ or server/.',
  },
  {
    target: PRODUCT_DIRECTORIES.filter((directory) => directory !== 'adapters').map((directory) => `./${directory}`),
    from: './adapters/native',
    message: 'Only entry points import adapters/native/.',
  },
  { target: './server/src', from: ['./server/dev', './server/test'], message: 'server/src does not import tooling.' },
];

const phoneRestrictions = [
  {
    selector: 'Literal[value=/(^|\\s)(shadow-|(bg|text|border)-[a-z-]+\\u002F\\d|transition|animate-)/]',
    message: 'Shadow, opacity-suffix and animation classes crash NativeWind on a phone. Use config/theme.ts.',
  },
  { selector: 'Literal[value=/^#[0-9a-fA-F]{6}$/]', message: 'Colours are defined in config/theme.ts.' },
  {
    selector:
      "MemberExpression[object.name='Intl'][property.name=/RelativeTimeFormat|PluralRules|ListFormat|Segmenter/]",
    message: 'Hermes lacks this Intl API.',
  },
  {
    selector: 'MemberExpression[property.name=/^(toSorted|formatToParts)$/]',
    message: 'Hermes lacks this method on at least one platform.',
  },
];

/** Metro bundles every module that an imported entry point re-exports. */
const oversizedEntryPoints = [
  { name: 'date-fns', message: "Import each function from its subpath, such as 'date-fns/format'." },
  { name: '@expo/vector-icons', message: "Import one icon set, such as '@expo/vector-icons/Ionicons'." },
  { name: '@expo-google-fonts/inter', message: "Import one weight, such as '@expo-google-fonts/inter/400Regular'." },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'types/api.ts', '**/migrations/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // TypeScript checks these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [...layerZones, ...entryPointZones] }],
    },
  },
  {
    files: LAYERS.flat().map((directory) => `${directory}/**/*.{ts,tsx}`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': ['error', ...phoneRestrictions],
      'no-restricted-imports': ['error', { paths: oversizedEntryPoints }],
    },
  },
  {
    // react-three-fiber's elements take three.js properties.
    files: ['components/**/*.tsx'],
    rules: { 'react/no-unknown-property': 'off' },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
