const { getDefaultConfig } = require('expo/metro-config');
const { bundleInjected } = require('./bundleInjected');

/** The phone and the browser share it, so that the tests run modules in the order a phone does. */
function metroConfig(projectRoot) {
  bundleInjected();
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    // A module runs when it is first used, not at launch.
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { metroConfig };
