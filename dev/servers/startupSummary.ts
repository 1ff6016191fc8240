import { TEST_DEVICES } from '../mock-relay/testDevices';
import type { DevOptions } from './devOptions';
import { getLanAddress } from './network';

export function formatStartupSummary({ isLan, ports }: DevOptions): string {
  const address = (isLan && getLanAddress()) || '127.0.0.1';
  return [
    '',
    'Glowsign is running. Press Ctrl-C to stop.',
    '',
    `  App preview   http://${address}:${ports.PREVIEW_PORT}/`,
    `  Control page  http://${address}:${ports.RELAY_PORT}/`,
    `  Mock relay    ws://${address}:${ports.RELAY_PORT}`,
    `  Metro         http://${address}:${ports.RCT_METRO_PORT}/`,
    '',
    'Test device IDs',
    '',
    ...TEST_DEVICES.map(({ deviceId, label }) => `  ${deviceId}  ${label}`),
    '',
    isLan
      ? 'The servers are open to everyone on this network.'
      : 'For a phone on this network: npm run dev -- --lan',
    '',
  ].join('\n');
}
