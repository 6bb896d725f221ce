const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** Declares the storage permission up to Android 9 only, where expo-image-picker's camera requires it. */
module.exports = function withCameraStoragePermission(appConfig) {
  return withAndroidManifest(appConfig, (config) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
    AndroidConfig.Permissions.removePermissions(config.modResults, [PERMISSION_NAME]);
    manifest['uses-permission'].push({
      $: {
        'android:name': PERMISSION_NAME,
        'android:maxSdkVersion': '28',
        'tools:replace': 'android:maxSdkVersion',
      },
    });
    return config;
  });
};
