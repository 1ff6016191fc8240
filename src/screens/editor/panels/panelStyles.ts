import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme/metrics';

export const panelStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
