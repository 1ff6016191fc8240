import type { Hsv } from '../../contracts/deviceState';

/** Returns a style colour. It duplicates what colord does, because colord cannot run in a worklet. */
export function formatHsv({ h, s, v }: Hsv): string {
  'worklet';
  const channels = [5, 3, 1].map(sectorOffset => {
    const sector = (sectorOffset + h / 60) % 6;
    const attenuation = (s / 100) * Math.max(0, Math.min(sector, 4 - sector, 1));
    return Math.round((255 * v * (1 - attenuation)) / 100);
  });
  return `rgb(${channels.join(', ')})`;
}
