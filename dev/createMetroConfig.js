const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config');

/** The production configuration for an Expo root under dev/, which also watches the repository. */
module.exports = projectRoot => {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
  config.watchFolders = [path.resolve(__dirname, '..')];
  return config;
};
