import { Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia';

import type { AssetReader, FontData } from '../../platform/assetReader';

/** The provider has the families `regular` and `heavy`, and those in `fallbackFamilies`. */
export interface Fonts {
  provider: SkTypefaceFontProvider;
  fallbackFamilies: string[];
}

function registerFonts({ regular, heavy, fallbacks }: FontData): Fonts {
  const provider = Skia.TypefaceFontProvider.Make();

  function registerFont(family: string, base64: string): string {
    const data = Skia.Data.fromBase64(base64);
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
    data.dispose();
    if (!typeface) {
      throw new Error(`The data of font family "${family}" is not a typeface.`);
    }
    provider.registerFont(typeface, family);
    typeface.dispose();
    return family;
  }

  registerFont('regular', regular);
  registerFont('heavy', heavy);
  const fallbackFamilies = fallbacks.map((font, index) => registerFont(`fallback${index}`, font));
  return { provider, fallbackFamilies };
}

/** The returned function loads the fonts on its first call, and again only after a failure. */
export function createFontLoader(assetReader: AssetReader): () => Promise<Fonts> {
  let fontsPromise: Promise<Fonts> | null = null;
  return () => {
    fontsPromise ??= assetReader
      .readFonts()
      .then(registerFonts)
      .catch(error => {
        fontsPromise = null;
        throw error;
      });
    return fontsPromise;
  };
}
