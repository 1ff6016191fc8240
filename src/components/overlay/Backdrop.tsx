import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { FADE_IN_STYLE, FADE_OUT } from './fade';

interface BackdropProps {
  onPress: () => void;
  /** Makes the backdrop a button for screen readers, for an overlay that has no close button. */
  label?: string;
}

export function Backdrop({ onPress, label }: BackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View exiting={FADE_OUT} style={[StyleSheet.absoluteFill, FADE_IN_STYLE]}>
      <Pressable
        role="button"
        aria-label={label}
        aria-hidden={label === undefined}
        onPress={() => onPress()}
        style={styles.backdrop}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
}));
