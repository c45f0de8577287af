const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '../..')];
// The emulators create and remove directories here while Metro is watching.
config.resolver.blockList.push(/[\\/]build[\\/]emulators[\\/]/);

module.exports = config;
