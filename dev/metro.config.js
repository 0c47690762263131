const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList = [...config.resolver.blockList, /\/server\/(\.venv|var|training)(\/|$)/];
// expo-sqlite ships WebAssembly for the preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
