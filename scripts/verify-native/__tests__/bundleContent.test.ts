import { TEST_DEVICE_IDS } from '../../../dev/mock-relay/testDevices';
import { PLACEHOLDER_RELAY_URL } from '../../releaseBundle';
import { checkBundleContent, checkLicenses } from '../bundleContent';

const cleanBundle = {
  code: `relayUrl = "${PLACEHOLDER_RELAY_URL}"`,
  modulePaths: ['index.js', 'src/App.tsx', 'node_modules/zod/v4/core/core.cjs'],
};

it('accepts a bundle of app code and libraries', () => {
  expect(checkBundleContent(cleanBundle)).toEqual([]);
});

it.each([
  'dev/mock-relay/testDevices.ts',
  'test/fakes/fakeClock.ts',
  'src/domain/__tests__/fixtures.ts',
  'node_modules/react-native-web/dist/index.js',
])('reports the module %s', modulePath => {
  expect(checkBundleContent({ ...cleanBundle, modulePaths: [modulePath] })).toEqual([
    `The bundle contains ${modulePath}.`,
  ]);
});

it('reports a test device ID written in lower-case groups', () => {
  const groupedId = TEST_DEVICE_IDS.normal.toLowerCase().replace(/.{4}/g, '$&-');
  expect(checkBundleContent({ ...cleanBundle, code: cleanBundle.code + groupedId })).toEqual([
    'The bundle contains TEST_DEVICE_IDS.normal.',
  ]);
});

it('reports a bundle without the relay URL', () => {
  expect(checkBundleContent({ ...cleanBundle, code: '' })).toEqual([
    'GLOWSIGN_RELAY_URL was not inlined.',
  ]);
});

it('reports a nested package that has no licence entry', () => {
  const modulePaths = ['node_modules/zod/node_modules/@scope/unlisted/index.js'];
  expect(checkLicenses({ ...cleanBundle, modulePaths })).toEqual([
    expect.stringMatching(/^@scope\/unlisted has no licence entry/),
  ]);
});
