import { isEqual } from 'es-toolkit/predicate';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Hsv } from '../../contracts/deviceState';
import { convertHexToHsv, convertHsvToHex } from '../../domain/color';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { ErrorMessage } from '../ErrorMessage';
import { Field } from '../Field';
import { ColorWheel } from './ColorWheel';
import { PresetSwatches } from './PresetSwatches';
import { useHexInput } from './useHexInput';
import type { WheelProps } from './useWheelGesture';

interface ColorPickerProps extends Omit<WheelProps, 'onChange'> {
  /** `hex` is exactly what the user typed, which integer HSV cannot always represent. */
  onChange: (value: Hsv, hex: string) => void;
  /** The exact colour that the first `value` was derived from. */
  initialHex?: string;
  /** Shown before the hex field. */
  preview: ReactNode;
  /** Shown after the hex field. */
  accessory?: ReactNode;
  /** False while the colour is not in use, so that no preset appears selected. */
  isActive?: boolean;
}

export function ColorPicker({
  onChange,
  initialHex,
  preview,
  accessory,
  isActive = true,
  ...wheelProps
}: ColorPickerProps): ReactElement {
  const { value, isDisabled } = wheelProps;
  const { t } = useTranslation('colorPicker');
  const isLargeText = useIsLargeText();
  const [exactHex, setExactHex] = useState(initialHex);
  const isExact = exactHex !== undefined && isEqual(convertHexToHsv(exactHex, value.h), value);
  const hex = isExact ? exactHex : convertHsvToHex(value);

  function applyHex(nextHex: string): void {
    setExactHex(nextHex);
    onChange(convertHexToHsv(nextHex, value.h), nextHex);
  }

  const hexInput = useHexInput(hex, applyHex);

  function handleWheelChange(nextValue: Hsv): void {
    hexInput.discardDraft();
    setExactHex(undefined);
    onChange(nextValue, convertHsvToHex(nextValue));
  }

  function handlePresetSelect(presetHex: string): void {
    hexInput.discardDraft();
    applyHex(presetHex);
  }

  return (
    <View style={styles.picker}>
      <ColorWheel {...wheelProps} onChange={handleWheelChange} />
      <View style={styles.inputs}>
        {preview}
        <Field
          label={t('hex')}
          isLabelHidden
          isMono
          isDisabled={isDisabled}
          value={hexInput.text}
          onChangeText={hexInput.changeText}
          onSubmitEditing={hexInput.finishEditing}
          onBlur={hexInput.finishEditing}
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
          returnKeyType="done"
          containerStyle={[styles.hexField, isLargeText && styles.largeTextHexField]}
          style={styles.hexText}
        />
        {accessory}
      </View>
      {hexInput.isInvalid ? (
        <ErrorMessage message={t('invalidHex')} />
      ) : (
        <AppText variant="caption" tone="secondary" align="center" style={styles.readout}>
          {t('readout', { h: Math.round(value.h), s: Math.round(value.s), v: Math.round(value.v) })}
        </AppText>
      )}
      <PresetSwatches
        selectedHex={isActive ? hex : null}
        onSelect={handlePresetSelect}
        isDisabled={isDisabled}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  inputs: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  hexField: { flexGrow: 1, flexBasis: 98 },
  largeTextHexField: { flexBasis: 160 },
  hexText: { textAlign: 'center' },
  readout: { fontVariant: ['tabular-nums'] },
});
