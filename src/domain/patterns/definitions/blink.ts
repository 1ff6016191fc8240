import { holdFrames } from '../stepBuilders';

export const blinkSteps = {
  'red-alert': holdFrames(400, ['R', '.']),
  caution: holdFrames(800, ['Y', '.']),
  'double-blink': [...holdFrames(220, ['C', '.', 'C']), ...holdFrames(1000, ['.'])],
  beacon: [...holdFrames(300, ['.wWWWw.']), ...holdFrames(1300, ['.'])],
  'odd-and-even': holdFrames(500, ['G.G.G.G', '.Y.Y.Y.']),
  'new-message': [
    ...holdFrames(250, ['PP...PP', '.', 'PP...PP', '.', 'PP...PP']),
    ...holdFrames(1200, ['.']),
  ],
  sos: [
    ...holdFrames(200, ['O', '.', 'O', '.', 'O', '.']),
    ...holdFrames(200, ['O', 'O', 'O', '.', 'O', 'O', 'O', '.', 'O', 'O', 'O', '.']),
    ...holdFrames(200, ['O', '.', 'O', '.', 'O']),
    ...holdFrames(1400, ['.']),
  ],
};
