import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { BACKGROUND_COLOR_NAMES } from '../../../domain/editor/presetColors';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { EditorSession } from '../../../stores/editor/editorSession';
import { spacing } from '../../../theme/metrics';
import { useImagePick } from '../hooks/useImagePick';
import { ColorRow } from './ColorRow';
import { panelStyles } from './panelStyles';

export function BackgroundPanel({ session }: { session: EditorSession }): ReactElement {
  const { t } = useTranslation('editor');
  const background = useStore(session.store, state => state.history.document.background);
  const isImporting = useStore(session.store, state => state.importUsage === 'background');
  const pickImage = useImagePick(session, 'background');
  const isLargeText = useIsLargeText();

  return (
    <>
      <View style={panelStyles.row}>
        {!isLargeText && (
          <AppText role="heading" variant="bodyStrong" style={styles.title}>
            {t('background.title')}
          </AppText>
        )}
        <Button
          variant="tinted"
          isCompact
          icon={ImageIcon}
          label={t(
            background.type === 'image' ? 'background.changeImage' : 'background.chooseImage',
          )}
          isBusy={isImporting}
          onPress={pickImage}
          style={isLargeText && panelStyles.fill}
        />
      </View>
      <ColorRow
        title={t('background.colorTitle')}
        colorNames={BACKGROUND_COLOR_NAMES}
        color={background.type === 'color' ? background.color : null}
        onChange={color =>
          session.dispatch({ type: 'setBackground', background: { type: 'color', color } })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, paddingLeft: spacing.sm },
});
