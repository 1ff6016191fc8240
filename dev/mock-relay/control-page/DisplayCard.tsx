import type { ReactElement } from 'react';

import { formatDeviceId } from '../../../src/domain/deviceId';
import { QrCode } from '../../QrCode';
import type { DisplayChange } from '../control/controlActions';
import type { DisplaySnapshot } from '../control/relaySnapshot';
import { StatusPill } from './controls';
import { DesktopControls } from './DesktopControls';
import { DisplayScreen } from './DisplayScreen';
import { FileList } from './FileList';
import { LedStrip } from './LedStrip';

export interface DisplayCardProps {
  display: DisplaySnapshot;
  onChange(change: DisplayChange): void;
}

export function DisplayCard({ display, onChange }: DisplayCardProps): ReactElement {
  const { deviceId, label, state, recentCommandTypes } = display;
  return (
    <section className="card" aria-label={label}>
      <div className="row">
        <h2>{label}</h2>
        <StatusPill label={state.online ? 'Online' : 'Offline'} isHealthy={state.online} />
      </div>
      <div className={state.online ? 'device' : 'device offline'}>
        <div className="screen" style={{ opacity: 0.25 + 0.75 * (state.screenBrightness / 100) }}>
          <DisplayScreen display={display} />
        </div>
        <LedStrip display={display} />
      </div>
      <div className="pairing">
        <QrCode text={deviceId} label={`QR code of ${deviceId}`} />
        <div>
          <code>{formatDeviceId(deviceId)}</code>
          <small>
            Mode {state.activeMode} · LEDs {display.ledColor ?? state.ledState.patternId}
          </small>
          <small>Latest commands: {recentCommandTypes.join(', ') || 'none'}</small>
        </div>
      </div>
      <DesktopControls display={display} onChange={onChange} />
      <FileList display={display} onChange={onChange} />
    </section>
  );
}
