import emojiUrl from '@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf?url';
import arabicUrl from '@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf?url';
import hebrewUrl from '@expo-google-fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf?url';
import cjkUrl from '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf?url';

import heavyUrl from '../../../src/assets/fonts/Geist-ExtraBold.ttf?url';
import regularUrl from '../../../src/assets/fonts/Geist-Regular.ttf?url';
import type { AssetReader } from '../../../src/platform/assetReader';
import { encodeBlob, fetchBlob } from './binaryData';

const ICON_URLS_BY_PATH = import.meta.glob<string>('./*.png', {
  base: '../../../src/assets/status-icons',
  query: '?url',
  import: 'default',
  eager: true,
});

async function readAsset(url: string): Promise<string> {
  return encodeBlob(await fetchBlob(url));
}

export const assetReader: AssetReader = {
  // CanvasKit has no system fonts to fall back on.
  readFonts: async () => ({
    regular: await readAsset(regularUrl),
    heavy: await readAsset(heavyUrl),
    fallbacks: await Promise.all([arabicUrl, hebrewUrl, cjkUrl, emojiUrl].map(readAsset)),
  }),
  async readStatusIcon(name) {
    const url = ICON_URLS_BY_PATH[`./${name}.png`];
    if (url === undefined) {
      throw new Error(`src/assets/status-icons/${name}.png does not exist.`);
    }
    return readAsset(url);
  },
};
