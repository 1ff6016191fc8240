import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { DISABLED_OPACITY, radius, sizes } from '../theme/metrics';

interface InputFrameProps extends ViewProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  isDisabled?: boolean;
}

/** The outlined box shared by fields and steppers. */
export function InputFrame({
  isFocused,
  isInvalid,
  isDisabled,
  style,
  ...viewProps
}: InputFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[
        styles.frame,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        isDisabled && styles.disabled,
        style,
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  frame: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: tones.blue.foreground },
  invalid: { borderColor: tones.red.foreground },
  disabled: { opacity: DISABLED_OPACITY },
}));
