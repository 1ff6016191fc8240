import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../../../components/Card';
import { SendProgressCard } from '../../../components/designs/SendProgressCard';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { EditorSession } from '../../../stores/editor/editorSession';
import { selectSelectedElement } from '../../../stores/editor/editorState';
import { sizes, spacing } from '../../../theme/metrics';
import { useIsSendCardVisible } from '../hooks/useIsSendCardVisible';
import { BackgroundPanel } from './BackgroundPanel';
import { HintPanel } from './HintPanel';
import { ImagePanel } from './ImagePanel';
import { PlacementPanel } from './PlacementPanel';
import { TextPanel } from './TextPanel';

interface InspectorProps {
  session: EditorSession;
  isKeyboardVisible: boolean;
}

/** Two rows of controls with their gap, padding and border. */
const PANEL_HEIGHT = sizes.input + sizes.touchTarget + 3 * spacing.sm + 2;

function Panel({ session, isKeyboardVisible }: InspectorProps): ReactElement {
  const element = useStore(session.store, selectSelectedElement);
  const panel = useStore(session.store, state => state.panel);

  if (!element) {
    return panel === 'background' ? (
      <BackgroundPanel session={session} />
    ) : (
      <HintPanel session={session} />
    );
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

/** Shows the controls for the selection, or the progress of Apply. */
export function Inspector({ session, isKeyboardVisible }: InspectorProps): ReactElement {
  const isSendCardVisible = useIsSendCardVisible(session);
  const isLargeText = useIsLargeText();

  if (isSendCardVisible) {
    const card = <SendProgressCard deviceId={session.deviceId} />;
    return isLargeText ? (
      <ScrollView style={styles.scrollingSendCard}>{card}</ScrollView>
    ) : (
      <View style={styles.sendCard}>{card}</View>
    );
  }
  return (
    <Card isPadded={false} style={[styles.panel, !isKeyboardVisible && styles.fixedHeight]}>
      <Panel session={session} isKeyboardVisible={isKeyboardVisible} />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { justifyContent: 'space-between', gap: spacing.sm, padding: spacing.sm },
  fixedHeight: { height: PANEL_HEIGHT },
  sendCard: { minHeight: PANEL_HEIGHT, justifyContent: 'flex-end' },
  scrollingSendCard: { flexGrow: 0 },
});
