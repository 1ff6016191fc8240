/** The `relay` URL parameter, or else the mock relay that `npm run dev` starts on this host. */
export function getRelayUrl(): string {
  const { search, hostname } = window.location;
  const relayUrl =
    new URLSearchParams(search).get('relay') ??
    `ws://${hostname}:${import.meta.env.VITE_RELAY_PORT ?? 8787}`;
  if (!/^wss?:\/\/./.test(relayUrl)) {
    throw new Error(`The relay parameter is "${relayUrl}"; expected a ws:// or wss:// URL.`);
  }
  return relayUrl;
}
