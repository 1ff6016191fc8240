import type { FirmwareOutcome } from '../display/firmwareUpdater';
import { TEST_DEVICE_IDS } from '../testDevices';
import { createErrorMatcher, GREEN, setUpRelay } from './testClient';

const OLD_FIRMWARE = { online: true, firmware: '1.9.2', firmwareProgress: null };

function startUpdate(outcome: FirmwareOutcome) {
  const context = setUpRelay(TEST_DEVICE_IDS.firmwareUpdate);
  context.display.setFirmwareOutcome(outcome);
  context.client.sendCommand('firmwareUpdate', { version: '1.10.0' });
  return context;
}

it('sets firmwareProgress from the ack on', () => {
  expect(startUpdate('success').display.getState().firmwareProgress).toBe(0);
});

it('rejects a version that is not the latest', () => {
  const { client } = setUpRelay(TEST_DEVICE_IDS.firmwareUpdate);
  const reply = client.sendCommand('firmwareUpdate', { version: '2.0.0' });
  expect(reply).toMatchObject(createErrorMatcher('invalidPayload'));
});

it('answers a device-changing command with deviceBusy', () => {
  const reply = startUpdate('success').client.sendCommand('setSolid', GREEN);
  expect(reply).toMatchObject(createErrorMatcher('deviceBusy'));
});

it('answers a read-only command during the update', () => {
  expect(startUpdate('success').client.sendCommand('listFiles')?.status).toBe('ok');
});

it('restarts and reports the new version', () => {
  const { clock, client } = startUpdate('success');
  clock.advance(13_000);
  expect(client.frames.slice(-4)).toMatchObject([
    { event: 'progress', data: { status: 'completed', percent: 100 } },
    { event: 'offline' },
    { event: 'online' },
    { event: 'state', data: { firmware: '1.10.0', firmwareProgress: null } },
  ]);
});

it('sends a failed event and keeps the old version', () => {
  const { clock, client } = startUpdate('failedEvent');
  clock.advance(13_000);
  expect(client.frames.slice(-2)).toMatchObject([
    { event: 'progress', data: { status: 'failed' } },
    { event: 'state', data: OLD_FIRMWARE },
  ]);
});

it('restarts with the old version after 100%', () => {
  const { clock, client } = startUpdate('oldVersion');
  clock.advance(13_000);
  expect(client.frames.slice(-2)).toMatchObject([{ event: 'online' }, { data: OLD_FIRMWARE }]);
});

it('clears a stalled update after 120 seconds without advance', () => {
  const { clock, display } = startUpdate('stall');
  clock.advance(4000 + 119_999);
  expect(display.getState().firmwareProgress).toBe(40);
  clock.advance(1);
  expect(display.getState()).toMatchObject(OLD_FIRMWARE);
});
