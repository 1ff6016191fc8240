import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionTitle({ title, trailing }: SectionTitleProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="captionStrong" tone="secondary" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin moves the title closer to its own content than to the previous section.
  section: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    marginBottom: -spacing.xs,
  },
  title: { flex: 1 },
});
