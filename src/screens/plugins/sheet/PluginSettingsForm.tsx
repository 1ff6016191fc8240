import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import type { Plugin, SettingField } from '../../../components/plugins/plugin';
import { isCommandFailure } from '../../../domain/commandResult';
import { useCanSend } from '../../../hooks/useAvailability';
import { useDescribeFailure } from '../../../hooks/useDescribeFailure';
import { spacing } from '../../../theme/metrics';
import { usePluginForm } from '../usePluginForm';
import { PluginPreview } from './PluginPreview';
import { PluginStatus } from './PluginStatus';
import { SettingInput } from './SettingInput';

interface PluginSettingsFormProps {
  deviceId: string;
  plugin: Plugin;
}

export function PluginSettingsForm({ deviceId, plugin }: PluginSettingsFormProps): ReactElement {
  const { t } = useTranslation('plugins');
  const describeFailure = useDescribeFailure();
  const canSend = useCanSend(deviceId);
  const form = usePluginForm(deviceId, plugin);
  const [hasInvalidSubmit, setHasInvalidSubmit] = useState(false);

  function getErrorMessage(name: string, { rule }: SettingField): string | null {
    if (name === form.refusedFieldName && isCommandFailure(form.command)) {
      return describeFailure(form.command);
    }
    const error = form.errors[name];
    return error === undefined ? null : t(`errors.${error}`, { maxLength: rule.maxLength });
  }

  async function submit(): Promise<void> {
    Keyboard.dismiss();
    setHasInvalidSubmit(!(await form.submit()));
  }

  return (
    <>
      <PluginPreview
        plugin={plugin}
        settings={form.settings}
        pluginData={form.isInSync ? form.displayed?.pluginData : undefined}
      />
      {Object.entries(plugin.fields).map(([name, field]) => (
        <SettingInput
          key={name}
          field={field}
          value={form.values[name] ?? ''}
          error={getErrorMessage(name, field)}
          isErrorUrgent={hasInvalidSubmit || name === form.refusedFieldName}
          onChange={value => form.changeValue(name, value)}
        />
      ))}
      <View style={styles.footer}>
        <PluginStatus deviceId={deviceId} plugin={plugin} form={form} onRetry={submit} />
        <Button
          label={t(form.isTurnedOff ? 'remove' : 'show')}
          isBusy={form.command.status === 'pending'}
          isDisabled={!canSend}
          onPress={submit}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, marginTop: -spacing.sm },
});
