import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../contracts/deviceState';
import { hardwareColors } from '../../theme/colors';

interface ScaledScreenProps {
  width: number;
  borderRadius?: number;
  /** Laid out in the display's 240×280 units. */
  children?: ReactNode;
}

export function ScaledScreen({
  width,
  borderRadius = width * 0.09,
  children,
}: ScaledScreenProps): ReactElement {
  const scale = width / SCREEN_WIDTH;
  return (
    <View style={[styles.frame, { width, height: SCREEN_HEIGHT * scale, borderRadius }]}>
      <View style={[styles.content, { transform: [{ scale }] }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: hardwareColors.screen,
  },
  content: { width: SCREEN_WIDTH, height: SCREEN_HEIGHT },
});
