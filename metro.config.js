const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Neither directory holds app source, and crawling them slows the start.
config.resolver.blockList = [/\/\.venv\//, /\/\.cache\//];

module.exports = config;
