/** Packages that publish ES modules or Flow, which Babel must transform. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/react-native-skia',
  '@gorhom',
  '@noble/hashes',
  '@notifee',
  '@bam.tech',
  '@dr.pogodin',
  'lucide-react-native',
  'react-error-boundary',
  'uuid',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  testEnvironment: './test/jest/environment.js',
  resolver: './test/jest/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts', '<rootDir>/test'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['./test/jest/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
};

function createAcceptanceProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    testMatch: ['<rootDir>/test/acceptance/**/*.test.{ts,tsx}'],
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testMatch: ['**/__tests__/**/*.test.{ts,tsx}', '<rootDir>/test/faults/**/*.test.{ts,tsx}'],
    },
    createAcceptanceProject('ios'),
    createAcceptanceProject('android'),
  ],
};
