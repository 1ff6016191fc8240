/** Directories under src/, from the highest layer to the lowest. Imports point downwards only. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['stores'],
  ['services'],
  ['rendering'],
  ['domain', 'contracts', 'platform'],
];

const DEVICE_ONLY_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-vision-camera',
];

const GLOBALS_MISSING_IN_HERMES = [
  'Buffer',
  'MessageEvent',
  'TextDecoder',
  'WebAssembly',
  'crypto',
  'structuredClone',
];

const developmentImports = {
  group: ['**/dev/**', '**/test/**', 'react-native-web'],
  message: 'src/ must not import development or test code.',
};

const deviceOnlyImports = {
  group: [...DEVICE_ONLY_LIBRARIES, '**/platform/native/**'],
  message: 'Use the interface in src/platform/; only src/platform/native/ imports this module.',
};

/** Metro does not tree-shake, so these entry points would bundle the whole library. */
const barrelImports = [
  { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
  { name: 'es-toolkit', message: 'Import es-toolkit/<category>.' },
].map(entry => ({ ...entry, allowTypeImports: true }));

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { paths: barrelImports, patterns }],
    },
  };
}

const layerOverrides = LAYERS.slice(1).map((directories, index) => {
  const higherLayers = LAYERS.slice(0, index + 1).flat();
  return restrictImports(
    directories.map(directory => `src/${directory}/**`),
    [
      developmentImports,
      deviceOnlyImports,
      {
        group: higherLayers.map(directory => `**/${directory}/**`),
        message: `${directories.join(', ')} must not import ${higherLayers.join(', ')}.`,
      },
    ],
  );
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/android', '/ios', '/coverage', '/output', '/playwright-report', '/vendor'],
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}', 'scripts/**/*.ts'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        // The device ID is a credential and appears in most values that could be logged.
        'no-console': 'error',
        'no-restricted-globals': ['error', ...GLOBALS_MISSING_IN_HERMES],
        'no-restricted-properties': [
          'error',
          { object: 'Intl', property: 'Segmenter' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'ListFormat' },
          { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
        ],
      },
    },
    restrictImports(['src/**'], [developmentImports, deviceOnlyImports]),
    ...layerOverrides,
    restrictImports(['src/platform/native/**'], [developmentImports]),
    {
      // Pixel and byte manipulation needs bitwise operators.
      files: ['src/rendering/**', 'test/**'],
      rules: { 'no-bitwise': 'off' },
    },
    {
      files: ['*.mts'],
      parser: '@typescript-eslint/parser',
    },
    {
      files: ['test/**/*.js'],
      env: { jest: true, node: true },
    },
  ],
};
