const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The app is in English. Android would otherwise mirror it, and the diary's paging, in some locales. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:supportsRtl'] = 'false';
    return mod;
  });
