import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { BUTTON_TEXT_TONES, type ButtonVariant, useButtonVariantStyles } from './buttonVariants';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
}

export function Button({
  variant = 'primary',
  icon,
  isCompact = variant === 'link',
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const variantStyles = useButtonVariantStyles();
  const tone = BUTTON_TEXT_TONES[variant];
  const { label, isBusy } = touchableProps;

  return (
    <Touchable
      {...touchableProps}
      style={[styles.button, isCompact && styles.compact, variantStyles[variant], style]}
    >
      {isBusy && <Spinner tone={tone} />}
      {!isBusy && icon && <Icon icon={icon} size={isCompact ? 16 : 19} tone={tone} />}
      <AppText
        variant={isCompact ? 'label' : 'button'}
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  compact: { minHeight: sizes.touchTarget, gap: 6, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
