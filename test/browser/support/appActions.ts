import type { Locator, Page } from '@playwright/test';

import { TEST_DEVICE_IDS } from '../../../dev/mock-relay/testDevices';
import type { PhoneSettings } from '../../../dev/preview/previewControls';

/** On a cold cache, the first request waits for Vite to bundle the dependencies. */
const START_TIMEOUT_MS = 100_000;

export interface PairingOptions {
  deviceId?: string;
  nickname?: string;
}

export function getPreviewUrl(relayUrl: string, settings: Partial<PhoneSettings> = {}): string {
  const parameters = new URLSearchParams({ relay: relayUrl, ...settings });
  return `${process.env.PREVIEW_URL}?${parameters}`;
}

/** Resolves once the app has rendered its first screen. */
export async function openApp(
  page: Page,
  relayUrl: string,
  settings?: Partial<PhoneSettings>,
): Promise<void> {
  await page.goto(getPreviewUrl(relayUrl, settings), { timeout: START_TIMEOUT_MS });
  const failureMessage = page.getByText('The preview failed to start');
  await page.getByRole('button').or(failureMessage).first().waitFor({ timeout: START_TIMEOUT_MS });
  if (await failureMessage.isVisible()) {
    throw new Error(await failureMessage.innerText());
  }
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** A sheet covers the centre of its backdrop, but never the corner. */
export function closeSheet(page: Page): Promise<void> {
  return getButton(page, 'Close').click({ position: { x: 8, y: 8 } });
}

async function submitDeviceId(page: Page, options: PairingOptions): Promise<void> {
  const { deviceId = TEST_DEVICE_IDS.normal, nickname = 'Office' } = options;
  await page.getByRole('textbox', { name: 'Device ID' }).fill(deviceId);
  await page.getByRole('textbox', { name: 'Nickname' }).fill(nickname);
  await getButton(page, 'Add device').last().click();
  await getButton(page, /^Switch device/).waitFor();
  await page.getByText('Online', { exact: true }).filter({ visible: true }).first().waitFor();
}

/** Pairs a display from Welcome and resolves on its Home screen. */
export async function pairDevice(page: Page, options: PairingOptions = {}): Promise<void> {
  await getButton(page, 'Enter ID').click();
  await submitDeviceId(page, options);
}

/** Pairs a display from the Home screen of another, and resolves on the new Home screen. */
export async function pairAnotherDevice(page: Page, options: PairingOptions): Promise<void> {
  await getButton(page, /^Switch device/).click();
  await getButton(page, 'Add another device').click();
  await page.getByRole('tab', { name: 'Enter ID' }).click();
  await submitDeviceId(page, options);
}

export function setPhoneSettings(page: Page, settings: Partial<PhoneSettings>): Promise<void> {
  return page.evaluate(changes => window.previewControls.settings.setState(changes), settings);
}

export function scanCode(page: Page, text: string): Promise<void> {
  return page.evaluate(code => window.previewControls.scanCode(code), text);
}

/** Runs `openPicker`, then answers the image picker with a file. */
export async function pickImage(
  page: Page,
  openPicker: () => Promise<void>,
  file: { name: string; bytes: Uint8Array },
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles({
    name: file.name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(file.bytes),
  });
}
