import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { useDialogs } from '../../components/dialogs/useDialogs';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { MAX_DESIGN_NAME_LENGTH } from '../../domain/designs/design';
import { useDeviceIds, useNickname } from '../../hooks/useDevices';
import type { EditorSession } from '../../stores/editor/editorSession';
import { selectHasUnsavedChanges, type EditorState } from '../../stores/editor/editorState';
import { sizes } from '../../theme/metrics';
import { BAR_TEXT_PROPS } from './barText';

function selectSaveStatus(state: EditorState): 'unsaved' | 'saved' | 'new' {
  if (selectHasUnsavedChanges(state)) {
    return 'unsaved';
  }
  return state.designId === null ? 'new' : 'saved';
}

/** The design's name and save status. Pressing it renames the design. */
export function DesignTitle({ session }: { session: EditorSession }): ReactElement {
  const { t } = useTranslation('editor');
  const { promptText } = useDialogs();
  const name = useStore(session.store, state => state.history.document.name);
  const status = t(`status.${useStore(session.store, selectSaveStatus)}`);
  const nickname = useNickname(session.deviceId);
  const subtitle =
    useDeviceIds().length > 1 ? t('status.withDevice', { nickname, status }) : status;

  async function renameDesign(): Promise<void> {
    const newName = await promptText({
      title: t('rename.action'),
      icon: Pencil,
      label: t('rename.label'),
      initialValue: name,
      maxLength: MAX_DESIGN_NAME_LENGTH,
      validate: text => (text === '' ? t('rename.empty') : null),
    });
    if (newName !== null) {
      session.dispatch({ type: 'rename', name: newName });
    }
  }

  return (
    <Touchable
      label={t('rename.action')}
      aria-valuetext={`${name}, ${subtitle}`}
      feedback="fade"
      onPress={renameDesign}
      style={styles.title}
    >
      <View style={styles.nameRow}>
        <AppText variant="heading" {...BAR_TEXT_PROPS} style={styles.name}>
          {name}
        </AppText>
        <Icon icon={Pencil} size={14} tone="secondary" />
      </View>
      <AppText variant="caption" tone="secondary" {...BAR_TEXT_PROPS}>
        {subtitle}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
