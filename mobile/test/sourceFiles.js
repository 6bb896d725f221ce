const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const APP_DIRECTORY = path.dirname(require.resolve('../package.json'));

/** Lists the modules and tests under `src/`, as paths relative to `APP_DIRECTORY`. */
function listSourcePaths() {
  return readdirSync(path.join(APP_DIRECTORY, 'src'), { recursive: true })
    .map((filePath) => ['src', ...filePath.split(path.sep)].join('/'))
    .filter((filePath) => filePath.endsWith('.js'))
    .sort();
}

function readSource(filePath) {
  return readFileSync(path.join(APP_DIRECTORY, filePath), 'utf8');
}

module.exports = { APP_DIRECTORY, listSourcePaths, readSource };
