import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { isOffline, type Availability } from '../../domain/availability';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';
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

/** Says why Apply is disabled. The full banner of the other screens would crowd out the canvas. */
export function ApplyUnavailableNote({ availability }: ApplyUnavailableNoteProps): ReactElement {
  const { t } = useTranslation(['editor', 'commands']);
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const title = t(TITLE_KEYS[isOffline(availability) ? 'offline' : availability]);
  useAnnouncement(title);

  return (
    <View role="status" style={styles.note}>
      {isOffline(availability) ? (
        <Icon icon={CloudOff} size={16} tone="amber" />
      ) : (
        <Spinner tone="amber" />
      )}
      <AppText variant="smallStrong" tone="amber" {...BAR_TEXT_PROPS}>
        {title}
      </AppText>
      {!isLargeText && (
        <AppText variant="small" tone="amber" {...BAR_TEXT_PROPS} style={styles.hint}>
          {t('applyUnavailable.hint')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radius.iconBox,
    backgroundColor: tones.amber.background,
  },
  hint: { flexShrink: 1 },
}));
