import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { TemplateThumbnail } from '../../../components/designs/TemplateThumbnail';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../../contracts/deviceState';
import { TEMPLATE_IDS, type TemplateId } from '../../../domain/designs/templates';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius } from '../../../theme/metrics';
import { GRID_GAP, useGridItemWidth } from '../useGridItemWidth';

interface TemplateGridProps {
  /** Without `templateId`, the user chose a blank design. */
  onSelect: (templateId?: TemplateId) => void;
}

const COLUMN_COUNT = 3;

export function TemplateGrid({ onSelect }: TemplateGridProps): ReactElement {
  const { t } = useTranslation(['designs', 'apply']);
  const styles = useStyles();
  const width = useGridItemWidth(COLUMN_COUNT);

  return (
    <View style={styles.grid}>
      {TEMPLATE_IDS.map(templateId => {
        const name = t(`apply:templates.${templateId}.label`);
        return (
          <Touchable
            key={templateId}
            label={t('templates.label', { name })}
            onPress={() => onSelect(templateId)}
            style={[styles.item, { width }]}
          >
            <TemplateThumbnail templateId={templateId} width={width} style={styles.thumbnail} />
            <AppText variant="captionStrong" align="center">
              {name}
            </AppText>
          </Touchable>
        );
      })}
      <Touchable
        label={t('templates.blankLabel')}
        onPress={() => onSelect()}
        style={[styles.item, { width }]}
      >
        <View style={[styles.thumbnail, styles.blank]}>
          <Icon icon={Plus} size={28} tone="blue" />
        </View>
        <AppText variant="captionStrong" align="center">
          {t('templates.blank')}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
  item: { gap: 6 },
  thumbnail: { borderRadius: radius.control },
  blank: {
    aspectRatio: SCREEN_WIDTH / SCREEN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: tones.blue.foreground,
    backgroundColor: tones.blue.background,
  },
}));
