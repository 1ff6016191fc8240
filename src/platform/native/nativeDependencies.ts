import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { TFunction } from 'i18next';
import { Linking, NativeModules } from 'react-native';

import { buildSettings } from '../../config/buildSettings';
import { resolveRelayUrl } from '../../config/relayUrl';
import type { AppDependencies } from '../appDependencies';
import { systemClock } from '../clock';
import { nativeAppStateMonitor } from './appStateMonitor';
import { nativeAssetReader } from './assetReader';
import { createNativeDateTimePicker } from './dateTimePicker';
import { nativeFileStore } from './fileStore';
import { nativeHaptics } from './haptics';
import { nativeImagePicker } from './imagePicker';
import { nativeImageResizer } from './imageResizer';
import { nativeLocaleProvider } from './localeProvider';
import { createNativeNetworkMonitor } from './networkMonitor';
import type { NotificationPresses } from './notificationPresses';
import { createNativeNotifier } from './notifier';
import { nativeQrScanner } from './qrScanner';

// These are file names on the phone: renaming one orphans the user's data.
const RECORDS_DATABASE_NAME = 'records';
const PERMISSIONS_DATABASE_NAME = 'permissions';

export function createNativeDependencies(
  notificationPresses: NotificationPresses,
  translate: TFunction<'system'>,
): AppDependencies {
  const bundleUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
  return {
    relayUrl: resolveRelayUrl(buildSettings, bundleUrl),
    appStateMonitor: nativeAppStateMonitor,
    assetReader: nativeAssetReader,
    clock: systemClock,
    dateTimePicker: createNativeDateTimePicker(),
    fileStore: nativeFileStore,
    haptics: nativeHaptics,
    imagePicker: nativeImagePicker,
    imageResizer: nativeImageResizer,
    keyValueStore: createAsyncStorage(RECORDS_DATABASE_NAME),
    localeProvider: nativeLocaleProvider,
    networkMonitor: createNativeNetworkMonitor(),
    notifier: createNativeNotifier({
      clock: systemClock,
      permissionStore: createAsyncStorage(PERMISSIONS_DATABASE_NAME),
      presses: notificationPresses,
      translate,
    }),
    qrScanner: nativeQrScanner,
    systemSettings: { openAppSettings: () => Linking.openSettings() },
  };
}
