const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const APP_DIRECTORY = path.dirname(require.resolve('../package.json'));

/** Every test of these directories runs under both presets. */
const PLATFORM_DIRECTORIES = ['src/adapters', 'src/navigation'];

const PLATFORM_API_PATTERN = /\b(Platform\.|BackHandler|EXPO_OS|(Toast|Permissions)Android|ActionSheetIOS)/;

function listSourceModules() {
  return readdirSync(path.join(APP_DIRECTORY, 'src'), { recursive: true })
    .map((filePath) => ['src', ...filePath.split(path.sep)].join('/'))
    .filter((filePath) => filePath.endsWith('.js') && !filePath.endsWith('.test.js'));
}

/** Lists the test file beside each module outside `PLATFORM_DIRECTORIES` that depends on the platform. */
function listPlatformTestPaths() {
  return listSourceModules()
    .filter((filePath) => !PLATFORM_DIRECTORIES.some((directory) => filePath.startsWith(directory)))
    .filter((filePath) => PLATFORM_API_PATTERN.test(readFileSync(path.join(APP_DIRECTORY, filePath), 'utf8')))
    .map((filePath) => filePath.replace(/\.js$/, '.test.js'));
}

module.exports = { APP_DIRECTORY, listPlatformTestPaths, PLATFORM_DIRECTORIES };
