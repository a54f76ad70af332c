const { getDefaultConfig } = require('expo/metro-config');
const releaseConfig = require('../metro.config.cjs');

const config = getDefaultConfig(__dirname);
config.watchFolders = [releaseConfig.projectRoot];
config.resolver.blockList = releaseConfig.resolver.blockList;

module.exports = config;
