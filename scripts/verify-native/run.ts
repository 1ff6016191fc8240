/** Checks the phone builds as far as is possible without Xcode or the Android SDK. */
import { buildReleaseBundle, type PlatformName, PLATFORMS } from '../releaseBundle';
import { withTemporaryDirectory } from '../temporaryDirectory';
import {
  checkAndroidPermissions,
  checkAndroidResources,
  checkFrescoVersion,
} from './androidProject';
import { checkBundleContent, checkInsecureRelayRejected, checkLicenses } from './bundleContent';
import { checkHermesGlobals } from './hermesGlobals';
import { checkIosFonts, checkIosReferences, checkIosVersion } from './iosProject';
import { checkAutolinking, checkCodegen, checkHermesCompilation, checkPatches } from './toolchain';

/** Returns one message for each problem, or throws. */
type Check = () => string[] | Promise<string[]>;

async function runCheck(name: string, check: Check): Promise<void> {
  let problems: string[];
  try {
    problems = await check();
  } catch (error) {
    problems = [error instanceof Error ? error.message : String(error)];
  }
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${name}`);
  for (const problem of problems) {
    console.log(`       ${problem}`);
    process.exitCode = 1;
  }
}

async function verifyPlatform(platform: PlatformName, outputDirectory: string): Promise<void> {
  await runCheck(`${platform}: codegen succeeds`, () => checkCodegen(platform, outputDirectory));
  const bundle = await buildReleaseBundle(platform, outputDirectory);
  await Promise.all([
    runCheck(`${platform}: release bundle compiles with hermesc`, () =>
      checkHermesCompilation(bundle),
    ),
    runCheck(`${platform}: bundle has no development code`, () => checkBundleContent(bundle)),
    runCheck(`${platform}: bundle uses no global that Hermes lacks`, () =>
      checkHermesGlobals(bundle),
    ),
    runCheck(`${platform}: bundled packages have licence notices`, () => checkLicenses(bundle)),
  ]);
}

async function verifyNative(outputDirectory: string): Promise<void> {
  await runCheck('patches are applied', checkPatches);
  await runCheck('native libraries are autolinked', checkAutolinking);
  await runCheck('ios: referenced files exist', checkIosReferences);
  await runCheck('ios: fonts are linked', checkIosFonts);
  await runCheck('ios: version equals package.json', checkIosVersion);
  await runCheck('android: referenced resources exist', checkAndroidResources);
  await runCheck('android: merged permissions are reviewed', checkAndroidPermissions);
  await runCheck("android: GIF decoder matches React Native's Fresco", checkFrescoVersion);
  await runCheck('release bundle requires a wss:// relay URL', () =>
    checkInsecureRelayRejected(outputDirectory),
  );
  for (const platform of PLATFORMS) {
    await verifyPlatform(platform, outputDirectory);
  }
}

withTemporaryDirectory(verifyNative).catch((error: Error) => {
  console.error(`FAIL ${error.message}`);
  process.exitCode = 1;
});
