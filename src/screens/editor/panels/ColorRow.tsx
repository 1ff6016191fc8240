import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ColorPickerSheet } from '../../../components/color/ColorPickerSheet';
import { ColorSwatch } from '../../../components/color/ColorSwatch';
import { CustomColorButton } from '../../../components/color/CustomColorButton';
import { PRESET_COLORS, type PresetColorName } from '../../../domain/editor/presetColors';
import { sizes, spacing } from '../../../theme/metrics';

interface ColorRowProps {
  title: string;
  colorNames: readonly PresetColorName[];
  /** Null when no colour is in use. */
  color: string | null;
  onChange: (color: string) => void;
  /** One more button, at the end of the row. */
  trailing?: ReactNode;
}

/** The page padding, and the panel's padding and border, on both sides. */
const HORIZONTAL_INSET = 2 * (spacing.page + spacing.sm + 1);

/** As many preset colours as fit, and the button that opens the colour picker. */
export function ColorRow({
  title,
  colorNames,
  color,
  onChange,
  trailing,
}: ColorRowProps): ReactElement {
  const { t } = useTranslation('editor');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const slotCount = Math.floor(
    (useWindowDimensions().width - HORIZONTAL_INSET) / sizes.touchTarget,
  );
  const visibleNames = colorNames.slice(0, slotCount - (trailing ? 2 : 1));

  return (
    <View style={styles.row}>
      {visibleNames.map(name => (
        <ColorSwatch
          key={name}
          color={PRESET_COLORS[name]}
          label={t(`colors.${name}`)}
          isSelected={PRESET_COLORS[name] === color}
          onPress={() => onChange(PRESET_COLORS[name])}
        />
      ))}
      <CustomColorButton
        label={t('colors.custom')}
        isSelected={color !== null && !visibleNames.some(name => PRESET_COLORS[name] === color)}
        onPress={() => setIsPickerOpen(true)}
      />
      {trailing}
      <ColorPickerSheet
        isOpen={isPickerOpen}
        title={title}
        color={color ?? PRESET_COLORS.blue}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
