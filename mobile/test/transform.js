const FLOW_PARSER = { syntax: 'flow', jsx: true, all: true, components: true, enums: true };
const JSX_PARSER = { syntax: 'ecmascript', jsx: true };

// A test file then loads only the modules that its tests call.
const LAZY_IMPORTS = { lazy: { patterns: ['.'] } };

/** Returns Jest's `transform` option. SWC compiles the app and its libraries much faster than Babel. */
function createTransform(platform) {
  const transform = {
    react: { runtime: 'automatic' },
    // Expo's modules expect their compiler to inline this variable.
    optimizer: { simplify: false, globals: { envs: { EXPO_OS: JSON.stringify(platform) } } },
  };

  function createTransformer(parser, moduleOptions) {
    return ['@swc/jest', { swcrc: false, jsc: { parser, transform }, module: moduleOptions }];
  }

  // Jest takes the first pattern that matches.
  return {
    // Test helpers call beforeEach() as they load, which Jest rejects once a test has started.
    '(\\.test|/mobile/test/.+)\\.js$': createTransformer(JSX_PARSER),
    '\\.ts$': createTransformer({ syntax: 'typescript' }, LAZY_IMPORTS),
    '\\.tsx$': createTransformer({ syntax: 'typescript', tsx: true }, LAZY_IMPORTS),
    '\\.m?js$': createTransformer(FLOW_PARSER, LAZY_IMPORTS),
  };
}

module.exports = { createTransform };
