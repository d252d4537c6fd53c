const { getDefaultConfig } = require('expo/metro-config');

const { version } = require('./package.json');

const config = getDefaultConfig(__dirname);

// These are written into modules as they compile, so a module cached with other values must not be reused.
config.cacheVersion = JSON.stringify([version, process.env.EXPO_PUBLIC_API_URL]);

// A module is evaluated when it is first used, not at the start.
config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
