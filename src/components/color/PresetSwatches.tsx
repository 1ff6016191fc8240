import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PICKER_PRESETS } from '../../theme/pickerColors';
import { ColorSwatch } from './ColorSwatch';

interface PresetSwatchesProps {
  selectedHex: string | null;
  onSelect: (hex: string) => void;
  isDisabled?: boolean;
}

/** Below this width, only six 44-point targets fit in a card. */
const MIN_FULL_ROW_WINDOW_WIDTH = 370;
const NARROW_PRESETS = PICKER_PRESETS.filter(({ name }) => name !== 'orange');

export function PresetSwatches({
  selectedHex,
  onSelect,
  isDisabled,
}: PresetSwatchesProps): ReactElement {
  const { t } = useTranslation('colorPicker');
  const isNarrow = useWindowDimensions().width < MIN_FULL_ROW_WINDOW_WIDTH;
  return (
    <View style={styles.row}>
      {(isNarrow ? NARROW_PRESETS : PICKER_PRESETS).map(({ name, hex }) => (
        <ColorSwatch
          key={name}
          color={hex}
          label={t(`presets.${name}`)}
          isSelected={hex === selectedHex}
          isDisabled={isDisabled}
          onPress={() => onSelect(hex)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the swatches, not their larger touch targets, with the content.
  row: { flexDirection: 'row', justifyContent: 'space-between', margin: -7 },
});
