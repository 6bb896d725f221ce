const { listSourcePaths, readSource } = require('./sourceFiles');

/** Every test of these directories runs under both presets. */
const PLATFORM_DIRECTORIES = ['src/adapters', 'src/navigation'];

const PLATFORM_API_PATTERN = /\b(Platform\.|BackHandler|EXPO_OS|(Toast|Permissions)Android|ActionSheetIOS)/;

/** Lists the test file beside each module outside `PLATFORM_DIRECTORIES` that depends on the platform. */
function listPlatformTestPaths() {
  return listSourcePaths()
    .filter((filePath) => !filePath.endsWith('.test.js'))
    .filter((filePath) => !PLATFORM_DIRECTORIES.some((directory) => filePath.startsWith(directory)))
    .filter((filePath) => PLATFORM_API_PATTERN.test(readSource(filePath)))
    .map((filePath) => filePath.replace(/\.js$/, '.test.js'));
}

module.exports = { listPlatformTestPaths, PLATFORM_DIRECTORIES };
