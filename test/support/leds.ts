import type { SimulatedDisplay } from '../../dev/mock-relay/display/simulatedDisplay';
import { pressButton } from './actions';
import { getDisplay } from './display';
import { type AppHarness, renderApp } from './renderApp';

export type LedsHarness = AppHarness & { display: SimulatedDisplay };

/** The display starts with hue 210, saturation 90, value 100 and brightness 70. */
export async function openLeds(): Promise<LedsHarness> {
  const app = await renderApp();
  await pressButton(/^LEDs/);
  return { ...app, display: getDisplay(app) };
}
