/** Colours of a design, which do not follow the app's theme. */
export const PRESET_COLORS = {
  white: '#FFFFFF',
  black: '#000000',
  navy: '#16213A',
  red: '#E5384B',
  orange: '#E8820C',
  yellow: '#FFD84A',
  green: '#16A34A',
  blue: '#1677D2',
  violet: '#4B3FCF',
} as const;

export type PresetColorName = keyof typeof PRESET_COLORS;

/** In order of preference: a narrow screen shows only the first few. */
export const TEXT_COLOR_NAMES: readonly PresetColorName[] = [
  'white',
  'black',
  'yellow',
  'red',
  'green',
  'blue',
];

export const BACKGROUND_COLOR_NAMES: readonly PresetColorName[] = [
  'navy',
  'white',
  'red',
  'green',
  'blue',
  'violet',
  'orange',
];
