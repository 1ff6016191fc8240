import { MainBundlePath, readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import type { AssetReader } from '../assetReader';

// Gradle and Xcode package these files, not Metro, so their paths are the same in debug and release.

function readAsset(assetPath: string): Promise<string> {
  return Platform.OS === 'android'
    ? readFileAssets(assetPath, 'base64')
    : readFile(`${MainBundlePath}/${assetPath}`, 'base64');
}

function readFont(fileName: string): Promise<string> {
  return readAsset(Platform.OS === 'android' ? `fonts/${fileName}` : fileName);
}

export const nativeAssetReader: AssetReader = {
  async readFonts() {
    const [regular, heavy] = await Promise.all([
      readFont('Geist-Regular.ttf'),
      readFont('Geist-ExtraBold.ttf'),
    ]);
    return { regular, heavy, fallbacks: [] };
  },

  // Xcode references the directory: it converts a PNG referenced alone to Apple's CgBI variant.
  readStatusIcon: name => readAsset(`status-icons/${name}.png`),
};
