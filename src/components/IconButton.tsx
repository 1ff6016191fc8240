import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, sizes } from '../theme/metrics';
import { BUTTON_TEXT_TONES, type ButtonVariant, useButtonVariantStyles } from './buttonVariants';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: number;
}

const ICON_SIZE_RATIO = 0.45;

export function IconButton({
  icon,
  variant = 'card',
  size = sizes.touchTarget,

  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const variantStyles = useButtonVariantStyles();
  const tone = BUTTON_TEXT_TONES[variant];
  const shape = { width: size, height: size, borderRadius: radius.control };

  return (
    <Touchable {...touchableProps} style={[styles.button, shape, variantStyles[variant], style]}>
      {touchableProps.isBusy ? (
        <Spinner tone={tone} />
      ) : (
        <Icon icon={icon} size={Math.round(size * ICON_SIZE_RATIO)} tone={tone} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
