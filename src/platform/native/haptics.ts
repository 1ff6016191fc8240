import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../haptics';

export const nativeHaptics: Haptics = {
  // The default options respect the system's haptics setting and never fall back to a vibration.
  triggerSelection: () => trigger('selection'),
};
