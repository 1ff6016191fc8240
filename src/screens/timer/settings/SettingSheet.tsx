import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useDialogs } from '../../../components/dialogs/useDialogs';
import { Sheet } from '../../../components/Sheet';
import type { TimerPhase } from '../../../contracts/deviceState';
import { parseSetting } from '../../../domain/timer/parseSetting';
import {
  DURATION_SETTINGS,
  SETTING_RANGES,
  type TimerConfig,
} from '../../../domain/timer/timerConfig';
import { DurationPresets } from './DurationPresets';
import { NumberField } from './NumberField';
import { PhaseColorField } from './PhaseColorField';

/** A phase has a duration and a colour; `longEvery` has only a number. */
export type SettingTarget = TimerPhase | 'longEvery';

interface SettingSheetProps {
  target: SettingTarget;
  config: TimerConfig;
  hasRun: boolean;
  isLocked: boolean;
  /** Resolves to false when the changes could not be stored. */
  onSave(changes: Partial<TimerConfig>): Promise<boolean>;
  onClose(): void;
}

/** Edits a draft, so that a running timer is sent one change instead of one per keystroke. */
export function SettingSheet(props: SettingSheetProps): ReactElement {
  const { target, config, hasRun, isLocked, onSave, onClose } = props;
  const { t } = useTranslation(['timer', 'common']);
  const { confirm } = useDialogs();
  const phase = target === 'longEvery' ? null : target;
  const setting = phase === null ? 'longEvery' : DURATION_SETTINGS[phase];
  const range = SETTING_RANGES[setting];
  const [text, setText] = useState(String(config[setting]));
  const [colors, setColors] = useState(config.colors);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const value = parseSetting(setting, text);
  const hasChanges =
    value !== config[setting] || (phase !== null && colors[phase] !== config.colors[phase]);

  async function saveChanges(): Promise<void> {
    setHasSubmitted(true);
    if (value !== null && (await onSave({ [setting]: value, colors }))) {
      onClose();
    }
  }

  async function requestClose(): Promise<void> {
    const canClose =
      !hasChanges ||
      (await confirm({
        icon: Trash2,
        title: t('settings.discard.title'),
        message: t('settings.discard.message'),
        confirmLabel: t('settings.discard.confirm'),
        cancelLabel: t('settings.discard.cancel'),
        tone: 'red',
      }));
    if (canClose) {
      onClose();
    }
  }

  return (
    <Sheet
      isOpen
      title={phase === null ? t('settings.longEvery') : t(`settings.phase.${phase}`)}
      onClose={() => {
        void requestClose();
      }}
    >
      <NumberField
        setting={setting}
        label={t(phase === null ? 'settings.roundsField' : 'settings.minutesField')}
        hint={t(hasRun ? 'settings.rangeWhileRunning' : 'settings.range', range)}
        error={hasSubmitted && value === null ? t('settings.invalidNumber', range) : null}
        text={text}
        savedValue={config[setting]}
        onChangeText={setText}
      />
      {phase !== null && (
        <>
          <DurationPresets
            phase={phase}
            value={value}
            onSelect={minutes => setText(String(minutes))}
          />
          <PhaseColorField
            color={colors[phase]}
            onChange={color => setColors({ ...colors, [phase]: color })}
          />
        </>
      )}
      <Button label={t('common:save')} isDisabled={isLocked} onPress={saveChanges} />
    </Sheet>
  );
}
