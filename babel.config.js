const path = require('node:path');

const BUILD_SETTINGS_PATH = path.join(__dirname, 'src', 'config', 'buildSettings.ts');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      // A function, because Babel rejects a string pattern when a caller passes no file name.
      test: filePath => filePath === BUILD_SETTINGS_PATH,
      plugins: ['transform-inline-environment-variables'],
    },
  ],
};
