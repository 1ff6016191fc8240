import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnimatedHeight } from '../../components/AnimatedHeight';
import { Button } from '../../components/Button';
import { useToast } from '../../components/toast/useToast';
import { useSendDesign } from '../../hooks/designs/useSendDesign';
import { useAvailability } from '../../hooks/useAvailability';
import type { EditorSession } from '../../stores/editor/editorSession';
import { sizes, spacing } from '../../theme/metrics';
import { ApplyUnavailableNote } from './ApplyUnavailableNote';
import { useIsShortScreen } from './hooks/useIsShortScreen';

export function EditorFooter({ session }: { session: EditorSession }): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const { showSuccess } = useToast();
  const { sendDesign } = useSendDesign(session.deviceId);
  const availability = useAvailability(session.deviceId);
  const buttonStyle = [styles.button, useIsShortScreen() && styles.shortButton];
  const [isApplying, setIsApplying] = useState(false);

  // The record store shows a failed write, so neither action reports one.
  async function saveDesign(): Promise<void> {
    if ((await session.saveDesign()) !== null) {
      showSuccess(t('saved'));
    }
  }

  async function applyDesign(): Promise<void> {
    setIsApplying(true);
    // Deselecting shows the design as it will look, and frees the inspector for the progress card.
    session.dispatch({ type: 'select', elementId: null });
    session.showPanel('default');
    const designId = await session.saveDesign();
    if (designId !== null) {
      await sendDesign(designId);
    }
    setIsApplying(false);
  }

  return (
    <View>
      <AnimatedHeight bottomGap={spacing.sm}>
        {availability !== 'online' && <ApplyUnavailableNote availability={availability} />}
      </AnimatedHeight>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('common:save')}
          onPress={saveDesign}
          style={[buttonStyle, styles.save]}
        />
        <Button
          icon={Send}
          label={t('apply')}
          isBusy={isApplying}
          isDisabled={availability !== 'online'}
          onPress={applyDesign}
          style={[buttonStyle, styles.apply]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { paddingHorizontal: spacing.sm },
  shortButton: { minHeight: sizes.touchTarget },
  save: { flex: 3 },
  apply: { flex: 4 },
});
