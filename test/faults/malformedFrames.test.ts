import fc from 'fast-check';

import { DEVICE_IDS, startSimulation, type Simulation } from './support/simulation';

const [DEVICE_ID] = DEVICE_IDS;

let simulation: Simulation;

beforeEach(async () => {
  simulation = await startSimulation();
});

afterEach(async () => {
  await simulation.dispose();
  jest.useRealTimers();
});

function createStateFrame(changes: object, deviceId: string = DEVICE_ID): string {
  const data = {
    ...simulation.relay.getDisplay(DEVICE_ID).getState(),
    ledBrightness: 1,
    ...changes,
  };
  return JSON.stringify({ deviceId, event: 'state', data });
}

async function assertFramesAreIgnored(frames: fc.Arbitrary<string>): Promise<void> {
  const { dependencies, relay, runtime } = simulation;
  const entriesBefore = new Map(dependencies.keyValueStore.entries);
  await fc.assert(
    fc.asyncProperty(frames, async frame => {
      relay.sendRawFrame(frame);
      await jest.advanceTimersByTimeAsync(25);

      expect(dependencies.keyValueStore.entries).toEqual(entriesBefore);
      expect(runtime.availability.getAvailability(DEVICE_ID)).toBe('online');
    }),
    { numRuns: 200 },
  );
}

test('arbitrary text and JSON change nothing', () =>
  assertFramesAreIgnored(fc.oneof(fc.string({ unit: 'binary' }), fc.json())));

test('a truncated state changes nothing', () => {
  const frame = createStateFrame({});
  return assertFramesAreIgnored(fc.nat(frame.length - 1).map(length => frame.slice(0, length)));
});

test('a state with one field of the wrong type changes nothing', () => {
  const fields = Object.keys(simulation.relay.getDisplay(DEVICE_ID).getState());
  return assertFramesAreIgnored(
    fc
      .tuple(fc.constantFrom(...fields), fc.array(fc.jsonValue()))
      .map(([field, value]) => createStateFrame({ [field]: value })),
  );
});

test('a state for a device that is not paired changes nothing', () =>
  assertFramesAreIgnored(
    fc
      .oneof(fc.string(), fc.constantFrom('__proto__', 'constructor', 'app'))
      .map(deviceId => createStateFrame({}, deviceId)),
  ));

test('a reply to an unknown command changes nothing', () =>
  assertFramesAreIgnored(
    fc
      .record({
        commandId: fc.string(),
        status: fc.constantFrom('ok', 'error'),
        data: fc.jsonValue(),
      })
      .map(reply => JSON.stringify(reply)),
  ));
