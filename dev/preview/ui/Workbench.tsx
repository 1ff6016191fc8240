import type { ReactElement } from 'react';

import { TEST_DEVICES } from '../../mock-relay/testDevices';
import { phoneSettingsSchema, type PreviewControls } from '../previewControls';
import { SettingSelect } from './SettingSelect';

interface WorkbenchProps {
  controls: PreviewControls;
  relayUrl: string;
}

/** The app runs in an iframe, so its window dimensions and its modals are those of a phone. */
export function Workbench({ controls, relayUrl }: WorkbenchProps): ReactElement {
  return (
    <main className="workbench">
      <iframe title="Glowsign" src={window.location.href} />
      <aside>
        <header>
          <h1>Glowsign preview</h1>
          <a href={relayUrl.replace(/^ws/, 'http')} target="_blank" rel="noreferrer">
            Open the simulated displays
          </a>
        </header>
        <section className="card">
          <h2>Test displays</h2>
          <p>Type an ID under Enter ID, or choose Scan QR in the app and press Scan here.</p>
          {TEST_DEVICES.map(({ deviceId, label }) => (
            <div key={deviceId} className="row">
              <span>
                <code>{deviceId}</code>
                <small>{label}</small>
              </span>
              <button
                type="button"
                aria-label={`Scan ${deviceId}`}
                onClick={() => controls.scanCode(deviceId)}
              >
                Scan
              </button>
            </div>
          ))}
          <form className="row" action={form => controls.scanCode(String(form.get('code')))}>
            <input name="code" aria-label="Other QR code" placeholder="Other QR code" required />
            <button type="submit">Scan</button>
          </form>
        </section>
        <section className="card">
          <h2>Phone</h2>
          {phoneSettingsSchema.keyof().options.map(name => (
            <SettingSelect key={name} controls={controls} name={name} />
          ))}
        </section>
      </aside>
    </main>
  );
}
