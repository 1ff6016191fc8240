import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hardwareColors } from '../../theme/colors';
import { radius } from '../../theme/metrics';
import { LedRow } from './LedRow';
import { type LedSource, useLedSteps } from './useLedSteps';

interface LedStripProps {
  leds: LedSource;

  width?: number;
}

/** The seven LEDs alone, in a dark capsule. */
export function LedStrip({ leds, width = 124 }: LedStripProps): ReactElement {
  const pitch = Math.floor(width / 8);
  return (
    <View style={[styles.strip, { width, height: pitch * 2 }]}>
      <LedRow steps={useLedSteps(leds)} brightness={100} pitch={pitch} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: hardwareColors.bezel,
  },
});
