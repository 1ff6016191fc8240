import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { darkTheme, lightTheme } from '../theme';

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;

function compositeColor(foreground: string, background: string): string {
  const top = colord(foreground).toRgb();
  const bottom = colord(background).toRgb();
  const blend = (channel: 'r' | 'g' | 'b') => top[channel] * top.a + bottom[channel] * (1 - top.a);
  return colord({ r: blend('r'), g: blend('g'), b: blend('b') }).toHex();
}

function getLowestContrast(text: string, backgrounds: string[]): number {
  return Math.min(...backgrounds.map(background => colord(text).contrast(background)));
}

describe.each([lightTheme, darkTheme])('$scheme theme', ({ colors, tones, pageGradient }) => {
  const pages = pageGradient.map(stop => stop.color);
  const cards = pages.map(page => compositeColor(colors.card, page));
  const surfaces = [...pages, ...cards, colors.surface];
  const compositeOnSurfaces = (color: string) => surfaces.map(base => compositeColor(color, base));

  it.each(['text', 'textSecondary'] as const)('keeps %s readable on every surface', name => {
    const backgrounds = [...surfaces, ...compositeOnSurfaces(colors.fill), colors.raised];

    expect(getLowestContrast(colors[name], backgrounds)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(Object.entries(tones))('keeps %s text readable on and off its tint', (_name, tone) => {
    const backgrounds = [...surfaces, ...compositeOnSurfaces(tone.background)];

    expect(getLowestContrast(tone.foreground, backgrounds)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it('keeps the label of a filled button readable', () => {
    expect(
      getLowestContrast(colors.onPrimary, [colors.primary, colors.danger]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
