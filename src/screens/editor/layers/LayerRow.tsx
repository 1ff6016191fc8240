import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import type { DesignElement } from '../../../domain/designs/design';
import { collapseWhitespace, ellipsizeText } from '../../../domain/text';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing } from '../../../theme/metrics';
import { useElementName } from '../hooks/useElementName';
import { ElementThumbnail } from './ElementThumbnail';

interface LayerRowProps {
  element: DesignElement;
  isSelected: boolean;
  isTopmost: boolean;
  onSelect: () => void;
  onReorder: (offset: 1 | -1) => void;
}

const MAX_TITLE_LENGTH = 24;

export function LayerRow({
  element,
  isSelected,
  isTopmost,
  onSelect,
  onReorder,
}: LayerRowProps): ReactElement {
  const { t } = useTranslation('editor');
  const isLargeText = useIsLargeText();
  const name = useElementName(element);
  const title = (element.kind === 'text' && collapseWhitespace(element.text)) || name;

  return (
    <Row
      title={ellipsizeText(title, MAX_TITLE_LENGTH)}
      titleTone={isSelected ? 'blue' : 'default'}
      subtitle={isSelected ? t('layers.selected') : undefined}
      label={t('layers.select', { name })}
      aria-selected={isSelected}
      leading={!isLargeText && <ElementThumbnail element={element} />}
      onPress={onSelect}
      action={
        <View style={styles.buttons}>
          <IconButton
            variant="secondary"
            icon={ChevronUp}
            label={t('layers.bringForward', { name })}
            isDisabled={isTopmost}
            onPress={() => onReorder(1)}
          />
          <IconButton
            variant="secondary"
            icon={ChevronDown}
            label={t('layers.sendBackward', { name })}
            isDisabled={element.z === 0}
            onPress={() => onReorder(-1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.xs },
});
