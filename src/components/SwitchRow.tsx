import type { ReactElement } from 'react';
import Animated, {
  interpolateColor,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '../theme/createThemedStyles';
import { durationsMs, radius } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Row, type RowProps } from './Row';

interface SwitchRowProps
  extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'iconTone' | 'isDisabled' | 'style'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const { primary, switchTrack } = useTheme().colors;
  const progress = useDerivedValue(() => withTiming(value ? 1 : 0, { duration: durationsMs.fast }));
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(progress.get(), [0, 1], [switchTrack, primary]),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * THUMB_TRAVEL }],
  }));

  return (
    <Row
      {...rowProps}
      role="switch"
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <Animated.View style={[styles.track, trackStyle]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </Animated.View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.thumb,
    boxShadow: shadows.thumb,
  },
}));
