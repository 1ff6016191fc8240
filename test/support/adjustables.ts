import { act, fireEvent, screen } from '@testing-library/react-native';
import type { GestureTouchEvent } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { ReactTestInstance } from 'react-test-renderer';

import type { Point } from '../../src/components/color/wheelGeometry';

export function getAdjustable(name: string): ReactTestInstance {
  return screen.getByRole('adjustable', { name });
}

/** Swipes up (positive `stepCount`) or down on an adjustable, as a screen reader user does. */
export function adjustValue(name: string, stepCount: number): void {
  const actionName = stepCount > 0 ? 'increment' : 'decrement';
  for (let step = 0; step < Math.abs(stepCount); step += 1) {
    fireEvent(getAdjustable(name), 'accessibilityAction', { nativeEvent: { actionName } });
  }
}

interface Drag<Position> {
  moveTo(position: Position): Promise<void>;
  release(): Promise<void>;
}

export function startSliderDrag(name: string): Drag<number> {
  const slider = getAdjustable(name).find(node => node.props.onSlidingStart !== undefined);
  act(() => slider.props.onSlidingStart());
  return {
    moveTo: value => act(async () => slider.props.onValueChange(value)),
    release: () => act(async () => slider.props.onSlidingComplete(slider.props.value)),
  };
}

/** Calls the wheel's touch callbacks directly, because `fireGestureHandler` has no touch events. */
export async function startWheelDrag(start: Point): Promise<Drag<Point>> {
  const gesture = getByGestureTestId('color-wheel');
  if (!('handlers' in gesture)) {
    throw new Error('The colour wheel has no gesture callbacks.');
  }
  const { onTouchesDown, onTouchesMove, onFinalize } = gesture.handlers;
  const manager = { handlerTag: 0, begin() {}, activate() {}, fail() {}, end() {} };
  const createEvent = (point: Point) =>
    ({ allTouches: [point], changedTouches: [point] } as GestureTouchEvent);

  await act(async () => onTouchesDown?.(createEvent(start), manager));
  return {
    moveTo: point => act(async () => onTouchesMove?.(createEvent(point), manager)),
    release: () => act(async () => onFinalize?.({} as never, true)),
  };
}
