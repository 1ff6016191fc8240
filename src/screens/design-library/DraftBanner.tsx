import { useIsFocused, useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useDraft } from '../../hooks/designs/useDraft';

/** Offers the changes that were unsaved when the app was killed. */
export function DraftBanner({ deviceId }: { deviceId: string }): ReactElement | null {
  const { t } = useTranslation('designs');
  const navigation = useNavigation();
  const draft = useDraft(deviceId);
  // The editor also writes the draft while it is open above the library.
  const isFocused = useIsFocused();

  return draft && isFocused ? (
    <Banner
      tone="blue"
      icon={PencilLine}
      title={t('draft.title')}
      message={draft.name}
      action={{
        label: t('draft.action'),
        onPress: () => navigation.navigate('Editor', { deviceId, resumesDraft: true }),
      }}
    />
  ) : null;
}
