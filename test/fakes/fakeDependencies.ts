import type { AppDependencies } from '../../src/platform/appDependencies';
import type { LocaleProvider } from '../../src/platform/localeProvider';
import { createFakeAssetReader } from './fakeAssetReader';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeDateTimePicker } from './fakeDateTimePicker';
import { createFakeFileStore, type FakeFileStore } from './fakeFileStore';
import { createFakeImagePicker } from './fakeImagePicker';
import { createFakeImageResizer } from './fakeImageResizer';
import { createFakeKeyValueStore } from './fakeKeyValueStore';
import { createFakeAppStateMonitor, createFakeNetworkMonitor } from './fakeMonitors';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeQrScanner } from './fakeQrScanner';

interface FakeDependencyOptions {
  relayUrl: string;
  clock?: FakeClock;
  fileStore?: FakeFileStore;
}

export type FakeDependencies = ReturnType<typeof createFakeDependencies>;

export function createFakeDependencies({
  relayUrl,
  clock = createFakeClock(),
  fileStore = createFakeFileStore(),
}: FakeDependencyOptions) {
  const localeProvider: LocaleProvider = {
    uses24HourClock: () => true,
    getTemperatureUnit: () => 'C',
    getCurrency: () => 'GBP',
  };
  return {
    relayUrl,
    appStateMonitor: createFakeAppStateMonitor(),
    assetReader: createFakeAssetReader(),
    clock,
    dateTimePicker: createFakeDateTimePicker(),
    fileStore,
    haptics: { triggerSelection: jest.fn() },
    imagePicker: createFakeImagePicker(fileStore),
    imageResizer: createFakeImageResizer(fileStore),
    keyValueStore: createFakeKeyValueStore(),
    localeProvider,
    networkMonitor: createFakeNetworkMonitor(),
    notifier: createFakeNotifier(clock),
    qrScanner: createFakeQrScanner(),
    systemSettings: { openAppSettings: jest.fn(async () => {}) },
  } satisfies AppDependencies;
}
