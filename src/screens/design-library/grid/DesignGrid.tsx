import { memo, useCallback, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Design } from '../../../domain/designs/design';
import { useDisplayedContent } from '../../../hooks/designs/useDisplayedContent';
import { useSendDesign } from '../../../hooks/designs/useSendDesign';
import { useSendingContentId } from '../../../hooks/designs/useSendingContentId';
import { useCanSend } from '../../../hooks/useAvailability';
import { DesignActionsSheet } from '../actions/DesignActionsSheet';
import { GRID_GAP, useGridItemWidth } from '../useGridItemWidth';
import { DesignCard } from './DesignCard';

interface DesignGridProps {
  deviceId: string;
  /** One page. */
  designs: readonly Design[];
}

const COLUMN_COUNT = 2;

export const DesignGrid = memo(function DesignGridView({
  deviceId,
  designs,
}: DesignGridProps): ReactElement {
  const cardWidth = useGridItemWidth(COLUMN_COUNT);
  const canSend = useCanSend(deviceId);
  const sendingId = useSendingContentId(deviceId);
  const { sendDesign } = useSendDesign(deviceId);
  const displayed = useDisplayedContent(deviceId);
  const displayStatus = displayed?.isOutdated ? 'outdated' : 'current';
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedDesign = designs.find(({ id }) => id === selectedId);

  const openActions = useCallback((designId: string) => {
    Keyboard.dismiss();
    setSelectedId(designId);
  }, []);

  return (
    <View style={styles.grid}>
      {designs.map(design => (
        <DesignCard
          key={design.id}
          design={design}
          width={cardWidth}
          displayStatus={design.id === displayed?.contentId ? displayStatus : null}
          canSend={canSend}
          isSending={design.id === sendingId}
          onSend={sendDesign}
          onOpenActions={openActions}
        />
      ))}
      {selectedDesign && (
        <DesignActionsSheet design={selectedDesign} onClose={() => setSelectedId(null)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
});
