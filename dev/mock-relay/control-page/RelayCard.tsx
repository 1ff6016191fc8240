import type { ReactElement } from 'react';

import type { ControlAction } from '../control/controlActions';
import type { RelaySnapshot } from '../control/relaySnapshot';
import type { Faults } from '../faults';
import { Select, StatusPill, Switch } from './controls';

const FAULT_SWITCHES = [
  { name: 'refuse', label: 'Refuse commands' },
  { name: 'silent', label: 'Stay silent' },
  { name: 'dropReply', label: 'Drop replies' },
  { name: 'unknownId', label: 'Report an unknown ID' },
  { name: 'omitOptionalData', label: 'Omit optional data' },
] as const;

const LATENCIES_MS = [0, 80, 500, 2000, 8000, 12_000];

interface RelayCardProps {
  snapshot: RelaySnapshot;
  onAction(action: ControlAction): void;
}

export function RelayCard({ snapshot, onAction }: RelayCardProps): ReactElement {
  const { isRunning, connectionCount, faults } = snapshot;
  const setFaults = (changes: Partial<Faults>): void =>
    onAction({ type: 'setFaults', faults: changes });
  const latencyLabels = Object.fromEntries(
    [...LATENCIES_MS, faults.latencyMs].map(latencyMs => [latencyMs, `${latencyMs} ms`]),
  );

  return (
    <section className="card" aria-label="Relay">
      <div className="row toolbar">
        <h2>Relay</h2>
        <StatusPill
          label={isRunning ? `Running · ${connectionCount} connected` : 'Stopped'}
          isHealthy={isRunning}
        />
        <button
          disabled={connectionCount === 0}
          onClick={() => onAction({ type: 'muteConnections' })}
        >
          Mute connections
        </button>
        <button
          disabled={connectionCount === 0}
          onClick={() => onAction({ type: 'dropConnections' })}
        >
          Drop connections
        </button>
        <button onClick={() => onAction({ type: isRunning ? 'stop' : 'restart' })}>
          {isRunning ? 'Stop relay' : 'Restart relay'}
        </button>
      </div>
      <div className="faults">
        {FAULT_SWITCHES.map(({ name, label }) => (
          <Switch
            key={name}
            label={label}
            isOn={faults[name] !== false}
            onChange={isOn => setFaults({ [name]: isOn })}
          />
        ))}
        <Switch
          label="Drop the next upload"
          isOn={faults.dropAfterUploadChunks !== null}
          onChange={isOn => setFaults({ dropAfterUploadChunks: isOn ? 0 : null })}
        />
        <Select
          label="Latency"
          value={String(faults.latencyMs)}
          optionLabels={latencyLabels}
          onChange={latencyMs => setFaults({ latencyMs: Number(latencyMs) })}
        />
      </div>
    </section>
  );
}
