import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

/** The error boundary's fallback. Restart creates a new runtime on the same stored data. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation('recovery');
  return (
    <Screen footer={<Button icon={RotateCw} label={t('restart')} onPress={resetErrorBoundary} />}>
      <EmptyState icon={TriangleAlert} tone="amber" title={t('title')} message={t('message')} />
    </Screen>
  );
}
