const { resolve } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// The shared rules and the hoisted packages lie beside this workspace.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [resolve(__dirname, '../core'), resolve(__dirname, '../node_modules')],
});
