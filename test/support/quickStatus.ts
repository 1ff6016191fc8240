import { act, fireEvent, screen } from '@testing-library/react-native';
import { getButton, pressButton } from './actions';
import { DEVICE_ID } from './display';
import { decodePng, getPixelColor } from './images/decodeImages';
import type { AppHarness } from './renderApp';

export function getDisplayedColor(
  { relay }: AppHarness,
  deviceId: string = DEVICE_ID,
): string | null {
  return getPixelColor(decodePng(relay.getDisplay(deviceId).getDisplayedFile()!.bytes), 2, 2);
}

export async function waitUntilDisplayed(app: AppHarness, name: string): Promise<void> {
  await screen.findByRole('button', { name, selected: true, busy: false });
  await app.settle();
}

export async function tapStatus(app: AppHarness, name: string): Promise<void> {
  await pressButton(name);
  await waitUntilDisplayed(app, name);
}

export async function longPressStatus(name: string): Promise<void> {
  await act(async () => fireEvent(getButton(name), 'longPress'));
}
