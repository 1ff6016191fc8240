import { createRelayCore } from '../../../dev/mock-relay/relayCore';
import { TEST_DEVICE_IDS } from '../../../dev/mock-relay/testDevices';
import { createI18n } from '../../../src/i18n/createI18n';
import { systemClock } from '../../../src/platform/clock';
import { createAppRuntime } from '../../../src/stores/appRuntime';
import { DEFAULT_START_TIME } from '../../fakes/fakeClock';
import { createFakeDependencies } from '../../fakes/fakeDependencies';
import { createFakeNotifier } from '../../fakes/fakeNotifier';
import { storePairedDevices } from '../../support/storePairedDevices';
import { installFaultyNetwork } from './faultyNetwork';

export const DEVICE_IDS = [TEST_DEVICE_IDS.normal, TEST_DEVICE_IDS.firmwareUpdate] as const;

export type Simulation = Awaited<ReturnType<typeof startSimulation>>;

/** The runtime and the relay on Jest's fake timers, so that minutes pass in milliseconds. */
export async function startSimulation() {
  jest.useFakeTimers({ now: DEFAULT_START_TIME, doNotFake: ['nextTick', 'queueMicrotask'] });
  const relay = createRelayCore({ clock: systemClock });
  const network = installFaultyNetwork(relay);
  const fakes = createFakeDependencies({ relayUrl: 'ws://127.0.0.1' });
  const dependencies = { ...fakes, clock: systemClock, notifier: createFakeNotifier(systemClock) };
  await storePairedDevices(fakes, relay, [...DEVICE_IDS]);

  const runtime = createAppRuntime(dependencies, createI18n());
  await runtime.load();
  runtime.relay.reconnect();
  await jest.advanceTimersByTimeAsync(5000);

  async function dispose(): Promise<void> {
    runtime.dispose();
    await jest.advanceTimersByTimeAsync(0);
    relay.dispose();
    network.dispose();
  }

  return { dependencies, dispose, network, relay, runtime };
}
