// An Expo config plugin. Android would restart the screen when a gauge or scanner connects,
// because such a keyboard also counts as a navigation device.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

module.exports = (config) =>
  withAndroidManifest(config, (step) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(step.modResults).$;
    const handled = new Set(activity['android:configChanges'].split('|')).add('navigation');
    activity['android:configChanges'] = [...handled].join('|');
    return step;
  });
