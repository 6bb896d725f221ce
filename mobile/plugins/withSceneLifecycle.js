const { withAppDelegate, withInfoPlist, withPlugins } = require('expo/config-plugins');

const APP_DELEGATE_PATTERN = /class AppDelegate: ExpoAppDelegate(?= \{)/;
const WINDOW_CREATION_PATTERN = /#if os\(iOS\)[^#]+factory\.startReactNative[^#]+#endif\n\n/;
const PROVIDER_PROTOCOL_NAME = 'ExpoReactNativeFactoryProvider';

function declareScene(config) {
  config.modResults.UIApplicationSceneManifest = {
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [
        {
          UISceneConfigurationName: 'Default Configuration',
          UISceneDelegateClassName: 'EXExpoAppSceneDelegate',
        },
      ],
    },
  };
  return config;
}

// Expo's scene delegate creates the window, and starts React Native with the app delegate's factory.
function removeWindowCreation(config) {
  const { contents } = config.modResults;
  if (contents.includes(PROVIDER_PROTOCOL_NAME)) {
    return config;
  }
  const unmatchedPattern = [APP_DELEGATE_PATTERN, WINDOW_CREATION_PATTERN].find(
    (pattern) => !pattern.test(contents),
  );
  if (unmatchedPattern) {
    throw new Error(`AppDelegate.swift does not match ${unmatchedPattern}`);
  }
  config.modResults.contents = contents
    .replace(APP_DELEGATE_PATTERN, (declaration) => `${declaration}, ${PROVIDER_PROTOCOL_NAME}`)
    .replace(WINDOW_CREATION_PATTERN, '');
  return config;
}

/**
 * Adopts UIKit's scene life cycle, without which an app built with Xcode 27 crashes at launch on iOS 27.
 * Expo's template adopts it from SDK 58: delete this plugin with that upgrade.
 */
module.exports = function withSceneLifecycle(appConfig) {
  return withPlugins(appConfig, [
    [withInfoPlist, declareScene],
    [withAppDelegate, removeWindowCreation],
  ]);
};
