import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../theme/metrics';

interface CardProps extends ViewProps {
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isPadded && styles.padded, style]} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
