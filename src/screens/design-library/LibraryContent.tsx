import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { useDesigns } from '../../hooks/designs/useDesigns';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { DesignBrowser } from './DesignBrowser';
import { EmptyLibrary } from './EmptyLibrary';

interface LibraryContentProps {
  deviceId: string;
  scrollRef: RefObject<ScrollView | null>;
}

export function LibraryContent({ deviceId, scrollRef }: LibraryContentProps): ReactElement {
  const { t } = useTranslation(['designs', 'common']);
  const { status, designs, reload } = useDesigns(deviceId);
  useAnnouncement(status === 'failed' ? t('loadFailed.title') : null);

  if (status === 'loading') {
    return <LoadingState label={t('loading')} />;
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="red"
        title={t('loadFailed.title')}
        message={t('loadFailed.message')}
        action={{ label: t('common:retry'), onPress: reload }}
      />
    );
  }
  return designs.length === 0 ? (
    <EmptyLibrary deviceId={deviceId} />
  ) : (
    <DesignBrowser deviceId={deviceId} designs={designs} scrollRef={scrollRef} />
  );
}
