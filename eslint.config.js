import { defineConfig } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';

/** App layers, outermost first. A layer imports only from itself and the layers after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'contexts', 'services', 'lib', 'theme', 'domain'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];
const REACT_FREE_LAYERS = ['services', 'domain', 'server'];

/** Built-ins that Node and Chromium have and Hermes lacks, so no test would notice their use. */
const MISSING_IN_HERMES = [
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'Locale' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'supportedValuesOf' },
  { object: 'AbortSignal', property: 'abort' },
  { object: 'Response', property: 'json' },
  { object: 'crypto' },
  { object: 'WebAssembly' },
  { property: 'formatRange' },
  { property: 'formatToParts' },
  { property: 'throwIfAborted' },
  { property: 'toSorted' },
  { property: 'isWellFormed' },
  { property: 'toWellFormed' },
];

const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'sessionStorage',
  'DOMException',
  'BroadcastChannel',
  'MessageChannel',
  'CompressionStream',
  'DecompressionStream',
  'FinalizationRegistry',
];

function restrictImports(directory, forbiddenDirectories) {
  const names = [...forbiddenDirectories, ...TOOLING_DIRECTORIES].join('|');
  const patterns = [
    { regex: `^@/(${names})/`, message: `${directory}/ must not import this layer.` },
    { regex: '^\\.\\./', message: 'Import from another directory through the @/ alias.' },
  ];
  if (REACT_FREE_LAYERS.includes(directory)) {
    patterns.push({ regex: '^react(-native)?$', message: `${directory}/ must not import React.` });
  }
  return {
    files: [`${directory}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig([
  { ignores: ['dist/', '**/.expo/', '.cache/', 'test-results/', 'android/', 'ios/'] },
  expoConfig,
  // TypeScript reports unresolved imports and exports, and these rules re-parse every dependency.
  {
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  // Biome checks effect dependencies. Delete this once Expo's plugin knows `useEffectEvent`.
  { rules: { 'react-hooks/exhaustive-deps': 'off' } },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['test/e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  ...APP_LAYERS.map((layer, index) =>
    restrictImports(layer, [...APP_LAYERS.slice(0, index), 'server'])
  ),
  restrictImports('server', APP_LAYERS.slice(0, -1)),
  {
    files: APP_LAYERS.map((layer) => `${layer}/**`),
    ignores: ['**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((builtIn) => ({ ...builtIn, message: 'Hermes lacks it.' })),
        { property: 'localeCompare', message: 'It is slow on Hermes. Reuse one Intl.Collator.' },
      ],
      'no-restricted-globals': [
        'error',
        ...BROWSER_GLOBALS.map((name) => ({
          name,
          message: 'Browser APIs belong in a .web.ts file.',
        })),
        { name: '__DEV__', message: 'Pass development services in from dev/ instead.' },
      ],
    },
  },
]);
