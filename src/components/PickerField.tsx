import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { InputFrame } from './InputFrame';
import { Touchable } from './Touchable';

interface PickerFieldProps {
  label: string;
  value: string;
  onPress: () => void;
  icon?: LucideIcon;
  isInvalid?: boolean;

  style?: StyleProp<ViewStyle>;
}

/** A button that looks like a field and opens a picker, such as the date picker. */
export function PickerField({
  label,
  value,
  icon,
  isInvalid,
  ...touchableProps
}: PickerFieldProps): ReactElement {
  return (
    <Touchable label={`${label}, ${value}`} feedback="fade" {...touchableProps}>
      <InputFrame isInvalid={isInvalid}>
        {icon && <Icon icon={icon} size={18} />}
        <AppText style={styles.value}>{value}</AppText>
      </InputFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
});
