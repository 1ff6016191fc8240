import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { getFrameSize, getHandlePoint } from '../../../domain/editor/elementBox';
import { canvasOverlayColors } from '../../../theme/editorColors';
import { radius, sizes } from '../../../theme/metrics';
import type { CanvasLayout } from './canvasLayout';
import type { CanvasValues } from './useCanvasValues';

interface SelectionFrameProps {
  values: CanvasValues;
  layout: CanvasLayout;
}

const HANDLE_SIZE = 28;
const DOT_SIZE = 13;
const BORDER_WIDTH = 1.5;
const DOT_OFFSET = -(DOT_SIZE + BORDER_WIDTH) / 2;

/** Drawn in points, outside the scaled canvas, so that its lines keep their width. */
export function SelectionFrame({ values, layout }: SelectionFrameProps): ReactElement {
  const { boxes, selectedElementId } = values;
  const { zoom, origin } = layout;
  const touchSize = sizes.touchTarget / zoom;
  const selectedBox = useDerivedValue(() =>
    boxes.get().find(box => box.id === selectedElementId.get()),
  );

  const frameStyle = useAnimatedStyle(() => {
    const box = selectedBox.get();
    if (!box) {
      return { opacity: 0 };
    }
    const { width, height } = getFrameSize(box, touchSize);
    return {
      opacity: 1,
      width: width * zoom,
      height: height * zoom,
      transform: [
        { translateX: (box.x - width / 2) * zoom },
        { translateY: (box.y - height / 2) * zoom },
        { rotate: `${box.rotation}deg` },
      ],
    };
  });
  const handleStyle = useAnimatedStyle(() => {
    const box = selectedBox.get();
    if (!box) {
      return { opacity: 0 };
    }
    const { x, y } = getHandlePoint(box, touchSize);
    return { opacity: 1, transform: [{ translateX: x * zoom }, { translateY: y * zoom }] };
  });

  return (
    <View aria-hidden style={[styles.overlay, { left: origin.x, top: origin.y }]}>
      <Animated.View style={[styles.frame, frameStyle]}>
        <View style={[styles.dot, styles.topLeft]} />
        <View style={[styles.dot, styles.topRight]} />
        <View style={[styles.dot, styles.bottomLeft]} />
      </Animated.View>
      <Animated.View testID="editor-handle" style={[styles.handle, handleStyle]}>
        <RotateCw size={16} strokeWidth={2.4} color={canvasOverlayColors.accent} />
      </Animated.View>
    </View>
  );
}

const OUTLINE_SHADOW = `0 0 0 1px ${canvasOverlayColors.frameOutline}`;

const styles = StyleSheet.create({
  overlay: { position: 'absolute', right: 0, bottom: 0, pointerEvents: 'none' },
  frame: {
    position: 'absolute',
    borderWidth: BORDER_WIDTH,
    borderColor: canvasOverlayColors.frame,
    boxShadow: OUTLINE_SHADOW,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: BORDER_WIDTH,
    borderColor: canvasOverlayColors.accent,
    borderRadius: radius.pill,
    backgroundColor: canvasOverlayColors.frame,
  },
  topLeft: { top: DOT_OFFSET, left: DOT_OFFSET },
  topRight: { top: DOT_OFFSET, right: DOT_OFFSET },
  bottomLeft: { bottom: DOT_OFFSET, left: DOT_OFFSET },
  handle: {
    position: 'absolute',
    left: -HANDLE_SIZE / 2,
    top: -HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: canvasOverlayColors.frame,
    boxShadow: OUTLINE_SHADOW,
  },
});
