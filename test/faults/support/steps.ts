import fc from 'fast-check';

import { PATTERNS } from '../../../src/domain/patterns/catalog';
import type { ReplyFault } from './faultyNetwork';
import { DEVICE_IDS, type Simulation } from './simulation';

export interface Step {
  /** Names the step in a counterexample. */
  toString(): string;
  run(simulation: Simulation): unknown;
}

function defineStep<Value>(
  name: string,
  values: fc.Arbitrary<Value>,
  run: (simulation: Simulation, deviceId: string, value: Value) => unknown,
): fc.Arbitrary<Step> {
  return fc.tuple(fc.constantFrom(...DEVICE_IDS), values).map(([deviceId, value]) => ({
    toString: () => `${name}(${deviceId}, ${JSON.stringify(value)})`,
    run: simulation => run(simulation, deviceId, value),
  }));
}

const hsv = fc.record({ h: fc.nat(359), s: fc.nat(100), v: fc.nat(100) });
const controlKey = fc.constantFrom('led', 'ledBrightness', 'screenBrightness');

const userSteps = [
  defineStep('pickColor', hsv, ({ runtime }, deviceId, color) =>
    runtime.controls.changeLedState(deviceId, { mode: 'solid', ...color, patternId: null }),
  ),
  defineStep(
    'pickPattern',
    fc.constantFrom(...PATTERNS.map(({ id }) => id)),
    ({ runtime }, deviceId, patternId) =>
      runtime.controls.changeLedState(deviceId, { mode: 'pattern', h: 0, s: 0, v: 100, patternId }),
  ),
  defineStep('dragBrightness', fc.nat(100), async ({ runtime: { controls } }, deviceId, value) => {
    controls.beginDrag(deviceId, 'ledBrightness');
    controls.changeBrightness(deviceId, 'ledBrightness', value);
    await jest.advanceTimersByTimeAsync(value * 5);
    controls.endDrag(deviceId, 'ledBrightness');
  }),
  defineStep('retry', controlKey, ({ runtime }, deviceId, key) =>
    runtime.controls.retry(deviceId, key),
  ),
  defineStep(
    'controlTimer',
    fc.constantFrom('start', 'pause', 'resume', 'skip', 'stop'),
    ({ runtime }, deviceId, control) => {
      // Not returned: the step must not wait for the reply.
      void runtime.timer.sendControl(deviceId, control);
    },
  ),
  defineStep('showStatus', fc.constantFrom('busy', 'free'), ({ runtime }, deviceId, contentId) => {
    void runtime.designs.sender.sendContent(deviceId, { contentId });
  }),
  defineStep('showPlugin', fc.boolean(), ({ runtime }, deviceId, format24) => {
    void runtime.plugins.showPlugin(deviceId, 'clockDigital', { format24 });
  }),
  defineStep('updateFirmware', fc.constant(null), ({ runtime }, deviceId) =>
    runtime.firmware.startUpdate(deviceId),
  ),
];

const replyFault = fc.oneof(
  fc.constantFrom<ReplyFault[]>('drop', 'duplicate'),
  fc.record({ delayMs: fc.nat(15_000) }),
);

const faultSteps = [
  defineStep(
    'faultReplies',
    fc.array(replyFault, { maxLength: 3 }),
    ({ network }, _deviceId, faults) => network.replyFaults.push(...faults),
  ),
  defineStep(
    'breakSocket',
    fc.constantFrom('dropConnections', 'muteConnections'),
    ({ relay }, _deviceId, fault) => relay[fault](),
  ),
  defineStep('suspendApp', fc.nat(90_000), async ({ dependencies }, _deviceId, durationMs) => {
    dependencies.appStateMonitor.setForeground(false);
    await jest.advanceTimersByTimeAsync(durationMs);
    dependencies.appStateMonitor.setForeground(true);
  }),
  defineStep('setNetwork', fc.boolean(), ({ dependencies }, _deviceId, isConnected) =>
    dependencies.networkMonitor.setConnected(isConnected),
  ),
  defineStep('setDeviceOnline', fc.boolean(), ({ relay }, deviceId, isOnline) =>
    relay.getDisplay(deviceId).setOnline(isOnline),
  ),
  defineStep('pickColorOnDesktop', hsv, ({ relay }, deviceId, color) =>
    relay.getDisplay(deviceId).setSolid(color),
  ),
];

const waitStep = defineStep(
  'wait',
  fc.oneof(fc.nat(400), fc.nat(12_000)),
  (_simulation, _deviceId, durationMs) => jest.advanceTimersByTimeAsync(durationMs),
);

export const stepSequences = fc.array(
  fc.oneof(
    { arbitrary: fc.oneof(...userSteps), weight: 4 },
    { arbitrary: fc.oneof(...faultSteps), weight: 2 },
    { arbitrary: waitStep, weight: 3 },
  ),
  { maxLength: 40, size: 'max' },
);

/** Runs `steps`, removes every fault and waits until all timeouts have passed. */
export async function runStepsAndRecover(simulation: Simulation, steps: Step[]): Promise<void> {
  for (const step of steps) {
    await step.run(simulation);
  }
  simulation.network.replyFaults.length = 0;
  simulation.dependencies.networkMonitor.setConnected(true);
  DEVICE_IDS.forEach(deviceId => simulation.relay.getDisplay(deviceId).setOnline(true));
  await jest.advanceTimersByTimeAsync(3 * 60_000);
}
