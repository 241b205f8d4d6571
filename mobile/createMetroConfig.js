const { getDefaultConfig } = require('expo/metro-config');

/** Returns Expo's default configuration with inline requires, which evaluate a module at its first use. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
