import { fadeFrames, holdFrames, scrollFrames } from '../stepBuilders';

export const otherSteps = {
  campfire: fadeFrames(320, ['ORAOrAO', 'AOrROOR', 'RAOArRA', 'OrRAOAr', 'AOOrAOR']),
  ocean: fadeFrames(500, scrollFrames('bBCWCBbbb')),
  aurora: fadeFrames(1600, ['GGTTvVV', 'tGGTTVv', 'VvtGGTT', 'TVVvtGG']),
  sunset: fadeFrames(2200, ['YAAOORP', 'OORRPPV', 'PPVVvvb']),
  starlight: fadeFrames(600, ['bWbbbwb', 'bbbWbbb', 'wbbbbbW', 'bbWbwbb', 'WbbbbWb']),
  'candy-cane': holdFrames(350, scrollFrames('RRWWRRWW')),
  'traffic-light': [
    ...holdFrames(2000, ['RR.....']),
    ...holdFrames(700, ['RRAAA..']),
    ...holdFrames(2000, ['.....GG']),
    ...holdFrames(900, ['..AAA..']),
  ],
};
