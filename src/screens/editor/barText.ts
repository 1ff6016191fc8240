/** The editor does not scroll, so the text of its bars scales less, which leaves room for the canvas. */
export const BAR_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 } as const;
