import fc from 'fast-check';

import {
  getAvailableVersion,
  NO_FIRMWARE_UPDATE,
  reduceFirmwareUpdate,
  type FirmwareInput,
  type FirmwareUpdate,
} from '../firmware';

function createStateInput(firmware: string, firmwareProgress: number | null): FirmwareInput {
  return { type: 'onlineState', state: { firmware, latestFirmware: '2.0.0', firmwareProgress } };
}

function reduceInputs(inputs: FirmwareInput[]): FirmwareUpdate {
  return inputs.reduce(reduceFirmwareUpdate, NO_FIRMWARE_UPDATE);
}

const REQUESTED: FirmwareInput = { type: 'requested', targetVersion: '2.0.0' };
const ACKED: FirmwareInput = {
  type: 'commandSettled',
  result: { status: 'acked', data: undefined },
};
const TIMED_OUT: FirmwareInput = { type: 'commandSettled', result: { status: 'timedOut' } };
const STALLED: FirmwareInput = { type: 'stalled' };

describe('getAvailableVersion', () => {
  test.each([
    ['1.9', '1.10', '1.10'],
    ['v1.9.2', '1.10.0', '1.10.0'],
    ['1.10', '1.9', null],
    ['2.0', '2.0.0', null],
    ['1.0.0', null, null],
    ['1.0.0', 'latest', null],
    ['unknown', '2.0.0', null],
  ])('firmware %s with latest %s offers %s', (firmware, latestFirmware, expected) => {
    expect(getAvailableVersion({ firmware, latestFirmware, firmwareProgress: null })).toBe(
      expected,
    );
  });
});

describe('reduceFirmwareUpdate', () => {
  test('a state with the old version before the ack is not a failure', () => {
    expect(reduceInputs([REQUESTED, createStateInput('1.0.0', null)]).status).toBe('requesting');
  });

  test('an update whose ack was lost is running once a state shows progress', () => {
    expect(reduceInputs([REQUESTED, TIMED_OUT, createStateInput('1.0.0', 10)]).status).toBe(
      'running',
    );
  });

  test('an update that was started on the desktop is tracked', () => {
    const inputs = [createStateInput('1.0.0', 50), createStateInput('2.0.0', null)];

    expect(reduceInputs(inputs)).toEqual({ status: 'succeeded', targetVersion: '2.0.0' });
  });

  test('a stalled update is not locked again by the same progress', () => {
    const stalledState = createStateInput('1.0.0', 40);

    expect(reduceInputs([REQUESTED, ACKED, stalledState, STALLED, stalledState]).status).toBe(
      'failed',
    );
  });

  const oldVersionInputs = fc.array(
    fc.oneof(
      fc.constantFrom(REQUESTED, ACKED, TIMED_OUT, STALLED),
      fc.option(fc.nat(100)).map(percent => createStateInput('1.0.0', percent)),
      fc.record({
        type: fc.constant('progress'),
        progress: fc.record({
          operation: fc.constant('firmware'),
          status: fc.constantFrom('running', 'completed', 'failed'),
          percent: fc.nat(100),
        }),
      }),
    ),
  );

  test('never reports success while the device has the old version', () => {
    fc.assert(fc.property(oldVersionInputs, inputs => reduceInputs(inputs).status !== 'succeeded'));
  });

  test('a state without progress always releases the lock', () => {
    fc.assert(
      fc.property(oldVersionInputs, fc.constantFrom('1.0.0', '2.0.0'), (inputs, firmware) => {
        return reduceInputs([...inputs, createStateInput(firmware, null)]).status !== 'running';
      }),
    );
  });
});
