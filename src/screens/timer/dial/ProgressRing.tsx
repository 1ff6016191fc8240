import { colord } from 'colord';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { createThemedStyles } from '../../../theme/createThemedStyles';
import { durationsMs, radius } from '../../../theme/metrics';

interface ProgressRingProps {
  size: number;
  color: string;
  /** The part of the ring that is filled, clockwise from the top: 0 to 1. */
  fraction: number;
  /** A running ring glows and a paused one is pale. */
  status: 'idle' | 'running' | 'paused';
  children: ReactNode;
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const THICKNESS = 14;
const TRACK_OPACITY = 0.18;
const PAUSED_OPACITY = 0.4;
const GLOW_OPACITY = 0.28;
/** Just over one second of the shortest phase. */
const MAX_TICK_FRACTION = 0.02;

export function ProgressRing({
  size,
  color,
  fraction,
  status,
  children,
}: ProgressRingProps): ReactElement {
  const styles = useStyles();
  const ringRadius = (size - THICKNESS) / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: ringRadius,
    fill: 'none',
    strokeWidth: THICKNESS,
  };
  const boxShadow = `0px 0px 20px ${colord(color).alpha(GLOW_OPACITY).toRgbString()}`;

  const filledFraction = useSharedValue(fraction);
  const previousFraction = useRef(fraction);
  // Each animation frame redraws the whole ring on the CPU, so a one-second tick is not animated.
  useEffect(() => {
    const isTick = Math.abs(fraction - previousFraction.current) <= MAX_TICK_FRACTION;
    previousFraction.current = fraction;
    filledFraction.set(isTick ? fraction : withTiming(fraction, { duration: durationsMs.normal }));
  }, [filledFraction, fraction]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - filledFraction.get()),
  }));

  return (
    <View
      style={[styles.disc, { width: size, height: size }, status === 'running' && { boxShadow }]}
    >
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={color} strokeOpacity={TRACK_OPACITY} />
          <AnimatedCircle
            {...circle}
            animatedProps={arcProps}
            stroke={color}
            strokeOpacity={status === 'paused' ? PAUSED_OPACITY : 1}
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
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
}));
