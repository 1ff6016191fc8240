import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColorPickerSheet } from '../../../components/color/ColorPickerSheet';
import { ColorDot } from '../../../components/color/ColorDot';
import { ColorSwatch } from '../../../components/color/ColorSwatch';
import { CustomColorButton } from '../../../components/color/CustomColorButton';
import { FieldLayout } from '../../../components/FieldLayout';
import { PHASE_COLORS } from '../../../theme/timerColors';

interface PhaseColorFieldProps {
  color: string;
  onChange(color: string): void;
}

export function PhaseColorField({ color, onChange }: PhaseColorFieldProps): ReactElement {
  const { t } = useTranslation('timer');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isCustom = PHASE_COLORS.every(({ hex }) => hex !== color);

  return (
    <FieldLayout label={t('settings.color')}>
      <View style={styles.swatches}>
        {PHASE_COLORS.map(({ name, hex }) => (
          <ColorSwatch
            key={name}
            color={hex}
            label={t(`settings.colors.${name}`)}
            isSelected={hex === color}
            onPress={() => onChange(hex)}
          />
        ))}
        <View style={styles.custom}>
          {isCustom && (
            <View style={styles.customColor}>
              <ColorDot color={color} size={20} />
            </View>
          )}
          <CustomColorButton
            label={t('settings.customColor')}
            isSelected={isCustom}
            onPress={() => setIsPickerOpen(true)}
          />
        </View>
      </View>
      <ColorPickerSheet
        isOpen={isPickerOpen}
        title={t('settings.customColor')}
        color={color}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  // With the negative margin, seven 44-point targets fit a 320-point screen.
  swatches: { flexDirection: 'row', justifyContent: 'space-evenly', marginHorizontal: -14 },
  custom: { alignItems: 'center', justifyContent: 'center' },
  customColor: { position: 'absolute' },
});
