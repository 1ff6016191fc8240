import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { DevicePreview } from '../../../components/device/DevicePreview';
import type { PluginContentProps, Plugin } from '../../../components/plugins/plugin';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing } from '../../../theme/metrics';
import { useSettingsSummary } from '../useSettingsSummary';

interface PluginPreviewProps extends PluginContentProps {
  plugin: Plugin;
}

const WIDTH_RATIO = 0.34;
const MAX_WIDTH = 148;

/** The header of the sheet: the display with the form's settings, and what the plugin does. */
export function PluginPreview({ plugin, settings, pluginData }: PluginPreviewProps): ReactElement {
  const { t } = useTranslation('plugins');
  const isLargeText = useIsLargeText();
  const width = Math.min(MAX_WIDTH, Math.round(useWindowDimensions().width * WIDTH_RATIO));
  const name = t(`${plugin.id}.name`);
  const summary = useSettingsSummary(plugin, settings) ?? name;
  // This sheet has no `title` for Sheet to announce.
  useAnnouncement(name);

  return (
    <View style={[styles.preview, !isLargeText && styles.row]}>
      <DevicePreview width={width} hasGlow={false} label={t('previewLabel', { summary })}>
        <plugin.Content settings={settings} pluginData={pluginData} />
      </DevicePreview>
      <View style={styles.texts}>
        <AppText role="heading" variant="subtitle">
          {name}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {t(`${plugin.id}.description`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.lg, marginBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1, gap: spacing.xs },
});
