import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius } from '../theme/metrics';

export const SLIDER_THUMB_SIZE = 28;
const TRACK_HEIGHT = 6;

interface SliderTrackProps {
  /** From 0 to 1. */
  fraction: number;
}

export function SliderTrack({ fraction }: SliderTrackProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.filled, { flexGrow: fraction }]} />
      <View style={styles.thumb} />
      <View style={{ flexGrow: 1 - fraction }} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    height: TRACK_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  // Extends under the thumb, so that its rounded end is hidden.
  filled: {
    width: SLIDER_THUMB_SIZE / 2,
    height: TRACK_HEIGHT,
    marginRight: -SLIDER_THUMB_SIZE / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  thumb: {
    width: SLIDER_THUMB_SIZE,
    height: SLIDER_THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.thumb,
    boxShadow: shadows.thumb,
  },
}));
