/** Plugin content is a picture of the display, so its colours do not follow the colour scheme. */
export const pluginColors = {
  text: '#FFFFFF',
  secondaryText: 'rgba(255,255,255,0.82)',
  faint: 'rgba(255,255,255,0.38)',
  panel: 'rgba(255,255,255,0.1)',
  shade: 'rgba(0,0,0,0.2)',
  amber: '#FFB84D',
  blue: '#6DB6FF',
  orange: '#F7931A',
  rising: '#5FD68B',
  falling: '#FF8F8F',
  moonLight: '#F6F0DC',
  moonShadow: '#2B3358',
  moonCrater: 'rgba(40,46,84,0.16)',
};

/** Vertical gradients, as top and bottom colours. */
export const pluginBackgrounds = {
  graphite: ['#0D1420', '#020305'],
  sky: ['#1A74CF', '#0C3F86'],
  slate: ['#4C6482', '#1F2D42'],
  ember: ['#3A230A', '#0C0804'],
  ocean: ['#0F3550', '#050E17'],
  violet: ['#4C33C2', '#261870'],
  magenta: ['#C81E68', '#6B1256'],
  night: ['#161D4A', '#050716'],
  indigo: ['#5B5FC7', '#32357F'],
  green: ['#12804A', '#08492C'],
  red: ['#CF2B3B', '#851427'],
  amber: ['#A86400', '#6E3C00'],
} as const;

export type PluginBackground = keyof typeof pluginBackgrounds;
