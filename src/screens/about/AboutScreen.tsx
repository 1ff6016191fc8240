import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DisplayIllustration } from '../../components/device/DisplayIllustration';
import { Header } from '../../components/Header';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { APP_VERSION } from '../../config/appVersion';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';

const PRIVACY_STATEMENTS = [
  { id: 'noAccount', icon: ShieldCheck, tone: 'green' },
  { id: 'onPhone', icon: Smartphone, tone: 'blue' },
  { id: 'relay', icon: Send, tone: 'purple' },
  { id: 'deviceId', icon: KeyRound, tone: 'amber' },
] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation('about');
  return (
    <Screen header={<Header title={t('title')} onBack={navigation.goBack} />}>
      <View style={styles.identity}>
        <View aria-hidden style={styles.illustration}>
          <DisplayIllustration content="free" width={76} />
        </View>
        <AppText variant="subtitle">{t('appName')}</AppText>
        <AppText variant="caption" tone="secondary">
          {t('version', { version: APP_VERSION })}
        </AppText>
      </View>
      <SectionTitle title={t('privacy.title')} />
      <RowGroup>
        {PRIVACY_STATEMENTS.map(({ id, icon, tone }) => (
          <Row
            key={id}
            icon={icon}
            iconTone={tone}
            title={t(`privacy.${id}.title`)}
            subtitle={t(`privacy.${id}.message`)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <Row
          icon={CircleQuestionMark}
          title={t('help')}
          onPress={() => navigation.navigate('Help')}
        />
        <Row
          icon={ScrollText}
          iconTone="neutral"
          title={t('licenses')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: 32 },
  illustration: { marginBottom: spacing.md },
});
