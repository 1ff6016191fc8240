import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, sizes } from '../../theme/metrics';
import { Touchable, type TouchableProps } from '../Touchable';

export const SWATCH_SIZE = 30;

interface SwatchButtonProps extends TouchableProps {
  isSelected: boolean;
  children: ReactNode;
}

/** The touch target and the selection ring around a swatch. */
export function SwatchButton({
  isSelected,
  children,
  ...touchableProps
}: SwatchButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} style={styles.target}>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>{children}</View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 2, borderWidth: 2, borderColor: colors.transparent, borderRadius: radius.pill },
  selectedRing: { borderColor: tones.blue.foreground },
}));
