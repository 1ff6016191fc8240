import { type ReactElement, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { hardwareColors } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { DeviceGlow } from './DeviceGlow';
import { LedRow } from './LedRow';
import { ScaledScreen } from './ScaledScreen';
import { type LedSource, useLedSteps } from './useLedSteps';

interface DevicePreviewProps {
  width: number;
  /** The screen content, laid out in the display's 240×280 units. */
  children?: ReactNode;
  leds?: LedSource;
  brightness?: number;
  /** Greys the display out and turns its LEDs off. */
  isDimmed?: boolean;
  hasGlow?: boolean;
  /** Makes the preview an accessible image. */
  label?: string;
}

/** The height of the display relative to its width. */
const DEVICE_HEIGHT_RATIO = 1.255;

const BEZEL_RATIO = 0.06;
const CORNER_RATIO = 0.15;
const LED_PITCH_RATIO = 0.09;

/** The display drawn as an object, lit by its LEDs. */
export function DevicePreview({
  width,
  children,
  leds = null,
  brightness = 100,
  isDimmed = false,
  hasGlow = true,
  label,
}: DevicePreviewProps): ReactElement {
  const steps = useLedSteps(isDimmed ? null : leds);
  const height = width * DEVICE_HEIGHT_RATIO;
  const borderRadius = width * CORNER_RATIO;
  const bezelWidth = width * BEZEL_RATIO;
  const imageProps =
    label === undefined ? {} : ({ accessible: true, role: 'img', 'aria-label': label } as const);

  return (
    <View {...imageProps} style={[styles.device, { width, height, paddingTop: bezelWidth }]}>
      {hasGlow && (
        <DeviceGlow
          steps={steps}
          brightness={brightness}
          deviceWidth={width}
          borderRadius={borderRadius}
        />
      )}
      <Bezel width={width} height={height} borderRadius={borderRadius} />
      <ScaledScreen width={width - 2 * bezelWidth} borderRadius={borderRadius - bezelWidth}>
        {children}
        {/* The screen is dimmed twice, which keeps it distinct from the bezel. */}
        {isDimmed && <DimmingOverlay />}
      </ScaledScreen>
      <View style={styles.ledArea}>
        <LedRow steps={steps} brightness={brightness} pitch={width * LED_PITCH_RATIO} />
      </View>
      {isDimmed && <DimmingOverlay borderRadius={borderRadius} />}
    </View>
  );
}

/** An overlay, because iOS does not support the grayscale filter. */
function DimmingOverlay({ borderRadius }: { borderRadius?: number }): ReactElement {
  const backgroundColor = useTheme().colors.dimmingOverlay;
  return <View style={[StyleSheet.absoluteFill, { borderRadius, backgroundColor }]} />;
}

function Bezel({
  width,
  height,
  borderRadius,
}: Record<'width' | 'height' | 'borderRadius', number>): ReactElement {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0.35" y2="1">
          <Stop offset={0} stopColor={hardwareColors.bezelHighlight} />
          <Stop offset={0.55} stopColor={hardwareColors.bezel} />
        </LinearGradient>
      </Defs>
      <Rect
        x={0.5}
        y={0.5}
        width={width - 1}
        height={height - 1}
        rx={borderRadius}
        fill={`url(#${gradientId})`}
        stroke={hardwareColors.bezelHighlight}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  device: { alignItems: 'center' },
  ledArea: { flex: 1, justifyContent: 'center' },
});
