import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import licenses from '../../src/assets/licenses.json';
import {
  buildReleaseBundle,
  getPackageName,
  listPackageDirectories,
  PLACEHOLDER_RELAY_URL,
  type ReleaseBundle,
} from '../releaseBundle';

type BundleContent = Pick<ReleaseBundle, 'code' | 'modulePaths'>;

const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|test|scripts)\/|^src\/.*__tests__\/|node_modules\/react-native-web\//;

export function checkBundleContent({ code, modulePaths }: BundleContent): string[] {
  // An ID can be written in lower case or in groups.
  const normalizedCode = code.replace(/[- ]/g, '').toUpperCase();
  return [
    ...modulePaths
      .filter(modulePath => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
      .map(modulePath => `The bundle contains ${modulePath}.`),
    ...Object.entries(TEST_DEVICE_IDS)
      .filter(([, deviceId]) => normalizedCode.includes(deviceId))
      .map(([name]) => `The bundle contains TEST_DEVICE_IDS.${name}.`),
    ...(code.includes(PLACEHOLDER_RELAY_URL) ? [] : ['GLOWSIGN_RELAY_URL was not inlined.']),
  ];
}

export function checkLicenses({ modulePaths }: BundleContent): string[] {
  return listPackageDirectories(modulePaths)
    .map(getPackageName)
    .filter(name => !licenses.some(entry => entry.name === name))
    .map(name => `${name} has no licence entry. Run \`npm run generate:licenses\`.`);
}

export async function checkInsecureRelayRejected(outputDirectory: string): Promise<string[]> {
  try {
    await buildReleaseBundle('ios', outputDirectory, PLACEHOLDER_RELAY_URL.replace('wss', 'ws'));
  } catch (error) {
    if (String(error).includes('requires GLOWSIGN_RELAY_URL')) {
      return [];
    }
    throw error;
  }
  return ['Metro built a release bundle with a ws:// URL.'];
}
