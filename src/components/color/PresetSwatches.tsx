import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { PRESET_COLORS } from '../../theme/pickerColors';
import { ColorSwatch } from './ColorSwatch';

interface PresetSwatchesProps {
  selectedHex: string | null;
  onSelect: (hex: string) => void;
  isDisabled?: boolean;
}

/** One row, which scrolls on a narrow phone. */
export function PresetSwatches({
  selectedHex,
  onSelect,
  isDisabled,
}: PresetSwatchesProps): ReactElement {
  const { t } = useTranslation('colorPicker');
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.row}
    >
      {PRESET_COLORS.map(({ name, hex }) => (
        <ColorSwatch
          key={name}
          color={hex}
          label={t(`presets.${name}`)}
          isSelected={hex === selectedHex}
          isDisabled={isDisabled}
          onPress={() => onSelect(hex)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the swatches, not their larger touch targets, with the content.
  scroll: { flexGrow: 0, margin: -7 },
  row: { flexGrow: 1, justifyContent: 'space-between' },
});
