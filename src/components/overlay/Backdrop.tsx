import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { durationsMs } from '../../theme/metrics';

interface BackdropProps {
  onPress: () => void;
  /** Makes the backdrop a button for screen readers, for an overlay that has no close button. */
  label?: string;
}

export function Backdrop({ onPress, label }: BackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.fast)}
      exiting={FadeOut.duration(durationsMs.fast)}
      style={StyleSheet.absoluteFill}
    >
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
