import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { AssetReader } from '../../src/platform/assetReader';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Stand-ins for the phone's system fonts, which CanvasKit lacks. */
const FALLBACK_FONT_PATHS = [
  'noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf',
  'noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf',
  'noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
  'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
].map(fontPath => `node_modules/@expo-google-fonts/${fontPath}`);

function readBase64(relativePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'base64');
}

/** The fallback fonts are 13 MB, so only tests of other scripts load them. */
export function createFakeAssetReader({ hasFallbackFonts = false } = {}): AssetReader {
  return {
    readFonts: async () => ({
      regular: readBase64('src/assets/fonts/Geist-Regular.ttf'),
      heavy: readBase64('src/assets/fonts/Geist-ExtraBold.ttf'),
      fallbacks: hasFallbackFonts ? FALLBACK_FONT_PATHS.map(readBase64) : [],
    }),
    readStatusIcon: async name => readBase64(`src/assets/status-icons/${name}.png`),
  };
}
