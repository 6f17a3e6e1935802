const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders = ['app', 'src', 'node_modules'].map((directoryName) =>
  path.resolve(__dirname, '..', directoryName),
);

module.exports = config;
