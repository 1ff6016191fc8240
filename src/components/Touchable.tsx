import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY } from '../theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled' | 'onPress'> {
  /** The accessible name. */
  label: string;
  onPress?: () => void;
  isDisabled?: boolean;
  /** Ignores presses like `isDisabled`, but keeps full opacity. */
  isBusy?: boolean;
  /** `fade` suits rows, whose edges must stay aligned with their card. */
  feedback?: 'scale' | 'fade';
  style?: StyleProp<ViewStyle>;
}

/** The base of every tappable control: role, name, state and press feedback. */
export function Touchable({
  label,
  onPress,
  role = 'button',
  isDisabled = false,
  isBusy = false,
  feedback = 'scale',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => {
        onPress?.();
      }}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles[feedback], isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  scale: { opacity: 0.8, transform: [{ scale: 0.97 }] },
  fade: { opacity: 0.55 },
  disabled: { opacity: DISABLED_OPACITY },
});
