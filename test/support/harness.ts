import { startMockRelay, type MockRelay } from '../../dev/mock-relay/startMockRelay';
import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import type { CommandType } from '../../src/contracts/commands';
import type { CommandFrame } from '../../src/contracts/frames';
import { DEBOUNCE_MS } from '../../src/services/relay/debouncedControl';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeDependencies, type FakeDependencies } from '../fakes/fakeDependencies';
import { storePairedDevices } from './storePairedDevices';

export interface HarnessOptions {
  /** Stored before launch, named Office, Home study and Studio. Empty for a fresh install. */
  pairedDeviceIds?: string[];
  /** Runs before launch. */
  prepare?(context: { dependencies: FakeDependencies; relay: MockRelay }): void | Promise<void>;
}

/** Starts and stops the code under test: the whole app, or the runtime without React. */
export interface AppDriver {
  launch(dependencies: FakeDependencies): Promise<void>;
  kill(): void;
  runStep(step: () => Promise<void>): Promise<void>;
}

export interface Harness {
  dependencies: FakeDependencies;
  relay: MockRelay;
  /** Waits until frames in flight, and the commands that they cause, have been handled. */
  settle(): Promise<void>;
  /** Advances the clock that the app and the relay share, settling after each timer. */
  advanceTime(durationMs: number): Promise<void>;
  /** The debounce runs in real time. */
  waitForDebounce(): Promise<void>;
  setForeground(isForeground: boolean): Promise<void>;
  /** Kills the app and starts it again on the same storage. */
  relaunch(options?: { downtimeMs?: number }): Promise<void>;
  getSentCommands(type?: CommandType): CommandFrame[];
}

const cleanups: (() => Promise<void>)[] = [];

afterEach(async () => {
  await Promise.all(cleanups.splice(0).map(cleanup => cleanup()));
});

export async function startHarness(driver: AppDriver, options: HarnessOptions): Promise<Harness> {
  const { pairedDeviceIds = [TEST_DEVICE_IDS.normal], prepare } = options;
  const clock = createFakeClock();
  const relay = await startMockRelay({ clock });
  const dependencies = createFakeDependencies({ relayUrl: relay.url, clock });
  cleanups.push(async () => {
    driver.kill();
    await relay.dispose();
  });

  async function settle(): Promise<void> {
    let commandCount: number;
    do {
      commandCount = relay.receivedCommands.length;
      await driver.runStep(relay.waitForIdle);
    } while (relay.receivedCommands.length !== commandCount);
  }

  async function launch(): Promise<void> {
    await driver.launch(dependencies);
    await settle();
  }

  await storePairedDevices(dependencies, relay, pairedDeviceIds);
  await prepare?.({ dependencies, relay });
  await launch();

  return {
    dependencies,
    relay,
    settle,
    async advanceTime(durationMs) {
      const endTime = clock.getTime() + durationMs;
      let hasFiredTimer = true;
      await settle();
      while (hasFiredTimer) {
        await driver.runStep(async () => {
          hasFiredTimer = clock.fireNextTimer(endTime);
        });
        await settle();
      }
      clock.advance(endTime - clock.getTime());
    },
    async waitForDebounce() {
      await driver.runStep(() => new Promise(resolve => setTimeout(resolve, DEBOUNCE_MS + 20)));
      await settle();
    },
    async setForeground(isForeground) {
      await driver.runStep(async () => dependencies.appStateMonitor.setForeground(isForeground));
      await settle();
    },
    async relaunch({ downtimeMs = 0 } = {}) {
      driver.kill();
      await relay.waitForIdle();
      clock.advance(downtimeMs);
      await launch();
    },
    getSentCommands: type =>
      relay.receivedCommands.filter(command => type === undefined || command.type === type),
  };
}
