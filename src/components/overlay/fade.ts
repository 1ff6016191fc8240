import { FadeOut } from 'react-native-reanimated';

import { durationsMs } from '../../theme/metrics';

/**
 * A style, not an `entering` animation: Reanimated can leave a view mounted, where it would block
 * every touch, when its `exiting` animation overlaps an `entering` one.
 */
export const FADE_IN_STYLE = {
  animationName: { from: { opacity: 0 } },
  animationDuration: durationsMs.fast,
};

export const FADE_OUT = FadeOut.duration(durationsMs.fast);
