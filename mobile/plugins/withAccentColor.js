const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function setColor(config, value) {
  config.modResults = AndroidConfig.Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value });
  return config;
}

function addColorToTheme(config) {
  config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return config;
}

/** Colours Android's date pickers, alert buttons and text cursor, which are teal by default. */
module.exports = function withAccentColor(appConfig, { light, dark }) {
  return withPlugins(appConfig, [
    [withAndroidColors, (config) => setColor(config, light)],
    [withAndroidColorsNight, (config) => setColor(config, dark)],
    [withAndroidStyles, addColorToTheme],
  ]);
};
