import type { BuildSettings } from './buildSettings';

const DEFAULT_MOCK_RELAY_PORT = '8787';
const HTTP_HOST_PATTERN = /^https?:\/\/(\[[^\]]+\]|[^:/]+)/;

/**
 * Without `settings.relayUrl`, which metro.config.js requires of a release bundle, the result is
 * the mock relay on the host that served `bundleUrl`. That host is reachable from a simulator
 * (localhost), an Android emulator (10.0.2.2) and a phone on the LAN alike.
 */
export function resolveRelayUrl(settings: BuildSettings, bundleUrl: string): string {
  if (settings.relayUrl) {
    return settings.relayUrl;
  }
  const host = HTTP_HOST_PATTERN.exec(bundleUrl)?.[1] ?? 'localhost';
  return `ws://${host}:${settings.mockRelayPort || DEFAULT_MOCK_RELAY_PORT}`;
}
