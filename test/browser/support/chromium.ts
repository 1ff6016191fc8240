import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name => directories.map(directory => path.join(directory, name)));
  const executablePath = candidates.find(candidate => existsSync(candidate));
  if (executablePath === undefined) {
    throw new Error('Chromium was not found. Add it to PATH, or set CHROMIUM_PATH to its path.');
  }
  return executablePath;
}

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ['--disable-background-networking', '--disable-component-update', '--no-proxy-server'],
} satisfies LaunchOptions;

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
} satisfies BrowserContextOptions;
