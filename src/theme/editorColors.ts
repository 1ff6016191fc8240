/** Drawn over the user's design, so they do not follow the colour scheme. */
export const canvasOverlayColors = {
  frame: '#FFFFFF',
  /** Keeps the white frame visible on a light design. */
  frameOutline: 'rgba(11,14,19,0.32)',
  accent: '#1677D2',
  guide: '#FFB938',
  darkThumbnail: '#3A4759',
  lightThumbnail: '#E6EDF5',
};
