import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { DesignThumbnail } from '../../../components/designs/DesignThumbnail';
import type { Design } from '../../../domain/designs/design';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { radius } from '../../../theme/metrics';

export function DesignSummary({ design }: { design: Design }): ReactElement {
  const { t } = useTranslation('designs');
  const currentTime = useCurrentTime(null);
  // It stands in for the sheet's title, which Sheet would announce.
  useAnnouncement(design.name);
  // `updatedAt` is in the future after the phone's clock has been set back.
  const editTime = Math.min(Date.parse(design.updatedAt), currentTime);

  return (
    <View style={styles.summary}>
      <DesignThumbnail design={design} style={styles.thumbnail} />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading">
          {design.name}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {t('actions.edited', { time: moment(editTime).from(currentTime) })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  thumbnail: { width: 48, borderRadius: radius.iconBox },
  texts: { flex: 1, gap: 2 },
});
