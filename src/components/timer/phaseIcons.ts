import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import Coffee from 'lucide-react-native/icons/coffee';
import Headphones from 'lucide-react-native/icons/headphones';
import Pause from 'lucide-react-native/icons/pause';

import type { TimerView } from '../../domain/timer/timerView';

export const PHASE_ICONS: Record<TimerView['phase'], LucideIcon> = {
  work: Headphones,
  break: Coffee,
  longBreak: Armchair,
  paused: Pause,
};
