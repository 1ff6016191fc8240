import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One of several mutually exclusive choices. */
export function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  const { colors, tones } = useTheme();
  const tone = isSelected ? 'blue' : 'neutral';
  const borderColor = isSelected ? tones.blue.foreground : colors.transparent;

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: tones[tone].background, borderColor }]}>
        <AppText variant="captionStrong" tone={tone} align="center">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
