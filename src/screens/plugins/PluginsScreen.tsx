import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AvailabilityBanner } from '../../components/device/AvailabilityBanner';
import { DeviceHeader } from '../../components/device/DeviceHeader';
import { type Plugin, PLUGIN_GROUPS } from '../../components/plugins/plugin';
import { PLUGINS } from '../../components/plugins/registry';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { PluginRow } from './PluginRow';
import { PluginSheet } from './sheet/PluginSheet';

export function PluginsScreen({ route }: ScreenProps<'Plugins'>): ReactElement {
  const { deviceId } = route.params;
  const { t } = useTranslation('plugins');
  const [openPlugin, setOpenPlugin] = useState<Plugin | null>(null);

  return (
    <Screen
      header={<DeviceHeader deviceId={deviceId} title={t('title')} />}
      banner={<AvailabilityBanner deviceId={deviceId} />}
      contentStyle={styles.content}
    >
      {PLUGIN_GROUPS.map(group => (
        <View key={group} style={styles.group}>
          <SectionTitle title={t(`groups.${group}`)} />
          <RowGroup>
            {PLUGINS.filter(plugin => plugin.group === group).map(plugin => (
              <PluginRow
                key={plugin.id}
                deviceId={deviceId}
                plugin={plugin}
                isOpen={plugin === openPlugin}
                onOpen={() => setOpenPlugin(plugin)}
              />
            ))}
          </RowGroup>
        </View>
      ))}
      <AppText variant="caption" tone="secondary" align="center">
        {t('liveDataNote')}
      </AppText>
      {openPlugin && (
        <PluginSheet deviceId={deviceId} plugin={openPlugin} onClose={() => setOpenPlugin(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.page },
  group: { gap: spacing.md },
});
