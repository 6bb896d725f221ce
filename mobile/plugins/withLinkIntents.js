const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const ON_CREATE_PATTERN = /override fun onCreate\(savedInstanceState: Bundle\?\) \{/;

// React Native drops an intent that arrives before JavaScript listens. getInitialURL() reads the activity's.
const KEEP_NEW_INTENT_CODE = `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

// A link works once: opened again, it would report that it has expired.
const CLEAR_REPLAYED_LINK_CODE = `    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) {
      intent.data = null
    }`;

function insertCode(src, options) {
  return CodeGenerator.mergeContents({ src, anchor: ON_CREATE_PATTERN, comment: '//', ...options }).contents;
}

/**
 * Android recreates an ended activity with the intent that first launched it, and only then delivers a tapped
 * link. This makes `Linking.getInitialURL()` return that new link, and never the old one.
 */
module.exports = function withLinkIntents(appConfig) {
  return withMainActivity(appConfig, (config) => {
    let { contents } = config.modResults;
    contents = insertCode(contents, { tag: 'keep-new-intent', newSrc: KEEP_NEW_INTENT_CODE, offset: 0 });
    contents = insertCode(contents, {
      tag: 'clear-replayed-link',
      newSrc: CLEAR_REPLAYED_LINK_CODE,
      offset: 1,
    });
    config.modResults.contents = contents;
    return config;
  });
};
