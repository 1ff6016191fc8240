import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ScaledScreen } from '../../components/device/ScaledScreen';
import { Pill } from '../../components/Pill';
import type { Plugin } from '../../components/plugins/plugin';
import { Row } from '../../components/Row';
import { Spinner } from '../../components/Spinner';
import { isOffline } from '../../domain/availability';
import { isCommandFailure } from '../../domain/commandResult';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAvailability } from '../../hooks/useAvailability';
import { useDescribeFailure } from '../../hooks/useDescribeFailure';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePluginForm } from './usePluginForm';
import { useSettingsSummary } from './useSettingsSummary';

interface PluginRowProps {
  deviceId: string;
  plugin: Plugin;
  isOpen: boolean;
  onOpen: () => void;
}

const THUMBNAIL_WIDTH = 48;
const THUMBNAIL_RADIUS = 9;

/** The displayed plugin's row shows what the device reports; the others show the saved settings. */
export function PluginRow({ deviceId, plugin, isOpen, onOpen }: PluginRowProps): ReactElement {
  const { t } = useTranslation(['plugins', 'common']);
  const describeFailure = useDescribeFailure();
  const availability = useAvailability(deviceId);
  const isLargeText = useIsLargeText();
  const form = usePluginForm(deviceId, plugin);
  const { command, displayed } = form;
  const settings = displayed?.settings ?? form.settings;
  const summary = useSettingsSummary(plugin, settings) ?? t('notSetUp');

  const name = t(`${plugin.id}.name`);
  const failure = isCommandFailure(command) ? describeFailure(command) : null;
  const canRetry = failure !== null && form.refusedFieldName === null;
  const badge = displayed && t(isOffline(availability) ? 'lastShown' : 'onDisplay');
  // Large text leaves no room for the badge or a chevron beside the name.
  const subtitle = failure ?? (badge && isLargeText ? `${badge} · ${summary}` : summary);
  // An open sheet announces the failure itself.
  useAnnouncement(isOpen ? null : failure);

  async function retry(): Promise<void> {
    if (!(await form.submit())) {
      onOpen();
    }
  }

  function renderTrailing(): ReactElement | null {
    if (command.status === 'pending') {
      return <Spinner />;
    }
    return badge && failure === null && !isLargeText ? (
      <Pill label={badge} tone={isOffline(availability) ? 'neutral' : 'green'} />
    ) : null;
  }

  return (
    <Row
      title={name}
      subtitle={subtitle}
      subtitleTone={failure === null ? 'secondary' : 'red'}
      subtitleLineCount={failure === null ? 2 : undefined}
      label={[name, failure ?? summary, badge].filter(Boolean).join(', ')}
      aria-busy={command.status === 'pending'}
      hasChevron={isLargeText ? false : undefined}
      onPress={onOpen}
      leading={
        <View aria-hidden>
          <ScaledScreen width={THUMBNAIL_WIDTH} borderRadius={THUMBNAIL_RADIUS}>
            <plugin.Content
              settings={settings}
              pluginData={displayed?.settings ? displayed.pluginData : undefined}
            />
          </ScaledScreen>
        </View>
      }
      trailing={renderTrailing()}
      action={
        canRetry && (
          <Button
            variant="destructive"
            isCompact
            label={t('common:retry')}
            isDisabled={availability !== 'online'}
            onPress={retry}
          />
        )
      }
    />
  );
}
