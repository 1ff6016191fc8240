import type { LucideIcon } from 'lucide-react-native';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Smile from 'lucide-react-native/icons/smile';
import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { MINUTE_MS } from '../../domain/duration';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDependencies } from '../../hooks/useDependencies';
import { hardwareColors } from '../../theme/colors';
import { illustrationColors } from '../../theme/illustrationColors';
import { fonts } from '../../theme/typography';
import { DevicePreview } from './DevicePreview';

interface DisplayIllustrationProps {
  content: keyof typeof illustrationColors;
  width: number;
}

function StatusContent({
  icon: StatusIcon,
  text,
}: {
  icon: LucideIcon;
  text: string;
}): ReactElement {
  return (
    <>
      <StatusIcon size={76} strokeWidth={2.2} color={hardwareColors.onScreen} />
      <Text allowFontScaling={false} style={styles.headline}>
        {text}
      </Text>
    </>
  );
}

function ClockContent(): ReactElement {
  const uses24HourClock = useDependencies().localeProvider.uses24HourClock();
  const time = moment(useCurrentTime(MINUTE_MS));
  return (
    <>
      <Text allowFontScaling={false} style={styles.headline}>
        {time.format(uses24HourClock ? 'H:mm' : 'h:mm')}
      </Text>
      <Text allowFontScaling={false} style={styles.date}>
        {time.format('ddd D MMM')}
      </Text>
    </>
  );
}

/** A decorative display, for screens that show no particular device. */
export function DisplayIllustration({ content, width }: DisplayIllustrationProps): ReactElement {
  const { t } = useTranslation('pairing');
  const { screen, leds } = illustrationColors[content];
  return (
    <DevicePreview width={width} leds={leds}>
      <View style={[styles.content, { backgroundColor: screen }]}>
        {content === 'busy' && <StatusContent icon={CircleMinus} text={t('welcome.heroBusy')} />}
        {content === 'free' && <StatusContent icon={Smile} text={t('welcome.heroFree')} />}
        {content === 'clock' && <ClockContent />}
      </View>
    </DevicePreview>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 6 },
  headline: {
    fontFamily: fonts.extraBold,
    fontSize: 58,
    lineHeight: 66,
    color: hardwareColors.onScreen,
  },
  date: { fontFamily: fonts.medium, fontSize: 20, color: hardwareColors.onScreen },
});
