import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { MAX_ELEMENT_COUNT } from '../../../domain/designs/design';
import type { EditorSession } from '../../../stores/editor/editorSession';
import { LayerRow } from './LayerRow';

interface LayerListProps {
  session: EditorSession;
  onClose: () => void;
}

function LayerList({ session, onClose }: LayerListProps): ReactElement {
  const { t } = useTranslation('editor');
  const elements = useStore(session.store, state => state.history.document.elements);
  const selectedId = useStore(session.store, state => state.history.selectedElementId);

  if (elements.length === 0) {
    return (
      <EmptyState icon={Layers} title={t('layers.emptyTitle')} message={t('layers.emptyMessage')} />
    );
  }
  return (
    <>
      <AppText variant="caption" tone="secondary">
        {t('layers.count', { elementCount: elements.length, maxCount: MAX_ELEMENT_COUNT })}
      </AppText>
      <RowGroup variant="outlined">
        {[...elements].reverse().map(element => (
          <LayerRow
            key={element.id}
            element={element}
            isSelected={element.id === selectedId}
            isTopmost={element.z === elements.length - 1}
            onSelect={() => {
              session.dispatch({ type: 'select', elementId: element.id });
              onClose();
            }}
            onReorder={offset =>
              session.dispatch({ type: 'reorder', elementId: element.id, offset })
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

export function LayersSheet({
  isOpen,
  ...listProps
}: LayerListProps & { isOpen: boolean }): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  return (
    <Sheet isOpen={isOpen} title={t('layers.title')} onClose={listProps.onClose}>
      <LayerList {...listProps} />
      <Button variant="secondary" label={t('common:done')} onPress={listProps.onClose} />
    </Sheet>
  );
}
