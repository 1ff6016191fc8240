import type { AppDependencies } from '../../../src/platform/appDependencies';
import { systemClock } from '../../../src/platform/clock';
import { getRelayUrl } from '../getRelayUrl';
import type { PreviewControls } from '../previewControls';
import { assetReader } from './assetReader';
import { dateTimePicker } from './dateTimePicker';
import { createFileStore } from './fileStore';
import { imagePicker } from './imagePicker';
import { imageResizer } from './imageResizer';
import { createKeyValueStore } from './keyValueStore';
import { localeProvider } from './localeProvider';
import { createAppStateMonitor, createNetworkMonitor } from './monitors';
import { createNotifier } from './notifier';
import { createQrScanner } from './qrScanner';
import type { SystemUiStore } from './systemUiStore';

export async function createPreviewDependencies(
  controls: PreviewControls,
  systemUi: SystemUiStore,
): Promise<AppDependencies> {
  return {
    relayUrl: getRelayUrl(),
    appStateMonitor: createAppStateMonitor(controls),
    assetReader,
    clock: systemClock,
    dateTimePicker,
    fileStore: await createFileStore(),
    haptics: { triggerSelection: () => {} },
    imagePicker,
    imageResizer,
    keyValueStore: createKeyValueStore(controls),
    localeProvider,
    networkMonitor: createNetworkMonitor(controls),
    notifier: createNotifier(controls, systemUi),
    qrScanner: createQrScanner(controls),
    systemSettings: { openAppSettings: systemUi.getState().openSettings },
  };
}
