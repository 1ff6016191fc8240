const resolveWithWorklets = require('react-native-worklets/jest/resolver');

const PACKAGES_RESOLVED_FROM_SOURCE = /^(react-native-gesture-handler|@gorhom\/bottom-sheet)/;

/** Prefers the `react-native` manifest field over `main`, as Metro does. */
function preferReactNativeField(manifest) {
  const entryPoint = manifest['react-native'];
  return typeof entryPoint === 'string' ? { ...manifest, main: entryPoint } : manifest;
}

module.exports = function resolveModule(request, options) {
  return resolveWithWorklets(
    request,
    PACKAGES_RESOLVED_FROM_SOURCE.test(request)
      ? { ...options, packageFilter: preferReactNativeField }
      : options,
  );
};
