import fc from 'fast-check';

import type { DeviceState } from '../../src/contracts/deviceState';
import type { CommandFrame } from '../../src/contracts/frames';
import { getCurrentRun } from '../../src/domain/timer/syncState';
import { selectTimer } from '../../src/stores/timer/timerState';
import { DEVICE_IDS, startSimulation, type Simulation } from './support/simulation';
import { runStepsAndRecover, stepSequences } from './support/steps';

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 25);

/** `check` sets up its observations, calls `runSteps` and asserts on the outcome. */
function assertForAllSequences(
  check: (simulation: Simulation, runSteps: () => Promise<void>) => Promise<void>,
): Promise<void> {
  return fc.assert(
    fc.asyncProperty(stepSequences, async steps => {
      const simulation = await startSimulation();
      try {
        await check(simulation, () => runStepsAndRecover(simulation, steps));
      } finally {
        await simulation.dispose();
      }
    }),
    { numRuns: RUN_COUNT },
  );
}

beforeEach(() => {
  // Fixes the backoff jitter, so that a counterexample can be replayed.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('every command ends in exactly one final state', () =>
  assertForAllSequences(async ({ runtime }, runSteps) => {
    const { sendCommand } = runtime.relay;
    const resultCounts: number[] = [];
    runtime.relay.sendCommand = (deviceId, type, payload, onResult) => {
      const index = resultCounts.push(0) - 1;
      return sendCommand(deviceId, type, payload, result => {
        resultCounts[index]! += 1;
        onResult?.(result);
      });
    };

    await runSteps();

    expect(resultCounts.filter(count => count !== 1)).toEqual([]);
  }));

test('nothing but hello is sent to a device that is offline', () =>
  assertForAllSequences(async ({ network, runtime }, runSteps) => {
    const typesSentOffline: string[] = [];
    network.onSend = text => {
      const { deviceId, type }: CommandFrame = JSON.parse(text);
      const availability = runtime.availability.getAvailability(deviceId);
      if (type !== 'hello' && availability !== 'online' && availability !== 'updating') {
        typesSentOffline.push(type);
      }
    };

    await runSteps();

    expect(typesSentOffline).toEqual([]);
  }));

test('the UI ends equal to the device', () =>
  assertForAllSequences(async ({ relay, runtime }, runSteps) => {
    await runSteps();

    for (const deviceId of DEVICE_IDS) {
      const wireState: DeviceState = JSON.parse(
        JSON.stringify(relay.getDisplay(deviceId).getState()),
      );
      const { online, timerState, ...deviceState } = wireState;
      expect(runtime.availability.getAvailability(deviceId) === 'online').toBe(online);
      expect(runtime.controls.getDeviceState(deviceId)).toMatchObject(deviceState);
      expect(runtime.designs.sender.store.getState().sends[deviceId]?.status).not.toBe('sending');
      const timer = selectTimer(runtime.timer.store.getState(), deviceId);
      const run = getCurrentRun(timer, Date.now()) ?? timer.foreignRun;
      expect(run?.runId).toBe(timerState?.runId);
    }
  }));

test('no timer, listener or socket outlives the runtime', () =>
  assertForAllSequences(async ({ dependencies, dispose, network }, runSteps) => {
    await runSteps();

    await dispose();

    expect({
      timers: jest.getTimerCount(),
      appStateListeners: dependencies.appStateMonitor.getListenerCount(),
      networkListeners: dependencies.networkMonitor.getListenerCount(),
      sockets: network.getOpenSocketCount(),
    }).toEqual({ timers: 0, appStateListeners: 0, networkListeners: 0, sockets: 0 });
  }));
