import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ErrorMessageProps {
  message: string;
}

export function ErrorMessage({ message }: ErrorMessageProps): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.error}>
      <Icon icon={CircleAlert} size={18} tone="red" />
      <AppText role="alert" variant="caption" tone="red" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
