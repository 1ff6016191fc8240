import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BUTTON_TEXT_TONES, useButtonVariantStyles } from '../../components/buttonVariants';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { radius, spacing } from '../../theme/metrics';

interface ControlButtonProps {
  label: string;
  icon: LucideIcon;
  isMain: boolean;
  isDisabled: boolean;
  onPress(): void;
}

/** A round button whose caption is part of its touch target. */
export function ControlButton({
  icon,
  isMain,
  ...touchableProps
}: ControlButtonProps): ReactElement {
  const variantStyles = useButtonVariantStyles();
  const variant = isMain ? 'primary' : 'card';
  return (
    <Touchable {...touchableProps} style={styles.button}>
      <View style={[styles.circle, isMain && styles.mainCircle, variantStyles[variant]]}>
        <Icon icon={icon} size={isMain ? 30 : 22} tone={BUTTON_TEXT_TONES[variant]} />
      </View>
      <AppText variant="caption" tone="secondary">
        {touchableProps.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 76, alignItems: 'center', gap: spacing.xs + 2 },
  circle: {
    width: 56,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  mainCircle: { width: 76 },
});
