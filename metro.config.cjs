const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Paper loads this icon font if it can. The app gives it Ionicons instead.
config.resolver.blockList = [config.resolver.blockList, /MaterialCommunityIcons/].flat();

module.exports = config;
