import Pointer from 'lucide-react-native/icons/pointer';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { IconBox } from '../../../components/IconBox';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { EditorSession } from '../../../stores/editor/editorSession';
import { spacing } from '../../../theme/metrics';

export function HintPanel({ session }: { session: EditorSession }): ReactElement {
  const { t } = useTranslation('editor');
  const isEmpty = useStore(session.store, state => state.history.document.elements.length === 0);
  const isLargeText = useIsLargeText();

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      {!isLargeText && <IconBox icon={isEmpty ? Sparkles : Pointer} size={44} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{t(isEmpty ? 'hint.emptyTitle' : 'hint.title')}</AppText>
        {!isLargeText && (
          <AppText variant="caption" tone="secondary">
            {t(isEmpty ? 'hint.emptyMessage' : 'hint.message')}
          </AppText>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
});
