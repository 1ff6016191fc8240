import { resolveRelayUrl } from '../relayUrl';

const NO_SETTINGS = { relayUrl: undefined, mockRelayPort: undefined };
const SIMULATOR_BUNDLE_URL = 'http://localhost:8081/index.bundle?platform=ios';

it('prefers the configured URL', () => {
  const settings = { ...NO_SETTINGS, relayUrl: 'wss://relay.invalid/v1' };
  expect(resolveRelayUrl(settings, SIMULATOR_BUNDLE_URL)).toBe('wss://relay.invalid/v1');
});

it.each([
  [SIMULATOR_BUNDLE_URL, 'ws://localhost:8787'],
  ['http://10.0.2.2:8081/index.bundle?platform=android', 'ws://10.0.2.2:8787'],
  ['http://192.168.1.20:9000/index.bundle', 'ws://192.168.1.20:8787'],
  ['http://[::1]:8081/index.bundle', 'ws://[::1]:8787'],
  ['file:///Glowsign.app/main.jsbundle', 'ws://localhost:8787'],
])('maps the bundle URL %s to %s', (bundleUrl, expectedUrl) => {
  expect(resolveRelayUrl(NO_SETTINGS, bundleUrl)).toBe(expectedUrl);
});

it('uses the configured mock relay port', () => {
  const settings = { ...NO_SETTINGS, mockRelayPort: '9100' };
  expect(resolveRelayUrl(settings, SIMULATOR_BUNDLE_URL)).toBe('ws://localhost:9100');
});

it('treats empty settings as unset', () => {
  const settings = { relayUrl: '', mockRelayPort: '' };
  expect(resolveRelayUrl(settings, SIMULATOR_BUNDLE_URL)).toBe('ws://localhost:8787');
});
