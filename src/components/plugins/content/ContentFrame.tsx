import { memo, type ReactElement, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../../contracts/deviceState';
import { type PluginBackground, pluginBackgrounds } from '../../../theme/pluginColors';

interface ContentFrameProps {
  background: PluginBackground;
  children: ReactNode;
}

const CONTENT_PADDING = 14;
export const CONTENT_WIDTH = SCREEN_WIDTH - 2 * CONTENT_PADDING;

/** Memoised, so that ticking content does not redraw it. */
const Gradient = memo(function GradientView({
  background,
}: Pick<ContentFrameProps, 'background'>): ReactElement {
  const gradientId = useId();
  const [topColor, bottomColor] = pluginBackgrounds[background];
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
export function ContentFrame({ background, children }: ContentFrameProps): ReactElement {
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
    padding: CONTENT_PADDING,
  },
});
