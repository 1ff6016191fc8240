import { fadeFrames, holdFrames, scrollFrames } from '../stepBuilders';

export const policeSteps = {
  'police-classic': holdFrames(450, ['RRR.BBB', 'RRR....', '....BBB', 'RRR....', '....BBB']),
  'police-sweep': fadeFrames(160, scrollFrames('BB...RR...')),
  'police-double-flash': holdFrames(200, [
    'RRRW...',
    '.',
    'RRRW...',
    '.',
    '...WBBB',
    '.',
    '...WBBB',
    '.',
  ]),
  'police-blue-lights': holdFrames(400, ['BB...BB', '..BBB..']),
  ambulance: holdFrames(450, ['RRWWWRR', 'WWRRRWW']),
  'fire-engine': holdFrames(350, ['RRRA...', '...ARRR']),
  roadworks: holdFrames(600, ['AAA....', '....AAA']),
};
