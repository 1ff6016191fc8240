const FONT_URLS_BY_PATH = import.meta.glob<string>('../../src/assets/fonts/*.ttf', {
  query: '?url',
  import: 'default',
  eager: true,
});

/** Registers each font under its file name, which is its PostScript name, as on the phone. */
export async function loadFonts(): Promise<void> {
  const fontFaces = Object.entries(FONT_URLS_BY_PATH).map(([path, url]) => {
    const postScriptName = path.slice(path.lastIndexOf('/') + 1, -'.ttf'.length);
    return new FontFace(postScriptName, `url("${url}")`);
  });
  fontFaces.forEach(fontFace => document.fonts.add(fontFace));
  await Promise.all(fontFaces.map(fontFace => fontFace.load()));
}
