import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SetupSteps } from '../../components/SetupSteps';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { WelcomeHero } from './WelcomeHero';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation('pairing');

  const footer = (
    <>
      <Button
        icon={ScanLine}
        label={t('scanQr')}
        onPress={() => navigation.navigate('AddDevice', { method: 'scan' })}
      />
      <Button
        variant="secondary"
        label={t('enterId')}
        onPress={() => navigation.navigate('AddDevice', { method: 'type' })}
      />
    </>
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
  introduction: { gap: spacing.sm },
});
