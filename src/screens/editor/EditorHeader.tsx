import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '../../components/IconButton';
import type { EditorSession } from '../../stores/editor/editorSession';
import { spacing } from '../../theme/metrics';
import { DesignTitle } from './DesignTitle';

export function EditorHeader({ session }: { session: EditorSession }): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation();
  const canUndo = useStore(session.store, state => state.history.undoStack.length > 0);
  const canRedo = useStore(session.store, state => state.history.redoStack.length > 0);

  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('common:back')} onPress={() => navigation.goBack()} />
      <DesignTitle session={session} />
      <IconButton
        icon={Undo2}
        label={t('undo')}
        isDisabled={!canUndo}
        onPress={() => session.dispatch({ type: 'undo' })}
      />
      <IconButton
        icon={Redo2}
        label={t('redo')}
        isDisabled={!canRedo}
        onPress={() => session.dispatch({ type: 'redo' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
