import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../theme/createThemedStyles';
import { durationsMs, radius } from '../theme/metrics';

interface ProgressBarProps {
  label: string;
  percent: number;
}

export function ProgressBar({ label, percent }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const value = clamp(Math.round(percent), 0, 100);
  const shownValue = useDerivedValue(() => withTiming(value, { duration: durationsMs.normal }));
  const fillStyle = useAnimatedStyle(() => ({ width: `${shownValue.get()}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.primary },
}));
