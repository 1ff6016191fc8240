import { fadeFrames, holdFrames, scrollFrames, wipeFrames } from '../stepBuilders';

const SPECTRUM = 'ROYGCBV';

export const rainbowSteps = {
  'rainbow-wave': fadeFrames(350, scrollFrames(SPECTRUM)),
  'colour-cycle': fadeFrames(1200, [...'GCBVROY']),
  'rainbow-breath': fadeFrames(1500, [SPECTRUM, 'roagcbv']),
  'rainbow-comet': fadeFrames(180, scrollFrames('VBGYR.......')),
  'colour-wipe': holdFrames(140, [
    ...wipeFrames('Y', 'P'),
    ...wipeFrames('C', 'Y'),
    ...wipeFrames('P', 'C'),
  ]),
  prism: fadeFrames(450, ['BGYRYGB', 'GYRVRYG', 'YRVBVRY', 'RVBGBVR', 'VBGYGBV']),
  disco: holdFrames(420, ['PCYVGOB', 'GOBPCYV', 'YVGOBPC', 'BPCYVGO']),
};
