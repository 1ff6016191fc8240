import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getMovedBox, type CanvasGesture } from '../../../domain/editor/canvasGesture';
import { CANVAS_CENTER } from '../../../domain/editor/placement';
import { canvasOverlayColors } from '../../../theme/editorColors';

interface CenterGuidesProps {
  gesture: SharedValue<CanvasGesture>;
}

const LINE_WIDTH = 1;

function Guide({ gesture, axis }: CenterGuidesProps & { axis: 'x' | 'y' }): ReactElement {
  const visibility = useAnimatedStyle(() => {
    const box = getMovedBox(gesture.get());
    return { opacity: box && box[axis] === CANVAS_CENTER[axis] ? 1 : 0 };
  });
  return (
    <Animated.View
      testID={`editor-guide-${axis}`}
      style={[styles.guide, styles[axis], visibility]}
    />
  );
}

/** A line appears while the element that is being moved is centred on it. */
export function CenterGuides({ gesture }: CenterGuidesProps): ReactElement {
  return (
    <>
      <Guide gesture={gesture} axis="x" />
      <Guide gesture={gesture} axis="y" />
    </>
  );
}

const styles = StyleSheet.create({
  guide: {
    position: 'absolute',
    pointerEvents: 'none',
    backgroundColor: canvasOverlayColors.guide,
  },
  x: { top: 0, bottom: 0, left: CANVAS_CENTER.x - LINE_WIDTH / 2, width: LINE_WIDTH },
  y: { left: 0, right: 0, top: CANVAS_CENTER.y - LINE_WIDTH / 2, height: LINE_WIDTH },
});
