import Hourglass from 'lucide-react-native/icons/hourglass';
import Image from 'lucide-react-native/icons/image';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../components/Pill';
import { isOffline } from '../../domain/availability';
import { useDisplayedContent } from '../../hooks/designs/useDisplayedContent';
import { useActivePluginName } from '../../hooks/plugins/useActivePluginName';
import { useAvailability } from '../../hooks/useAvailability';
import { useDeviceState } from '../../hooks/useDeviceState';

const MODE_APPEARANCES = {
  design: { icon: Image, tone: 'purple' },
  pattern: { icon: Sparkles, tone: 'blue' },
  solid: { icon: Lightbulb, tone: 'blue' },
  timer: { icon: Timer, tone: 'red' },
  plugin: { icon: Puzzle, tone: 'amber' },
} as const;

export function ModePill({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation('home');
  const activeMode = useDeviceState(deviceId, state => state.activeMode);
  const isDeviceOffline = isOffline(useAvailability(deviceId));
  const designName = useDisplayedContent(deviceId)?.name;
  const pluginName = useActivePluginName(deviceId);

  if (activeMode === null) {
    return <Pill icon={Hourglass} label={t('notSeenYet')} />;
  }
  const { icon, tone } = MODE_APPEARANCES[activeMode];
  const mode = t(`mode.${activeMode}`);
  const name = (activeMode === 'design' && designName) || (activeMode === 'plugin' && pluginName);
  return (
    <Pill
      icon={icon}
      tone={isDeviceOffline ? 'neutral' : tone}
      label={name ? t('mode.withName', { mode, name }) : mode}
    />
  );
}
