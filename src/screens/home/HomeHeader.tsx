import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PresenceLine } from '../../components/device/PresenceLine';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useNickname } from '../../hooks/useDevices';
import { sizes, spacing } from '../../theme/metrics';
import { MAX_HEADER_FONT_SCALE } from '../../theme/typography';
import { DeviceSwitcher } from './DeviceSwitcher';

export function HomeHeader({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const nickname = useNickname(deviceId);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Touchable
          label={t('switchDevice', { nickname })}
          feedback="fade"
          onPress={() => setIsSwitcherOpen(true)}
          style={styles.switchButton}
        >
          <AppText
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.title}
          >
            {nickname}
          </AppText>
          <Icon icon={ChevronDown} />
        </Touchable>
        <PresenceLine deviceId={deviceId} textStyle="header" />
      </View>
      <IconButton icon={LayoutGrid} label={t('allDevices')} onPress={navigation.goBack} />
      <DeviceSwitcher
        currentDeviceId={deviceId}
        isOpen={isSwitcherOpen}
        onClose={() => setIsSwitcherOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, alignItems: 'flex-start' },
  // The negative margin keeps a full-size touch target without separating the two lines.
  switchButton: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginVertical: -6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
