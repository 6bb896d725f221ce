import { execSync } from 'node:child_process';
import { EXPO_OFFLINE_SETTINGS } from '@tamis/dev/expoSettings.js';
import { copyPdfLibrary } from '@tamis/dev/pdfLibrary.js';

const EXPORT_SETTINGS = {
  ...EXPO_OFFLINE_SETTINGS,
  // Babel's syntax trees are then collected before they reach V8's old generation.
  NODE_OPTIONS: '--max-semi-space-size=128',
};

copyPdfLibrary();
execSync('npx expo export --platform web --no-minify', {
  cwd: new URL('../dev/preview', import.meta.url),
  env: { ...process.env, ...EXPORT_SETTINGS },
  stdio: 'pipe',
});
