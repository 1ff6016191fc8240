import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { Gesture, type GestureTouchEvent, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  addPointers,
  getMovedBox,
  IDLE_GESTURE,
  movePointers,
  removePointers,
  type CanvasGesture,
  type Pointer,
} from '../../../domain/editor/canvasGesture';
import { findTopmostBox, type ElementBox } from '../../../domain/editor/elementBox';
import { hasReachedSnapTarget } from '../../../domain/editor/placement';
import { useDependencies } from '../../../hooks/useDependencies';
import type { EditorSession } from '../../../stores/editor/editorSession';
import { sizes } from '../../../theme/metrics';
import type { CanvasLayout } from './canvasLayout';
import type { CanvasValues } from './useCanvasValues';

export const CANVAS_GESTURE_TEST_ID = 'editor-canvas-gesture';

interface CanvasGestureBinding {
  pan: PanGesture;
  state: SharedValue<CanvasGesture>;
}

/**
 * One recogniser covers the whole stage, so a second finger counts wherever it lands. It reads the
 * fingers itself: separate pinch and rotation recognisers do not restart when a finger returns.
 * Frames are handled on the UI thread; only the start and the end reach React.
 */
export function useCanvasGesture(
  session: EditorSession,
  { boxes, selectedElementId }: CanvasValues,
  { zoom, origin: { x: originX, y: originY } }: CanvasLayout,
): CanvasGestureBinding {
  const { haptics } = useDependencies();
  const state = useSharedValue(IDLE_GESTURE);

  const pan = useMemo(() => {
    const touchSize = sizes.touchTarget / zoom;

    const triggerHaptic = (): void => haptics.triggerSelection();
    const selectElement = (elementId: string): void =>
      session.dispatch({ type: 'select', elementId });
    const placeElement = (box: ElementBox): void =>
      session.dispatch({ type: 'place', elementId: box.id, placement: box });

    function handleTap(elementId: string | null): void {
      if (elementId !== null && elementId === session.store.getState().history.selectedElementId) {
        session.focusText();
      } else {
        Keyboard.dismiss();
        session.dispatch({ type: 'select', elementId });
      }
    }

    function getPointers({ changedTouches }: GestureTouchEvent): Pointer[] {
      'worklet';
      return changedTouches.map(({ id, x, y }) => ({
        id,
        x: (x - originX) / zoom,
        y: (y - originY) / zoom,
      }));
    }

    return Gesture.Pan()
      .withTestId(CANVAS_GESTURE_TEST_ID)
      .minDistance(0)
      .onTouchesDown(event => {
        const content = {
          boxes: boxes.get(),
          selectedElementId: selectedElementId.get(),
          touchSize,
        };
        state.set(addPointers(state.get(), getPointers(event), content));
      })
      .onTouchesMove(event => {
        const previousBox = getMovedBox(state.get());
        const gesture = movePointers(state.get(), getPointers(event), touchSize);
        const movedBox = getMovedBox(gesture);
        state.set(gesture);
        if (!movedBox) {
          return;
        }
        boxes.set(boxes.get().map(box => (box.id === movedBox.id ? movedBox : box)));
        if (!previousBox) {
          scheduleOnRN(selectElement, movedBox.id);
        } else if (hasReachedSnapTarget(previousBox, movedBox)) {
          scheduleOnRN(triggerHaptic);
        }
      })
      .onTouchesUp(event => state.set(removePointers(state.get(), getPointers(event))))
      .onFinalize(() => {
        const gesture = state.get();
        const movedBox = getMovedBox(gesture);
        state.set(IDLE_GESTURE);
        if (movedBox) {
          scheduleOnRN(placeElement, movedBox);
        } else if (gesture.tapPoint) {
          const tappedBox = findTopmostBox(boxes.get(), gesture.tapPoint, touchSize);
          scheduleOnRN(handleTap, tappedBox ? tappedBox.id : null);
        }
      });
  }, [session, haptics, boxes, selectedElementId, state, zoom, originX, originY]);

  return { pan, state };
}
