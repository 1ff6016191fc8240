import { once } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';

import { createSolidLedState } from '../../src/domain/ledState';
import type { StoredFile } from './display/fileStorage';
import type { DisplaySeed } from './display/simulatedDisplay';
import { createLandscapePng, NIGHT_COLORS, SUNSET_COLORS } from './sample-files/landscapePng';
import { createOnAirGif } from './sample-files/onAirGif';
import { TEST_DEVICE_IDS, TEST_FIRMWARE_VERSIONS } from './testDevices';

const STORAGE_TOTAL_BYTES = 8 * 1024 * 1024;
const FONTS_FILE_BYTES = 1_200_000;
const NEARLY_FULL_FREE_BYTES = 512;
const { outdated: OUTDATED_FIRMWARE, latest: LATEST_FIRMWARE } = TEST_FIRMWARE_VERSIONS;
const BRIGHTNESS = { ledBrightness: 70, screenBrightness: 80 };

/** Displays replace files and never modify their bytes, so all relays can share these. */
const getSampleFiles = once(
  (): Record<'normal' | 'nearlyFull' | 'firmwareUpdate', StoredFile[]> => {
    const fonts: StoredFile = {
      name: 'fonts.bin',
      kind: 'other',
      bytes: Buffer.alloc(FONTS_FILE_BYTES),
    };
    const normal: StoredFile[] = [
      { name: 'sunset.png', kind: 'image', bytes: createLandscapePng(SUNSET_COLORS) },
      { name: 'on-air.gif', kind: 'gif', bytes: createOnAirGif() },
      fonts,
    ];
    const nearlyFull: StoredFile[] = [
      ...normal,
      { name: 'night.png', kind: 'image', bytes: createLandscapePng(NIGHT_COLORS) },
    ];
    const usedBytes = sumBy(nearlyFull, file => file.bytes.length);
    const backupBytes = Buffer.alloc(STORAGE_TOTAL_BYTES - usedBytes - NEARLY_FULL_FREE_BYTES);
    nearlyFull.push({ name: 'backup.bin', kind: 'other', bytes: backupBytes });
    return { normal, nearlyFull, firmwareUpdate: [fonts] };
  },
);

export function createDisplaySeeds(): DisplaySeed[] {
  const files = getSampleFiles();
  return [
    {
      deviceId: TEST_DEVICE_IDS.normal,
      serial: 'GS-2410-00817',
      versions: { firmware: LATEST_FIRMWARE, latestFirmware: LATEST_FIRMWARE },
      storageTotal: STORAGE_TOTAL_BYTES,
      files: files.normal,
      output: {
        ...BRIGHTNESS,
        activeMode: 'design',
        ledState: createSolidLedState({ h: 210, s: 90, v: 100 }),
        screenContent: { type: 'file', name: 'sunset.png' },
      },
    },
    {
      deviceId: TEST_DEVICE_IDS.nearlyFull,
      serial: 'GS-2406-00352',
      versions: { firmware: LATEST_FIRMWARE, latestFirmware: LATEST_FIRMWARE },
      storageTotal: STORAGE_TOTAL_BYTES,
      files: files.nearlyFull,
      output: {
        ...BRIGHTNESS,
        activeMode: 'design',
        ledState: createSolidLedState({ h: 0, s: 100, v: 100 }),
        screenContent: { type: 'file', name: 'on-air.gif' },
      },
    },
    {
      deviceId: TEST_DEVICE_IDS.firmwareUpdate,
      serial: 'GS-2311-00094',
      versions: { firmware: OUTDATED_FIRMWARE, latestFirmware: LATEST_FIRMWARE },
      storageTotal: STORAGE_TOTAL_BYTES,
      files: files.firmwareUpdate,
      output: {
        ...BRIGHTNESS,
        activeMode: 'solid',
        ledState: createSolidLedState({ h: 145, s: 85, v: 100 }),
        screenContent: { type: 'blank' },
      },
    },
  ];
}
