import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { formatDate } from '../../domain/plugins/calendarDate';
import { useDependencies } from '../../hooks/useDependencies';
import { useFormatTime } from '../../hooks/useFormatTime';
import type { DateTimePickerProps } from '../../platform/dateTimePicker';
import { spacing } from '../../theme/metrics';
import { Button } from '../Button';
import { FieldLayout } from '../FieldLayout';
import { PickerField } from '../PickerField';

type PickerMode = DateTimePickerProps['mode'];

interface DateTimeFieldProps {
  label: string;
  mode: PickerMode | 'dateTime';
  /** Milliseconds since the Unix epoch, shown in the phone's time zone. */
  value: number;
  onChange: (value: number) => void;
  hint?: string;
  error?: string | null;
}

/**
 * Opens the platform's picker: a dialog on Android, and wheels below the field on iOS. A Sheet that
 * contains it needs `isContentDraggable={false}`, or its pan gesture takes the wheels' drags.
 */
export function DateTimeField({
  label,
  mode,
  value,
  onChange,
  hint,
  error,
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation(['plugins', 'common']);
  const { presentation, PickerView } = useDependencies().dateTimePicker;
  const formatTime = useFormatTime();
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);
  const pickerModes: PickerMode[] = mode === 'dateTime' ? ['date', 'time'] : [mode];

  function getPickerLabel(pickerMode: PickerMode): string {
    return mode === 'dateTime' ? t(`dateTimeField.${pickerMode}`, { label }) : label;
  }

  function togglePicker(pickerMode: PickerMode): void {
    Keyboard.dismiss();
    setOpenMode(pickerMode === openMode ? null : pickerMode);
  }

  return (
    <View>
      <FieldLayout label={label} hint={hint} error={error}>
        <View style={styles.buttons}>
          {pickerModes.map(pickerMode => (
            <PickerField
              key={pickerMode}
              label={getPickerLabel(pickerMode)}
              value={pickerMode === 'date' ? formatDate(value) : formatTime(value)}
              icon={pickerMode === 'date' ? Calendar : Clock}
              isInvalid={Boolean(error)}
              onPress={() => togglePicker(pickerMode)}
              style={styles[pickerMode]}
            />
          ))}
        </View>
      </FieldLayout>
      {openMode !== null && (
        <View style={presentation === 'inline' && styles.inlinePicker}>
          <PickerView
            key={openMode}
            mode={openMode}
            value={new Date(value)}
            accessibilityLabel={getPickerLabel(openMode)}
            onChange={date => onChange(date.getTime())}
            onClose={() => setOpenMode(null)}
          />
          {presentation === 'inline' && (
            <Button variant="link" label={t('common:done')} onPress={() => setOpenMode(null)} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  date: { flexGrow: 6 },
  time: { flexGrow: 1 },
  inlinePicker: { paddingTop: spacing.sm },
});
