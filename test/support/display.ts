import type { SimulatedDisplay } from '../../dev/mock-relay/display/simulatedDisplay';
import type { TimerRun } from '../../dev/mock-relay/display/timerRunner';
import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import type { Harness, HarnessOptions } from './harness';

/** The device that a harness pairs by default. */
export const DEVICE_ID = TEST_DEVICE_IDS.normal;

/** A timer run that another phone or the desktop app started. */
export const FOREIGN_RUN: TimerRun = {
  runId: 'another-phone',
  phase: 'work',
  remainingSec: 600,
  color: '#FF0000',
  scheduledPhases: [],
};

export function getDisplay({ relay }: Pick<Harness, 'relay'>): SimulatedDisplay {
  return relay.getDisplay(DEVICE_ID);
}

export function getDisplayedBytes(app: Harness): Buffer {
  return getDisplay(app).getDisplayedFile()!.bytes;
}

export async function setDisplayOffline(app: Harness): Promise<void> {
  getDisplay(app).setOnline(false);
  await app.settle();
}

/** Options that launch the app while the display shows `plugin`. */
export function createPluginOptions(
  plugin: string,
  settings: Record<string, unknown>,
): HarnessOptions {
  return { prepare: context => getDisplay(context).showPlugin(plugin, settings) };
}
