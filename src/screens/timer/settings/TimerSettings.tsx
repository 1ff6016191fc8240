import Flag from 'lucide-react-native/icons/flag';
import Repeat from 'lucide-react-native/icons/repeat';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColorDot } from '../../../components/color/ColorDot';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { timerPhaseSchema } from '../../../contracts/deviceState';
import { DURATION_SETTINGS, type TimerConfig } from '../../../domain/timer/timerConfig';
import { useTimer } from '../../../hooks/timer/useTimer';
import { useTimerView } from '../../../hooks/timer/useTimerView';
import { useAppRuntime } from '../../../hooks/useAppRuntime';
import { useCanSend } from '../../../hooks/useAvailability';
import { SettingSheet, type SettingTarget } from './SettingSheet';

const DOT_SIZE = 26;

export function TimerSettings({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation('timer');
  const { timer } = useAppRuntime();
  const config = useTimer(deviceId, state => state.config);
  const hasRun = Boolean(useTimerView(deviceId, 'phase')?.run);
  // Settings are local, except during a run: then the display needs each change too.
  const isLocked = !useCanSend(deviceId) && hasRun;
  const [editedTarget, setEditedTarget] = useState<SettingTarget | null>(null);

  function saveChanges(changes: Partial<TimerConfig>): Promise<boolean> {
    return timer.updateConfig(deviceId, changes);
  }

  return (
    <>
      <RowGroup>
        {timerPhaseSchema.options.map(phase => (
          <Row
            key={phase}
            title={t(`settings.phase.${phase}`)}
            value={t('settings.minutes', { minutes: config[DURATION_SETTINGS[phase]] })}
            leading={
              <View style={styles.dot}>
                <ColorDot color={config.colors[phase]} size={DOT_SIZE} />
              </View>
            }
            isDisabled={isLocked}
            onPress={() => setEditedTarget(phase)}
          />
        ))}
        <Row
          title={t('settings.longEvery')}
          value={t('settings.rounds', { count: config.longEvery })}
          icon={Repeat}
          iconTone="neutral"
          isDisabled={isLocked}
          onPress={() => setEditedTarget('longEvery')}
        />
      </RowGroup>
      <RowGroup>
        <SwitchRow
          title={t('settings.sound')}
          subtitle={t('settings.soundHint')}
          icon={Volume2}
          value={config.hasSound}
          onChange={hasSound => saveChanges({ hasSound })}
        />
        <SwitchRow
          title={t('settings.stopAfterLongBreak')}
          subtitle={t('settings.stopAfterLongBreakHint')}
          icon={Flag}
          iconTone="purple"
          value={config.stopsAfterLongBreak}
          isDisabled={isLocked}
          onChange={stopsAfterLongBreak => saveChanges({ stopsAfterLongBreak })}
        />
      </RowGroup>
      {editedTarget !== null && (
        <SettingSheet
          target={editedTarget}
          config={config}
          hasRun={hasRun}
          isLocked={isLocked}
          onSave={saveChanges}
          onClose={() => setEditedTarget(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // As wide as an icon box, so that all the titles align.
  dot: { width: 36, alignItems: 'center' },
});
