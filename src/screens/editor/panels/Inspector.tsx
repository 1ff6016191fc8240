import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../../../components/Card';
import { SendProgressCard } from '../../../components/designs/SendProgressCard';
import { useAppRuntime } from '../../../hooks/useAppRuntime';
import type { EditorSession } from '../../../stores/editor/editorSession';
import { selectSelectedElement } from '../../../stores/editor/editorState';
import { sizes, spacing } from '../../../theme/metrics';
import { BackgroundPanel } from './BackgroundPanel';
import { HintPanel } from './HintPanel';
import { ImagePanel } from './ImagePanel';
import { PlacementPanel } from './PlacementPanel';
import { TextPanel } from './TextPanel';

interface InspectorProps {
  session: EditorSession;
  isKeyboardVisible: boolean;
}

/** Two rows of controls with their gap, padding and border. Every panel is laid out in this. */
const PANEL_HEIGHT = sizes.input + sizes.touchTarget + spacing.xs + 2 * spacing.sm + 2;

/** Shows the controls for the selection. The progress of Apply replaces the idle hint. */
export function Inspector({ session, isKeyboardVisible }: InspectorProps): ReactElement {
  const element = useStore(session.store, selectSelectedElement);
  const panel = useStore(session.store, state => state.panel);
  const designId = useStore(session.store, state => state.designId);
  const hasSendState = useStore(
    useAppRuntime().designs.sender.store,
    ({ sends }) => sends[session.deviceId]?.contentId === designId,
  );

  function renderPanel(): ReactElement | null {
    if (isKeyboardVisible && element?.kind !== 'text') {
      return null;
    }
    if (panel === 'background') {
      return <BackgroundPanel session={session} />;
    }
    if (!element) {
      return hasSendState ? null : <HintPanel session={session} />;
    }
    if (panel === 'placement') {
      return <PlacementPanel session={session} elementId={element.id} />;
    }
    return element.kind === 'text' ? (
      <TextPanel
        key={element.id}
        session={session}
        element={element}
        isKeyboardVisible={isKeyboardVisible}
      />
    ) : (
      <ImagePanel session={session} element={element} />
    );
  }

  const content = renderPanel();
  return (
    <View style={[styles.inspector, !isKeyboardVisible && styles.reserved]}>
      {hasSendState && !isKeyboardVisible && <SendProgressCard deviceId={session.deviceId} />}
      {content && (
        <Card isPadded={false} style={[styles.panel, !isKeyboardVisible && styles.fixedPanel]}>
          {content}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inspector: { justifyContent: 'flex-end', gap: spacing.sm },
  reserved: { minHeight: PANEL_HEIGHT },
  panel: { justifyContent: 'space-between', padding: spacing.sm },
  fixedPanel: { height: PANEL_HEIGHT },
});
