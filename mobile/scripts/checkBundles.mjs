// Checks the output of `expo export --source-maps`: each bundle's size and the modules in it.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../dist');
const MAX_BUNDLE_SIZE_MB = 7;

// Source paths start at the repository's root.
const ENTRY_PATH = '/mobile/index.js';
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|e2e|mobile\/test)\//;

function readOutputJson(filePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

for (const [platform, { bundle }] of Object.entries(readOutputJson('metadata.json').fileMetadata)) {
  const { sources } = readOutputJson(`${bundle}.map`);
  const developmentPaths = sources.filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath));
  const sizeMb = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1e6;

  assert(sources.includes(ENTRY_PATH), `The ${platform} source map does not list ${ENTRY_PATH}`);
  assert(developmentPaths.length === 0, `The ${platform} bundle contains ${developmentPaths.join(', ')}`);
  assert(sizeMb <= MAX_BUNDLE_SIZE_MB, `The ${platform} bundle is ${sizeMb} MB, over ${MAX_BUNDLE_SIZE_MB}`);
  console.log(`${platform}: ${sizeMb.toFixed(1)} MB, ${sources.length} modules, none from dev/`);
}
