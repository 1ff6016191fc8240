import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { uses24HourClock } from 'react-native-localize';

import type { DateTimePicker, DateTimePickerProps } from '../dateTimePicker';

function replaceDatePart(value: Date, picked: Date, mode: DateTimePickerProps['mode']): Date {
  const result = new Date(value);
  if (mode === 'date') {
    result.setFullYear(picked.getFullYear(), picked.getMonth(), picked.getDate());
  } else {
    result.setHours(picked.getHours(), picked.getMinutes(), 0, 0);
  }
  return result;
}

/** The library's component resets its dialog whenever a callback prop changes; this one does not. */
function DialogPicker({ mode, value, onChange, onClose }: DateTimePickerProps): null {
  const closeDialog = useEffectEvent(() => onClose());
  const acceptValue = useEffectEvent((picked: Date) => {
    onChange(replaceDatePart(value, picked, mode));
    onClose();
  });
  const getInitialValue = useEffectEvent(() => value);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getInitialValue(),
      is24Hour: uses24HourClock(),
      onValueChange: (_event, picked) => acceptValue(picked),
      onDismiss: () => closeDialog(),
      onError: () => closeDialog(),
    });
    return () => {
      // Rejects when the activity is already destroyed, and the dialog with it.
      DateTimePickerAndroid.dismiss(mode).catch(() => false);
    };
  }, [mode]);

  return null;
}

function InlinePicker({
  mode,
  value,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      style={styles.inlinePicker}
      display="spinner"
      mode={mode}
      value={value}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, picked) => onChange(replaceDatePart(value, picked, mode))}
    />
  );
}

export function createNativeDateTimePicker(): DateTimePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', PickerView: DialogPicker }
    : { presentation: 'inline', PickerView: InlinePicker };
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
