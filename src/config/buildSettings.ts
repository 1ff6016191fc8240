export interface BuildSettings {
  relayUrl: string | undefined;
  mockRelayPort: string | undefined;
}

/** Babel inlines the environment in this file only. Add each variable to metro.config.js too. */
export const buildSettings: BuildSettings = {
  relayUrl: process.env.GLOWSIGN_RELAY_URL,
  mockRelayPort: process.env.RELAY_PORT,
};
