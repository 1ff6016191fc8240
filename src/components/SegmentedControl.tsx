import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../theme/createThemedStyles';
import { durationsMs, radius, sizes, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: ReadonlyArray<{ value: Value; label: string }>;
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

const INDICATOR_INSET = 3;

/** iOS has no trait for `tab` or `tablist`; VoiceOver reads the children of a `tabbar` as tabs. */
const CONTAINER_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const selectedIndex = options.findIndex(option => option.value === value);
  const segmentPercent = 100 / options.length;
  const position = useDerivedValue(() => withTiming(selectedIndex, { duration: durationsMs.fast }));
  const slideStyle = useAnimatedStyle(() => ({ left: `${position.get() * segmentPercent}%` }));

  return (
    <View accessibilityRole={CONTAINER_ROLE} collapsable={false} style={styles.track}>
      <Animated.View style={[styles.slide, { width: `${segmentPercent}%` }, slideStyle]}>
        <View style={styles.indicator} />
      </Animated.View>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="tab"
          label={option.label}
          aria-selected={option.value === value}
          feedback="fade"
          isDisabled={isDisabled}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <AppText
            variant="label"
            align="center"
            tone={option.value === value ? 'default' : 'secondary'}
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.fill },
  slide: { position: 'absolute', top: 0, bottom: 0, padding: INDICATOR_INSET },
  indicator: {
    flex: 1,
    borderRadius: radius.control - INDICATOR_INSET,
    // In a dark sheet, the fill alone hardly differs from the track.
    borderWidth: 1,
    borderColor: colors.raisedBorder,
    backgroundColor: colors.raised,
    boxShadow: shadows.control,
  },
  segment: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', padding: spacing.xs },
}));
