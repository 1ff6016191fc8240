import type { ReactElement } from 'react';

import type { Plugin } from '../../../components/plugins/plugin';
import { Sheet } from '../../../components/Sheet';
import { useAppRuntime } from '../../../hooks/useAppRuntime';
import { PluginSettingsForm } from './PluginSettingsForm';

interface PluginSheetProps {
  deviceId: string;
  plugin: Plugin;
  onClose: () => void;
}

const DRAGGED_CONTROL_TYPES = ['slider', 'date', 'dateTime'];

/** Every edit is saved as it is made, so closing needs no confirmation. */
export function PluginSheet({ deviceId, plugin, onClose }: PluginSheetProps): ReactElement {
  const { plugins } = useAppRuntime();
  const hasDraggedControl = Object.values(plugin.fields).some(field =>
    DRAGGED_CONTROL_TYPES.includes(field.control.type),
  );

  function closeSheet(): void {
    void plugins.configs.flush();
    onClose();
  }

  return (
    <Sheet isOpen onClose={closeSheet} isContentDraggable={!hasDraggedControl}>
      <PluginSettingsForm deviceId={deviceId} plugin={plugin} />
    </Sheet>
  );
}
