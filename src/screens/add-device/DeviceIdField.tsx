import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';

import { Field } from '../../components/Field';
import { formatDeviceIdEdit } from '../../domain/deviceId';

interface DeviceIdFieldProps {
  value: string;
  error: string | null;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** The width of a whole ID at font scale 1, and the page, card and frame padding around it. */
const ID_WIDTH = 200;
const HORIZONTAL_PADDING = 108;

export function DeviceIdField({
  value,
  error,
  onChangeText,
  onSubmit,
}: DeviceIdFieldProps): ReactElement {
  const { t } = useTranslation('pairing');
  // The ID grows only while all of it is visible, so that it can be compared with the PC's.
  const maxFontScale = Math.max(1, (useWindowDimensions().width - HORIZONTAL_PADDING) / ID_WIDTH);
  const [selection, setSelection] = useState<{ start: number; end: number }>();

  // The selection is controlled for one commit only, so that the user can still move the cursor.
  // The effect can run after the next keystroke, whose selection it must not clear.
  useEffect(
    () => setSelection(current => (current === selection ? undefined : current)),
    [selection],
  );

  function handleChangeText(editedText: string): void {
    const { text, cursorIndex } = formatDeviceIdEdit(value, editedText);
    if (cursorIndex < text.length) {
      setSelection({ start: cursorIndex, end: cursorIndex });
    }
    onChangeText(text);
  }

  return (
    <Field
      isMono
      isLarge
      maxFontSizeMultiplier={maxFontScale}
      label={t('deviceId')}
      placeholder={t('deviceIdPlaceholder')}
      hint={t('deviceIdHint')}
      value={value}
      error={error}
      selection={selection}
      onChangeText={handleChangeText}
      onSubmitEditing={onSubmit}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      // These keyboards have no composing text, which would conflict with the inserted dashes.
      keyboardType={Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'}
      returnKeyType="done"
    />
  );
}
