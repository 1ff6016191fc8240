import { throttle } from 'es-toolkit/function';
import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Gesture, type GestureType } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Hsv } from '../../contracts/deviceState';
import { findRegion, pickColor, type WheelGeometry, type WheelRegion } from './wheelGeometry';

export interface WheelProps {
  value: Hsv;
  onChange: (value: Hsv) => void;
  onDragStart?: () => void;
  onDragEnd?: () => void;
  isDisabled?: boolean;
}

/** The thumbs move on every frame; `onChange` is called at most this often during a drag. */
const REPORT_INTERVAL_MS = 100;

/** Returns the wheel's gesture and the colour to draw, which follows `value` between drags. */
export function useWheelGesture(
  geometry: WheelGeometry,
  props: WheelProps,
): { gesture: GestureType; color: SharedValue<Hsv> } {
  const {
    value: { h, s, v },
    isDisabled = false,
  } = props;
  const color = useSharedValue<Hsv>({ h, s, v });
  const region = useSharedValue<WheelRegion | null>(null);
  const [isDragging, setIsDragging] = useState(false);

  const latestProps = useRef(props);
  useLayoutEffect(() => {
    latestProps.current = props;
  });

  useEffect(() => {
    if (!isDragging) {
      color.set({ h, s, v });
    }
  }, [color, h, s, v, isDragging]);

  // A gesture that is unmounted during a drag reports no end of that drag.
  const cancelDrag = useEffectEvent(() => {
    if (isDragging) {
      props.onDragEnd?.();
    }
  });
  useEffect(() => () => cancelDrag(), []);

  const gesture = useMemo(() => {
    const throttledChange = throttle(
      (hsv: Hsv) => latestProps.current.onChange(hsv),
      REPORT_INTERVAL_MS,
    );
    const reportChange = (hsv: Hsv): void => throttledChange(hsv);
    const reportStart = (): void => {
      setIsDragging(true);
      latestProps.current.onDragStart?.();
    };
    const reportEnd = (): void => {
      throttledChange.flush();
      latestProps.current.onDragEnd?.();
      setIsDragging(false);
    };

    // Activating on touch down keeps an enclosing scroll view from taking the drag.
    return Gesture.Manual()
      .withTestId('color-wheel')
      .enabled(!isDisabled)
      .onTouchesDown(({ changedTouches: [touch] }, manager) => {
        if (touch === undefined || region.get() !== null) {
          return;
        }
        const touchedRegion = findRegion(geometry, touch);
        if (touchedRegion === null) {
          manager.fail();
          return;
        }
        manager.begin();
        manager.activate();
        region.set(touchedRegion);
        const picked = pickColor(geometry, touchedRegion, touch, color.get());
        color.set(picked);
        scheduleOnRN(reportStart);
        scheduleOnRN(reportChange, picked);
      })
      .onTouchesMove(({ allTouches: [touch] }) => {
        const draggedRegion = region.get();
        if (touch !== undefined && draggedRegion !== null) {
          const picked = pickColor(geometry, draggedRegion, touch, color.get());
          color.set(picked);
          scheduleOnRN(reportChange, picked);
        }
      })
      .onTouchesUp((_event, manager) => manager.end())
      .onTouchesCancelled((_event, manager) => manager.fail())
      .onFinalize(() => {
        if (region.get() !== null) {
          region.set(null);
          scheduleOnRN(reportEnd);
        }
      });
  }, [color, geometry, isDisabled, region]);

  return { gesture, color };
}
