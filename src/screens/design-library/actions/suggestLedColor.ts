import { convertHexToHsv, convertHsvToHex } from '../../../domain/color';
import type { Background } from '../../../domain/designs/design';
import { pickerColors } from '../../../theme/pickerColors';

/** Below this saturation or value, a colour reads as white, grey or black. */
const MIN_COMPONENT_PERCENT = 20;

/** The colour of `background` at full brightness, or white when it has no clear hue. */
export function suggestLedColor(background: Background): string {
  if (background.type === 'image') {
    return pickerColors.white;
  }
  const { h, s, v } = convertHexToHsv(background.color);
  return Math.min(s, v) < MIN_COMPONENT_PERCENT
    ? pickerColors.white
    : convertHsvToHex({ h, s, v: 100 });
}
