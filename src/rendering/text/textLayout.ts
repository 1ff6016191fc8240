import {
  ClipOp,
  FontWeight,
  type SkCanvas,
  Skia,
  type SkParagraph,
  TextAlign,
  TextDirection,
} from '@shopify/react-native-skia';

import { SCREEN_WIDTH } from '../../contracts/deviceState';
import type { TextElement } from '../../domain/designs/design';
import type { Resources } from '../compositing/resources';
import type { Fonts } from './fonts';

export type TextAppearance = Pick<TextElement, 'text' | 'fontSize' | 'fontWeight' | 'color'>;

export interface TextLayout {
  width: number;
  height: number;
  /** Draws into the rectangle from (0, 0) to (`width`, `height`). */
  draw(canvas: SkCanvas): void;
}

const STYLES = {
  regular: { weight: FontWeight.Normal, lineHeight: 1.2 },
  heavy: { weight: FontWeight.ExtraBold, lineHeight: 1.04 },
};

/** Space for accents, descenders and emoji that overhang their line, relative to the font size. */
const MARGIN_EM = { horizontal: 0.12, vertical: 0.25 };

/** Matches text whose first letter is Hebrew, Arabic or of another right-to-left script. */
const RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/u;

function buildParagraph(
  { text, fontSize, fontWeight, color }: TextAppearance,
  { provider, fallbackFamilies }: Fonts,
): SkParagraph {
  const { weight, lineHeight } = STYLES[fontWeight];
  const builder = Skia.ParagraphBuilder.Make(
    {
      textAlign: TextAlign.Center,
      textDirection: RIGHT_TO_LEFT_PATTERN.test(text) ? TextDirection.RTL : TextDirection.LTR,
      replaceTabCharacters: true,
    },
    provider,
  );
  const paragraph = builder
    .pushStyle({
      color: Skia.Color(color),
      // On the phone, characters that these families lack come from the system's fonts.
      fontFamilies: [fontWeight, ...fallbackFamilies],
      fontSize,
      fontStyle: { weight },
      heightMultiplier: lineHeight,
      halfLeading: true,
    })
    .addText(text)
    .build();
  // Despite its type, only the CanvasKit builder has `dispose`; the native one is garbage-collected.
  builder.dispose?.();
  return paragraph;
}

/** Centres each line and wraps at the canvas width. The editor and the export both use this. */
export function layOutText(text: TextAppearance, fonts: Fonts, resources: Resources): TextLayout {
  const paragraph = resources.add(buildParagraph(text, fonts));
  paragraph.layout(SCREEN_WIDTH);

  const top = Math.ceil(text.fontSize * MARGIN_EM.vertical);
  const height = Math.ceil(paragraph.getHeight()) + 2 * top;
  // The longest line of an empty paragraph is negative.
  const lineWidth = Math.max(paragraph.getLongestLine(), 0);
  const width = 2 * Math.ceil(lineWidth / 2 + text.fontSize * MARGIN_EM.horizontal);

  return {
    width,
    height,
    draw(canvas) {
      // Stacked accents can exceed any margin, and the export must not show more than the editor.
      canvas.clipRect({ x: 0, y: 0, width, height }, ClipOp.Intersect, false);
      paragraph.paint(canvas, (width - SCREEN_WIDTH) / 2, top);
    },
  };
}
