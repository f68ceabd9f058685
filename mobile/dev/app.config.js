const { expo } = require('../app.json');

module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single', favicon: '../assets/splash-icon.png' },
  // Launcher icons are outside this project root, where the dev server cannot serve them.
  icon: undefined,
  android: { ...expo.android, adaptiveIcon: undefined },
};
