export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24 } as const;

export const radius = { iconBox: 11, control: 14, card: 18, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, input: 48, button: 52, row: 56 } as const;

export const durationsMs = { fast: 150, normal: 240 } as const;

export const DISABLED_OPACITY = 0.4;
