const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The Python environment and the stored books hold many files, none of which the app imports.
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...['server', 'dev', 'storage'].map((name) => new RegExp(`^${path.join(__dirname, name)}/`)),
];

module.exports = config;
