import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../../contracts/deviceState';
import type { DesignElement } from '../../../domain/designs/design';
import type { ElementBox } from '../../../domain/editor/elementBox';
import { CANVAS_CENTER } from '../../../domain/editor/placement';
import type { EditorSession } from '../../../stores/editor/editorSession';
import type { ElementRaster } from '../../../stores/editor/textRasters';
import { SourceImage } from './SourceImage';
import { TextImage } from './TextImage';
import { useElementAccessibility } from './useElementAccessibility';

interface CanvasElementProps {
  session: EditorSession;
  element: DesignElement;
  raster: ElementRaster | undefined;
  layerCount: number;
  isSelected: boolean;
  boxes: SharedValue<ElementBox[]>;
}

/** Laid out at the centre of the canvas, then moved by a transform, which needs no layout pass. */
function CanvasElementView({
  session,
  element,
  raster,
  layerCount,
  isSelected,
  boxes,
}: CanvasElementProps): ReactElement {
  const accessibilityProps = useElementAccessibility(session, element, layerCount);
  const { id, x, y, scale, rotation } = element;
  // Deriving the box keeps the other elements' styles from running while one is dragged.
  const liveBox = useDerivedValue(() => boxes.get().find(box => box.id === id));
  const placementStyle = useAnimatedStyle(() => {
    const placement = liveBox.get() ?? { x, y, scale, rotation };
    return {
      transform: [
        { translateX: placement.x - CANVAS_CENTER.x },
        { translateY: placement.y - CANVAS_CENTER.y },
        { rotate: `${placement.rotation}deg` },
        { scale: placement.scale },
      ],
    };
  });
  const { width = 0, height = 0 } = (element.kind === 'text' ? raster : element) ?? {};
  const frame = {
    left: (SCREEN_WIDTH - width) / 2,
    top: (SCREEN_HEIGHT - height) / 2,
    width,
    height,
  };

  return (
    <Animated.View
      {...accessibilityProps}
      aria-selected={isSelected}
      style={[styles.element, frame, placementStyle]}
    >
      {element.kind === 'text' ? (
        raster && <TextImage raster={raster} />
      ) : (
        <SourceImage file={element} resizeMode="stretch" />
      )}
    </Animated.View>
  );
}

export const CanvasElement = memo(CanvasElementView);

const styles = StyleSheet.create({
  element: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
