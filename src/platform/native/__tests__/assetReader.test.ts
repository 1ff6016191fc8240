import { Platform } from 'react-native';

import { nativeAssetReader } from '../assetReader';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/Glowsign.app',
  readFile: async (path: string, encoding: string) => `${encoding} of ${path}`,
  readFileAssets: async (path: string, encoding: string) => `${encoding} of assets/${path}`,
}));

it.each([
  ['ios', '/Glowsign.app'],
  ['android', 'assets/fonts'],
] as const)('reads the fonts on %s from %s', async (platform, directory) => {
  Platform.OS = platform;
  expect(await nativeAssetReader.readFonts()).toEqual({
    regular: `base64 of ${directory}/Geist-Regular.ttf`,
    heavy: `base64 of ${directory}/Geist-ExtraBold.ttf`,
    fallbacks: [],
  });
});

it.each([
  ['ios', '/Glowsign.app/status-icons'],
  ['android', 'assets/status-icons'],
] as const)('reads a status icon on %s from %s', async (platform, directory) => {
  Platform.OS = platform;
  expect(await nativeAssetReader.readStatusIcon('backSoon')).toBe(
    `base64 of ${directory}/backSoon.png`,
  );
});
