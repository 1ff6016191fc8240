import { fadeFrames, holdFrames } from '../stepBuilders';

export const pulseSteps = {
  'slow-breath': fadeFrames(2400, ['V', 'v']),
  heartbeat: [...fadeFrames(200, ['R', 'r', 'R']), ...holdFrames(700, ['r'])],
  'calm-green': fadeFrames(1800, ['G', 'g']),
  'deep-focus': fadeFrames(3000, ['B', 'b']),
  'amber-glow': fadeFrames(1200, ['A', 'a']),
  'on-air': fadeFrames(1400, ['R', '..rRr..']),
  bloom: fadeFrames(600, ['pPPPPPp', '.pPPPp.', '...p...', '.pPPPp.']),
  'box-breathing': [
    ...holdFrames(4000, ['T']),
    ...fadeFrames(4000, ['T']),
    ...holdFrames(4000, ['t']),
    ...fadeFrames(4000, ['t']),
  ],
};
