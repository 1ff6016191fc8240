import { memo, type ReactElement, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../../contracts/deviceState';
import { type FaceBackground, faceBackgrounds } from '../../../theme/faceColors';

interface FaceFrameProps {
  background: FaceBackground;
  children: ReactNode;
}

const FACE_PADDING = 14;
export const FACE_CONTENT_WIDTH = SCREEN_WIDTH - 2 * FACE_PADDING;

/** Memoised, so that a ticking face does not redraw it. */
const Gradient = memo(function GradientView({
  background,
}: Pick<FaceFrameProps, 'background'>): ReactElement {
  const gradientId = useId();
  const [topColor, bottomColor] = faceBackgrounds[background];
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={SCREEN_WIDTH} height={SCREEN_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={topColor} />
            <Stop offset={1} stopColor={bottomColor} />
          </LinearGradient>
        </Defs>
        <Rect width={SCREEN_WIDTH} height={SCREEN_HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

/** Fills the screen and centres its children in a column. */
export function FaceFrame({ background, children }: FaceFrameProps): ReactElement {
  return (
    <View style={styles.frame}>
      <Gradient background={background} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SCREEN_WIDTH, height: SCREEN_HEIGHT, overflow: 'hidden' },
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: FACE_PADDING,
  },
});
