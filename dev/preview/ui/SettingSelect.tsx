import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { phoneSettingsSchema, type PhoneSettings, type PreviewControls } from '../previewControls';

const SETTING_LABELS: Record<keyof PhoneSettings, string> = {
  camera: 'Camera',
  notifications: 'Notifications',
  exactAlarms: 'Exact alarms',
  network: 'Network',
  storage: 'Storage',
  appState: 'App',
};

const VALUE_LABELS: Record<PhoneSettings[keyof PhoneSettings], string> = {
  granted: 'Allowed',
  denied: 'Denied',
  noCamera: 'No camera',
  notDetermined: 'Not asked yet',
  online: 'Connected',
  offline: 'No network',
  working: 'Working',
  stalled: 'Not responding',
  failing: 'Failing',
  foreground: 'In the foreground',
  background: 'In the background',
};

interface SettingSelectProps {
  controls: PreviewControls;
  name: keyof PhoneSettings;
}

export function SettingSelect({ controls, name }: SettingSelectProps): ReactElement {
  const value = useStore(controls.settings, settings => settings[name]);
  return (
    <label className="row">
      {SETTING_LABELS[name]}
      <select
        value={value}
        onChange={event => controls.settings.setState({ [name]: event.target.value })}
      >
        {phoneSettingsSchema.shape[name].unwrap().options.map(option => (
          <option key={option} value={option}>
            {VALUE_LABELS[option]}
          </option>
        ))}
      </select>
    </label>
  );
}
