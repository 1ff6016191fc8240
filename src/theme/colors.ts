export type Tone = 'blue' | 'green' | 'red' | 'amber' | 'purple' | 'neutral';

export interface ToneColors {
  foreground: string;
  background: string;
}

export interface GradientStop {
  offset: number;
  color: string;
}

export const lightColors = {
  page: '#F7FCFF',
  card: 'rgba(255,255,255,0.78)',
  cardBorder: 'rgba(255,255,255,0.9)',
  /** Inputs, sheets and dialogs. */
  surface: '#FFFFFF',
  /** The selected segment of a segmented control. */
  raised: '#FFFFFF',
  raisedBorder: '#FFFFFF',
  /** Secondary buttons, chips and the track of a segmented control. */
  fill: 'rgba(23,25,28,0.06)',
  divider: '#DDE8F4',
  inputBorder: '#D3E0EE',
  text: '#17191C',
  textSecondary: '#59616D',
  primary: '#1677D2',
  onPrimary: '#FFFFFF',
  danger: '#C53030',
  online: '#16A34A',
  offline: '#98A2B0',
  warning: '#D98A06',
  switchTrack: '#8793A3',
  thumb: '#FFFFFF',
  swatchBorder: 'rgba(23,25,28,0.14)',
  backdrop: 'rgba(14,20,29,0.42)',
  /** A button on a tinted banner. */
  bannerButton: 'rgba(255,255,255,0.8)',
  /** Covers the preview of an offline display. */
  dimmingOverlay: 'rgba(146,150,157,0.52)',
  transparent: 'transparent',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...lightColors,
  page: '#0B1420',
  card: '#16202E',
  cardBorder: 'rgba(255,255,255,0.07)',
  surface: '#1C2838',
  raised: '#2B3B52',
  raisedBorder: '#5A6F8C',
  fill: 'rgba(255,255,255,0.08)',
  divider: '#26354A',
  inputBorder: '#31435C',
  text: '#F2F6FA',
  textSecondary: '#9FB0C3',
  offline: '#6B7A8D',
  switchTrack: '#66778D',
  swatchBorder: 'rgba(255,255,255,0.22)',
  backdrop: 'rgba(0,0,0,0.6)',
  bannerButton: 'rgba(0,0,0,0.32)',
  dimmingOverlay: 'rgba(58,68,83,0.52)',
};

export const lightTones: Record<Tone, ToneColors> = {
  blue: { foreground: '#0F68BC', background: '#E4F5FF' },
  green: { foreground: '#137A3A', background: '#DCFCE7' },
  red: { foreground: '#C53030', background: '#FFF0F0' },
  amber: { foreground: '#8A5A0B', background: '#FFF4DA' },
  purple: { foreground: '#62569B', background: '#EEEAFB' },
  neutral: { foreground: lightColors.textSecondary, background: lightColors.fill },
};

export const darkTones: Record<Tone, ToneColors> = {
  blue: { foreground: '#6DB6FF', background: '#14304D' },
  green: { foreground: '#5FD68B', background: '#12351F' },
  red: { foreground: '#FF8F8F', background: '#3D1A1D' },
  amber: { foreground: '#F2C063', background: '#3A2C0F' },
  purple: { foreground: '#B9AEF5', background: '#2A2548' },
  neutral: { foreground: darkColors.textSecondary, background: darkColors.fill },
};

export const lightPageGradient: readonly GradientStop[] = [
  { offset: 0, color: '#FFFCF7' },
  { offset: 0.38, color: '#F7FCFF' },
  { offset: 0.68, color: '#EFF8FF' },
  { offset: 1, color: '#FFFBEA' },
];

export const darkPageGradient: readonly GradientStop[] = [
  { offset: 0, color: '#0E141D' },
  { offset: 0.6, color: '#0B1420' },
  { offset: 1, color: '#10161C' },
];

/** The display is a physical object, so its colours do not follow the colour scheme. */
export const hardwareColors = {
  bezelHighlight: '#2A3340',
  bezel: '#0B0E13',
  screen: '#05070A',
  onScreen: '#FFFFFF',
};
