import { useLayoutEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { DesignElement } from '../../../domain/designs/design';
import type { ElementBox } from '../../../domain/editor/elementBox';
import { getCoveredLength } from '../../../domain/editor/placement';
import type { TextRasterState } from '../../../stores/editor/textRasters';

/** The UI thread's copy of the document. A gesture changes it first and the store at its end. */
export interface CanvasValues {
  boxes: SharedValue<ElementBox[]>;
  selectedElementId: SharedValue<string | null>;
}

type Rasters = TextRasterState['rasters'];

function createBox(element: DesignElement, rasters: Rasters): ElementBox {
  const { id, x, y, scale, rotation } = element;
  const size = element.kind === 'text' ? rasters[id] : element;
  const { width, height } = size ?? { width: 0, height: 0 };
  return { id, x, y, scale, rotation, width, height, coveredLength: getCoveredLength(element) };
}

export function useCanvasValues(
  elements: DesignElement[],
  rasters: Rasters,
  selectedId: string | null,
): CanvasValues {
  const boxes = useSharedValue<ElementBox[]>([]);
  const selectedElementId = useSharedValue(selectedId);

  useLayoutEffect(() => {
    boxes.set(elements.map(element => createBox(element, rasters)));
  }, [boxes, elements, rasters]);
  useLayoutEffect(() => selectedElementId.set(selectedId), [selectedElementId, selectedId]);

  return { boxes, selectedElementId };
}
