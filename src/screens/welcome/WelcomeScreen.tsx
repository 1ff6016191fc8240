import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SetupSteps } from '../../components/SetupSteps';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { WelcomeHero } from './WelcomeHero';

/** On a shorter window, stacked buttons would hide two of the three steps. */
const MIN_STACKED_WINDOW_HEIGHT = 700;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation('pairing');
  const isShort = useWindowDimensions().height < MIN_STACKED_WINDOW_HEIGHT;
  const isInline = !useIsLargeText() && isShort;

  const footer = (
    <View style={[styles.actions, isInline && styles.inlineActions]}>
      <Button
        icon={ScanLine}
        label={t('scanQr')}
        onPress={() => navigation.navigate('AddDevice', { method: 'scan' })}
        style={isInline && styles.inlineAction}
      />
      <Button
        variant="secondary"
        label={t('enterId')}
        onPress={() => navigation.navigate('AddDevice', { method: 'type' })}
        style={isInline && styles.inlineAction}
      />
    </View>
  );

  return (
    <Screen footer={footer} contentStyle={styles.content}>
      <WelcomeHero />
      <View style={styles.help}>
        <IconButton
          icon={CircleQuestionMark}
          label={t('welcome.help')}
          onPress={() => navigation.navigate('Help')}
        />
      </View>
      <View style={styles.introduction}>
        <AppText role="heading" variant="title" align="center">
          {t('welcome.title')}
        </AppText>
        <AppText tone="secondary" align="center">
          {t('welcome.message')}
        </AppText>
      </View>
      <SetupSteps />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Leaves room for the card's shadow, which the scroll view would otherwise cut off.
  content: { paddingBottom: spacing.xl },
  help: { position: 'absolute', top: 0, right: spacing.page },
  actions: { gap: 10 },
  inlineActions: { flexDirection: 'row-reverse' },
  inlineAction: { flex: 1 },
  introduction: { gap: spacing.sm },
});
