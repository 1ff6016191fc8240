import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../contracts/deviceState';
import { STATUS_ICON_NAMES, type StatusIconName } from '../../platform/assetReader';
import type { Scene, TextElement } from './design';
import { createUntilElement } from './untilLine';

export type TemplateId = StatusIconName;

export interface Template {
  backgroundColor: string;
  ledColor: string;
  iconSize: number;
  fontSize: number;
}

export interface TemplateTexts {
  /** Lines are separated by `\n`. */
  headline: string;
  untilText: string | null;
}

export const TEMPLATE_IDS = STATUS_ICON_NAMES;
export const TEMPLATE_FOREGROUND_COLOR = '#FFFFFF';

/** Each `ledColor` has integer HSV components, so the display reports back the same hex value. */
export const TEMPLATES: Record<TemplateId, Template> = {
  busy: { backgroundColor: '#D92D3A', ledColor: '#FF2635', iconSize: 76, fontSize: 58 },
  free: { backgroundColor: '#12924A', ledColor: '#26FF67', iconSize: 76, fontSize: 58 },
  meeting: { backgroundColor: '#4B3FCF', ledColor: '#7C6BFF', iconSize: 66, fontSize: 42 },
  backSoon: { backgroundColor: '#1677D2', ledColor: '#268FFF', iconSize: 66, fontSize: 50 },
  lunch: { backgroundColor: '#E8820C', ledColor: '#FF8A0D', iconSize: 72, fontSize: 48 },
};

export const HEADLINE_LINE_HEIGHT = 1.04;
export const ICON_GAP = 10;
export const UNTIL_LINE_HEIGHT = 38;

export function isTemplateId(id: string): id is TemplateId {
  return TEMPLATE_IDS.some(templateId => templateId === id);
}

/** Stacks the icon, the headline and the optional "until" line in the centre of the canvas. */
export function createTemplateScene(
  templateId: TemplateId,
  { headline, untilText }: TemplateTexts,
  iconFileName: string,
): Scene {
  const { backgroundColor, iconSize, fontSize } = TEMPLATES[templateId];
  const headlineHeight = headline.split('\n').length * fontSize * HEADLINE_LINE_HEIGHT;
  const untilHeight = untilText === null ? 0 : UNTIL_LINE_HEIGHT;
  const top = (SCREEN_HEIGHT - iconSize - ICON_GAP - headlineHeight - untilHeight) / 2;
  const headlineTop = top + iconSize + ICON_GAP;
  const placement = { x: SCREEN_WIDTH / 2, scale: 1, rotation: 0 };
  const color = TEMPLATE_FOREGROUND_COLOR;

  const untilY = Math.round(headlineTop + headlineHeight + untilHeight / 2);
  const untilElements: TextElement[] =
    untilText === null ? [] : [createUntilElement(untilText, { y: untilY, z: 2, color })];

  return {
    background: { type: 'color', color: backgroundColor },
    elements: [
      {
        ...placement,
        id: 'icon',
        kind: 'image',
        y: Math.round(top + iconSize / 2),
        z: 0,
        fileName: iconFileName,
        width: iconSize,
        height: iconSize,
      },
      {
        ...placement,
        id: 'headline',
        kind: 'text',
        y: Math.round(headlineTop + headlineHeight / 2),
        z: 1,
        text: headline,
        fontSize,
        fontWeight: 'heavy',
        color,
      },
      ...untilElements,
    ],
  };
}
