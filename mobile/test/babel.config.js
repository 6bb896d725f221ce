const TEST_CODE_PATTERN = /\.test\.js$|[/\\]mobile[/\\]test[/\\]/;

// Reanimated and Worklets are mocked, so nothing needs their plugin.
const PRESET_OPTIONS = { reanimated: false, worklets: false };

module.exports = {
  // Each test file loads its modules anew. With lazy imports, it loads only those that its tests call.
  presets: [['babel-preset-expo', { ...PRESET_OPTIONS, lazyImports: () => true }]],
  // Test helpers call beforeEach() as they load, which Jest rejects once a test has started.
  overrides: [{ test: TEST_CODE_PATTERN, presets: [['babel-preset-expo', PRESET_OPTIONS]] }],
};
