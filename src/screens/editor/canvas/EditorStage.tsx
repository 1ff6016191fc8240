import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { ScaledScreen } from '../../../components/device/ScaledScreen';
import { SCREEN_WIDTH } from '../../../contracts/deviceState';
import type { Size } from '../../../domain/editor/geometry';
import type { EditorSession } from '../../../stores/editor/editorSession';
import { hardwareColors } from '../../../theme/colors';
import { CanvasBackground } from './CanvasBackground';
import { CanvasElement } from './CanvasElement';
import { BEZEL_WIDTH, getCanvasLayout, SCREEN_RADIUS } from './canvasLayout';
import { CenterGuides } from './CenterGuides';
import { SelectionFrame } from './SelectionFrame';
import { useCanvasGesture } from './useCanvasGesture';
import { useCanvasValues } from './useCanvasValues';

interface EditorStageProps {
  session: EditorSession;
  /** Above the keyboard the canvas is so small that the handles would hide the text. */
  hasSelectionFrame: boolean;
}

/** The display, and the space around it in which fingers may also land. */
export function EditorStage({ session, hasSelectionFrame }: EditorStageProps): ReactElement {
  const { background, elements } = useStore(session.store, state => state.history.document);
  const selectedId = useStore(session.store, state => state.history.selectedElementId);
  const rasters = useStore(session.rasterStore, state => state.rasters);
  const windowSize = useWindowDimensions();
  const [stageSize, setStageSize] = useState<Size | null>(null);

  const layout = getCanvasLayout(stageSize ?? windowSize);
  const { zoom, origin } = layout;
  const values = useCanvasValues(elements, rasters, selectedId);
  const gesture = useCanvasGesture(session, values, layout);
  const bezelWidth = Math.round(BEZEL_WIDTH * zoom);
  const bezelStyle = {
    left: origin.x - bezelWidth,
    top: origin.y - bezelWidth,
    padding: bezelWidth,
    borderRadius: SCREEN_RADIUS * zoom + bezelWidth,
  };

  return (
    <GestureDetector gesture={gesture.pan}>
      <View
        testID="editor-stage"
        collapsable={false}
        onLayout={event => setStageSize(event.nativeEvent.layout)}
        style={[styles.stage, stageSize === null && styles.unmeasured]}
      >
        <View style={[styles.bezel, bezelStyle]}>
          <View testID="editor-canvas">
            <ScaledScreen width={SCREEN_WIDTH * zoom} borderRadius={SCREEN_RADIUS * zoom}>
              <CanvasBackground background={background} />
              {elements.map(element => (
                <CanvasElement
                  key={element.id}
                  session={session}
                  element={element}
                  raster={rasters[element.id]}
                  layerCount={elements.length}
                  isSelected={element.id === selectedId}
                  boxes={values.boxes}
                />
              ))}
              <CenterGuides gesture={gesture.state} />
            </ScaledScreen>
          </View>
        </View>
        {hasSelectionFrame && <SelectionFrame values={values} layout={layout} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  unmeasured: { opacity: 0 },
  bezel: {
    position: 'absolute',
    backgroundColor: hardwareColors.bezel,
    boxShadow: `0 0 0 1px ${hardwareColors.bezelHighlight}`,
  },
});
