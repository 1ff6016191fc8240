import { colord } from 'colord';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { createThemedStyles } from '../../../theme/createThemedStyles';
import { durationsMs, radius } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

interface ProgressRingProps {
  size: number;
  color: string;
  /** The part of the ring that is filled, clockwise from the top: 0 to 1. */
  fraction: number;
  /** An inactive ring is paler and does not glow. */
  isActive: boolean;
  children: ReactNode;
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const THICKNESS = 14;
const TRACK_OPACITY = 0.16;
const INACTIVE_OPACITY = 0.4;
const GLOW_OPACITY = 0.2;

export function ProgressRing({
  size,
  color,
  fraction,
  isActive,
  children,
}: ProgressRingProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const ringRadius = (size - THICKNESS) / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: ringRadius,
    fill: 'none',
    strokeWidth: THICKNESS,
  };
  const boxShadow = `0px 0px 28px ${colord(color).alpha(GLOW_OPACITY).toRgbString()}`;

  const filledFraction = useDerivedValue(() =>
    withTiming(fraction, { duration: durationsMs.normal }),
  );
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - filledFraction.get()),
  }));

  return (
    <View style={[styles.face, { width: size, height: size }, isActive && { boxShadow }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          {/* The neutral track keeps the ring visible when `color` matches the page. */}
          <Circle {...circle} stroke={colors.fill} />
          <Circle {...circle} stroke={color} strokeOpacity={TRACK_OPACITY} />
          <AnimatedCircle
            {...circle}
            animatedProps={arcProps}
            stroke={color}
            strokeOpacity={isActive ? 1 : INACTIVE_OPACITY}
            strokeDasharray={[circumference, circumference]}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
}));
