import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { isOffline, type Availability } from '../../domain/availability';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { BAR_TEXT_PROPS } from './barText';

interface ApplyUnavailableNoteProps {
  availability: Exclude<Availability, 'online'>;
}

const TITLE_KEYS = {
  connecting: 'editor:applyUnavailable.connecting',
  reconnecting: 'commands:reconnecting.title',
  updating: 'commands:updating.title',
  offline: 'commands:offline.title',
} as const;

/** Says why Apply is disabled. The full banner of the other screens is too tall beside the canvas. */
export function ApplyUnavailableNote({ availability }: ApplyUnavailableNoteProps): ReactElement {
  const { t } = useTranslation(['editor', 'commands']);
  const tone = isOffline(availability) ? 'amber' : 'blue';
  const backgroundColor = useTheme().tones[tone].background;
  const isLargeText = useIsLargeText();
  const title = t(TITLE_KEYS[isOffline(availability) ? 'offline' : availability]);
  useAnnouncement(title);

  return (
    <View role="status" style={[styles.note, { backgroundColor }]}>
      {isOffline(availability) ? (
        <Icon icon={CloudOff} size={16} tone={tone} />
      ) : (
        <Spinner tone={tone} />
      )}
      <AppText variant="smallStrong" tone={tone} {...BAR_TEXT_PROPS}>
        {title}
      </AppText>
      {!isLargeText && (
        <AppText variant="small" tone={tone} {...BAR_TEXT_PROPS} style={styles.hint}>
          {t('applyUnavailable.hint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.iconBox,
  },
  hint: { flexShrink: 1 },
});
