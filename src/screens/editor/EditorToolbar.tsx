import ImagePlus from 'lucide-react-native/icons/image-plus';
import Layers from 'lucide-react-native/icons/layers';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Type from 'lucide-react-native/icons/type';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../../components/Card';
import type { EditorSession } from '../../stores/editor/editorSession';
import { spacing } from '../../theme/metrics';
import { useElementLimit } from './hooks/useElementLimit';
import { useImagePick } from './hooks/useImagePick';
import { LayersSheet } from './layers/LayersSheet';
import { ToolButton } from './ToolButton';

export function EditorToolbar({ session }: { session: EditorSession }): ReactElement {
  const { t } = useTranslation('editor');
  const isImporting = useStore(session.store, state => state.importUsage === 'element');
  const isBackgroundOpen = useStore(session.store, state => state.panel === 'background');
  const [isLayersOpen, setIsLayersOpen] = useState(false);
  const addWithinLimit = useElementLimit(session);
  const pickImage = useImagePick(session, 'element');

  return (
    <Card isPadded={false} role="toolbar" style={styles.toolbar}>
      <ToolButton
        icon={Type}
        title={t('tools.text')}
        label={t('tools.addText')}
        onPress={() => addWithinLimit(() => session.addText(t('text.initial')))}
      />
      <ToolButton
        icon={ImagePlus}
        title={t('tools.image')}
        label={t('tools.addImage')}
        isBusy={isImporting}
        onPress={() => addWithinLimit(pickImage)}
      />
      <ToolButton
        icon={PaintBucket}
        title={t('tools.background')}
        isExpanded={isBackgroundOpen}
        onPress={() => session.showPanel(isBackgroundOpen ? 'default' : 'background')}
      />
      <ToolButton icon={Layers} title={t('tools.layers')} onPress={() => setIsLayersOpen(true)} />
      <LayersSheet session={session} isOpen={isLayersOpen} onClose={() => setIsLayersOpen(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', padding: spacing.xs },
});
