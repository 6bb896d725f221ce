const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

const TEXT_VIEW_STYLE = { name: 'AppTextView', parent: 'Widget.AppCompat.TextView' };

const STYLE_ITEMS = [
  { parent: TEXT_VIEW_STYLE, name: 'android:useBoundsForWidth', value: 'false', targetApi: '35' },
  { parent: getAppThemeGroup(), name: 'android:textViewStyle', value: `@style/${TEXT_VIEW_STYLE.name}` },
];

/**
 * React Native measures a text by its glyphs' advances, but from Android 15 a TextView wraps by their bounds.
 * The last word of a badge or a button could then move to a second line, outside its view.
 */
module.exports = function withTextWidth(appConfig) {
  return withAndroidStyles(appConfig, (config) => {
    for (const item of STYLE_ITEMS) {
      config.modResults = assignStylesValue(config.modResults, { add: true, ...item });
    }
    return config;
  });
};
