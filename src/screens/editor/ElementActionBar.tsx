import BringToFront from 'lucide-react-native/icons/bring-to-front';
import Copy from 'lucide-react-native/icons/copy';
import Move from 'lucide-react-native/icons/move';
import SendToBack from 'lucide-react-native/icons/send-to-back';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import type { EditorSession } from '../../stores/editor/editorSession';
import { selectSelectedElement } from '../../stores/editor/editorState';
import { radius, sizes } from '../../theme/metrics';
import { useElementLimit } from './hooks/useElementLimit';

interface ElementActionBarProps {
  session: EditorSession;
  isVertical: boolean;
}

/** A button and the card's border. */
export const ACTION_BAR_THICKNESS = sizes.touchTarget + 2;

/** The actions that every element has. Its space stays reserved while nothing is selected. */
export function ElementActionBar({ session, isVertical }: ElementActionBarProps): ReactElement {
  const { t } = useTranslation('editor');
  const elementId = useStore(session.store, state => state.history.selectedElementId);
  const z = useStore(session.store, state => selectSelectedElement(state)?.z);
  const topZ = useStore(session.store, state => state.history.document.elements.length - 1);
  const isPlacementOpen = useStore(session.store, state => state.panel === 'placement');
  const addWithinLimit = useElementLimit(session);

  return (
    <View style={[styles.slot, isVertical ? styles.verticalSlot : styles.horizontalSlot]}>
      {elementId !== null && (
        <Card isPadded={false} role="toolbar" style={styles.bar}>
          <ScrollView
            horizontal={!isVertical}
            bounces={false}
            style={styles.buttons}
            contentContainerStyle={isVertical && styles.column}
          >
            <IconButton
              variant="plain"
              icon={SendToBack}
              label={t('actions.sendBackward')}
              isDisabled={z === 0}
              onPress={() => session.dispatch({ type: 'reorder', elementId, offset: -1 })}
            />
            <IconButton
              variant="plain"
              icon={BringToFront}
              label={t('actions.bringForward')}
              isDisabled={z === topZ}
              onPress={() => session.dispatch({ type: 'reorder', elementId, offset: 1 })}
            />
            <IconButton
              variant={isPlacementOpen ? 'tinted' : 'plain'}
              icon={Move}
              label={t('actions.placement')}
              aria-expanded={isPlacementOpen}
              onPress={() => session.showPanel(isPlacementOpen ? 'default' : 'placement')}
            />
            <IconButton
              variant="plain"
              icon={Copy}
              label={t('actions.duplicate')}
              onPress={() => addWithinLimit(() => session.duplicateElement(elementId))}
            />
            <IconButton
              variant="destructive"
              icon={Trash2}
              label={t('actions.delete')}
              onPress={() => session.dispatch({ type: 'delete', elementId })}
            />
          </ScrollView>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { alignItems: 'center', justifyContent: 'center' },
  horizontalSlot: { height: ACTION_BAR_THICKNESS },
  verticalSlot: { width: ACTION_BAR_THICKNESS },
  bar: { maxHeight: '100%', borderRadius: radius.control + 1 },
  buttons: { flexGrow: 0 },
  // A column that must scroll then cuts the order buttons, which the layers sheet also has.
  column: { flexDirection: 'column-reverse' },
});
