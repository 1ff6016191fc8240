import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { DisplayIllustration } from '../../components/device/DisplayIllustration';

const MAX_FRONT_WIDTH = 150;
const SIDE_SCALE = 0.74;

function getSideTransform(frontWidth: number, direction: -1 | 1): ViewStyle {
  return {
    transform: [
      { translateX: direction * frontWidth * 0.74 },
      { translateY: -frontWidth * 0.06 },
      { rotate: `${direction * 10}deg` },
    ],
  };
}

/** Three displays in a fan, which shrink on short screens. */
export function WelcomeHero(): ReactElement {
  const frontWidth = Math.min(MAX_FRONT_WIDTH, useWindowDimensions().height * 0.16);
  const sideWidth = frontWidth * SIDE_SCALE;

  return (
    <View aria-hidden style={styles.hero}>
      <View style={[styles.side, getSideTransform(frontWidth, -1)]}>
        <DisplayIllustration content="free" width={sideWidth} />
      </View>
      <View style={[styles.side, getSideTransform(frontWidth, 1)]}>
        <DisplayIllustration content="clock" width={sideWidth} />
      </View>
      <DisplayIllustration content="busy" width={frontWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 40,
    paddingBottom: 16,
  },
  side: { position: 'absolute' },
});
