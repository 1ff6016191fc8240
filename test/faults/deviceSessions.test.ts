import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import { COMMAND_TIMEOUT_MS } from '../../src/services/relay/commandTracker';
import { DEVICE_ID } from '../support/display';
import { startRuntime } from '../support/startRuntime';

const DEVICE_IDS = [DEVICE_ID, TEST_DEVICE_IDS.nearlyFull];

test('a device without a state for 60 s is offline while the other stays online', async () => {
  const app = await startRuntime({ pairedDeviceIds: DEVICE_IDS });
  const listAvailabilities = () => DEVICE_IDS.map(app.runtime.availability.getAvailability);
  app.relay.getDisplay(DEVICE_ID).dispose();
  app.relay.setFaults({ silent: ['hello'] });

  await app.advanceTime(59_999);
  expect(listAvailabilities()).toEqual(['online', 'online']);
  await app.advanceTime(1);

  expect(listAvailabilities()).toEqual(['noResponse', 'online']);
});

test('a hello without a reply after a connect shows the device offline', async () => {
  const app = await startRuntime({ prepare: ({ relay }) => relay.setFaults({ silent: true }) });

  await app.advanceTime(COMMAND_TIMEOUT_MS);

  expect(app.runtime.availability.getAvailability(DEVICE_ID)).toBe('noResponse');
});

test('a reconnect sends hello for every paired device and nothing else', async () => {
  const app = await startRuntime({ pairedDeviceIds: DEVICE_IDS });
  const startIndex = app.getSentCommands().length;

  app.relay.dropConnections();
  await app.advanceTime(1_000);

  expect(app.getSentCommands().slice(startIndex)).toMatchObject(
    DEVICE_IDS.map(deviceId => ({ deviceId, type: 'hello' })),
  );
});
