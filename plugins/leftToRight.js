const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Stops Android from mirroring `7 − 3`, the pad and the bars on a right-to-left device. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:supportsRtl'] = 'false';
    return mod;
  });
