const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** Two things about direction that the app config cannot say for Android. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    // A right-to-left device would mirror `7 − 3`, the pad and the bars.
    getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] = 'false';
    // Its "landscape" is one way up only, so the splash could show upside down.
    getMainActivityOrThrow(mod.modResults).$['android:screenOrientation'] = 'sensorLandscape';
    return mod;
  });
