import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SquareActivity from 'lucide-react-native/icons/square-activity';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBox } from '../../components/IconBox';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';

const ICON_BOX_SIZE = 48;

const NODES = [
  { id: 'phone', icon: Smartphone, tone: 'blue' },
  { id: 'desktop', icon: Monitor, tone: 'purple' },
  { id: 'display', icon: SquareActivity, tone: 'green' },
] as const;

export function ConnectionDiagram(): ReactElement {
  const { t } = useTranslation('help');
  const styles = useStyles();
  return (
    <Card>
      <View aria-hidden style={styles.nodes}>
        {NODES.map(({ id, icon, tone }, index) => (
          <Fragment key={id}>
            {index > 0 && <View style={styles.edge} />}
            <View style={styles.node}>
              <IconBox icon={icon} tone={tone} size={ICON_BOX_SIZE} />
              <AppText variant="smallStrong" align="center" maxFontSizeMultiplier={1.3}>
                {t(`chain.${id}`)}
              </AppText>
            </View>
          </Fragment>
        ))}
      </View>
      <AppText variant="caption" tone="secondary" align="center">
        {t('introduction')}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  nodes: { flexDirection: 'row' },
  node: { width: 76, alignItems: 'center', gap: spacing.sm },
  edge: {
    flex: 1,
    height: 2,
    marginTop: ICON_BOX_SIZE / 2,
    marginHorizontal: -spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBorder,
  },
}));
