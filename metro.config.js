const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const { GLOWSIGN_RELAY_URL, RELAY_PORT } = process.env;

function assertSecureRelayUrl(relayUrl = '') {
  if (!/^wss:\/\/\S+$/.test(relayUrl) || !URL.canParse(relayUrl)) {
    throw new Error(
      `A release bundle requires GLOWSIGN_RELAY_URL to be a wss:// URL; received "${relayUrl}". ` +
        'See docs/release.md.',
    );
  }
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines these into src/config/buildSettings.ts, and Metro's cache key omits the environment.
  cacheVersion: JSON.stringify({ GLOWSIGN_RELAY_URL, RELAY_PORT }),
  transformer: {
    // Metro calls this before it builds a bundle, whether or not its modules are cached.
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) {
        assertSecureRelayUrl(GLOWSIGN_RELAY_URL);
      }
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});
