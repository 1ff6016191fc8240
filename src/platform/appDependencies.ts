import type { AppStateMonitor } from './appStateMonitor';
import type { AssetReader } from './assetReader';
import type { Clock } from './clock';
import type { DateTimePicker } from './dateTimePicker';
import type { FileStore } from './fileStore';
import type { Haptics } from './haptics';
import type { ImagePicker } from './imagePicker';
import type { ImageResizer } from './imageResizer';
import type { KeyValueStore } from './keyValueStore';
import type { LocaleProvider } from './localeProvider';
import type { NetworkMonitor } from './networkMonitor';
import type { Notifier } from './notifier';
import type { QrScanner } from './qrScanner';
import type { SystemSettings } from './systemSettings';

/** Everything that differs between the phone, the browser preview and the tests. */
export interface AppDependencies {
  relayUrl: string;
  appStateMonitor: AppStateMonitor;
  assetReader: AssetReader;
  clock: Clock;
  dateTimePicker: DateTimePicker;
  fileStore: FileStore;
  haptics: Haptics;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  keyValueStore: KeyValueStore;
  localeProvider: LocaleProvider;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  qrScanner: QrScanner;
  systemSettings: SystemSettings;
}
