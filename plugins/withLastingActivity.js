// expo-speech shuts its engine down for good when Android recreates the activity. React Native
// follows these changes of setting by itself, so the activity can stay.
const {AndroidConfig, withAndroidManifest} = require('expo/config-plugins');

const CHANGES = ['fontScale', 'layoutDirection', 'locale'];

module.exports = config =>
  withAndroidManifest(config, mod => {
    const {$: activity} = AndroidConfig.Manifest.getMainActivityOrThrow(
      mod.modResults,
    );
    const handled = activity['android:configChanges'].split('|');
    activity['android:configChanges'] = [
      ...new Set([...handled, ...CHANGES]),
    ].join('|');
    return mod;
  });
