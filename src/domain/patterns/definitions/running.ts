import { bounceFrames, fadeFrames, holdFrames, scrollFrames, wipeFrames } from '../stepBuilders';

export const runningSteps = {
  comet: fadeFrames(130, scrollFrames('.ccCW.....')),
  scanner: fadeFrames(
    150,
    bounceFrames(['Rr.....', 'rRr....', '.rRr...', '..rRr..', '...rRr.', '....rRr', '.....rR']),
  ),
  'theatre-chase': holdFrames(220, scrollFrames('A..A..A..')),
  'green-runner': holdFrames(180, scrollFrames('GG.....')),
  'violet-runner': holdFrames(180, scrollFrames('....VVv').reverse()),
  collide: fadeFrames(220, ['P.....C', '.P...C.', '..P.C..', '...W...', '.wWWWw.', '.']),
  'loading-bar': holdFrames(260, [...wipeFrames('B', '.'), '.']),
  ripple: fadeFrames(260, ['..tTt..', '.tTtTt.', 'tTt.tTt', 'Tt...tT', 't..t..t']),
};
