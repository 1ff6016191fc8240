import type { ReactElement } from 'react';

import { DisplayCard } from './DisplayCard';
import { RelayCard } from './RelayCard';
import { useRelayControl } from './useRelayControl';

export function ControlPage(): ReactElement {
  const { snapshot, errorMessage, sendAction } = useRelayControl();
  return (
    <main>
      <header>
        <h1>Glowsign mock relay</h1>
        Three simulated displays. A change made here reaches the phone as a desktop change would.
      </header>
      {errorMessage !== null && <p role="alert">{errorMessage}</p>}
      {snapshot !== null && <RelayCard snapshot={snapshot} onAction={sendAction} />}
      <div className="displays">
        {snapshot?.displays.map(display => (
          <DisplayCard
            key={display.deviceId}
            display={display}
            onChange={change =>
              sendAction({ type: 'changeDisplay', deviceId: display.deviceId, change })
            }
          />
        ))}
      </div>
    </main>
  );
}
