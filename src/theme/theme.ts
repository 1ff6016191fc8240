import {
  type Colors,
  darkColors,
  darkPageGradient,
  darkTones,
  type GradientStop,
  lightColors,
  lightPageGradient,
  lightTones,
  type Tone,
  type ToneColors,
} from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  pageGradient: readonly GradientStop[];
  /** Values for the `boxShadow` style. */
  shadows: Record<'card' | 'control' | 'thumb' | 'overlay', string | undefined>;
}

export const lightTheme: Theme = {
  scheme: 'light',
  colors: lightColors,
  tones: lightTones,
  pageGradient: lightPageGradient,
  shadows: {
    card: '0 14px 38px rgba(70,96,138,0.12)',
    control: '0 1px 6px rgba(70,96,138,0.14)',
    thumb: '0 2px 6px rgba(23,25,28,0.3)',
    overlay: '0 12px 36px rgba(23,35,56,0.22)',
  },
};

export const darkTheme: Theme = {
  scheme: 'dark',
  colors: darkColors,
  tones: darkTones,
  pageGradient: darkPageGradient,
  shadows: {
    card: undefined,
    control: undefined,
    thumb: '0 2px 6px rgba(0,0,0,0.5)',
    overlay: '0 12px 36px rgba(0,0,0,0.5)',
  },
};
