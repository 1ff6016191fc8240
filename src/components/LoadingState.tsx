import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Spinner } from './Spinner';

export function LoadingState({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  const text = label ?? t('loading');
  return (
    <View accessible aria-busy role="progressbar" aria-label={text} style={styles.state}>
      <Spinner tone="blue" />
      <AppText variant="caption" tone="secondary" align="center">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
