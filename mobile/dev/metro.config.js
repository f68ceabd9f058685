const path = require('node:path');
const createMetroConfig = require('../createMetroConfig');

module.exports = {
  ...createMetroConfig(__dirname),
  // dev/ is not a workspace, so Expo does not find the app's source and packages by itself.
  watchFolders: [path.resolve(__dirname, '..'), path.resolve(__dirname, '../../node_modules')],
};
