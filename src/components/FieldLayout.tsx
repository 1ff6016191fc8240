import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { ErrorMessage } from './ErrorMessage';

interface FieldLayoutProps {
  children: ReactNode;
  label?: string;
  hint?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above a control, and its error or hint below it. */
export function FieldLayout({
  children,
  label,
  hint,
  error,
  style,
}: FieldLayoutProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <AppText variant="captionStrong" tone="secondary">
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? <ErrorMessage message={error} /> : null}
      {!error && hint ? (
        <AppText variant="caption" tone="secondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
