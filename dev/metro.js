import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { OperatorError } from '@tamis/server/utils/errors.js';
import { LAN_ADDRESS, LAN_API_URL, LOCAL_API_URL, METRO_PORT, PREVIEW_PORT } from './addresses.js';
import { EXPO_OFFLINE_SETTINGS } from './expoSettings.js';
import { copyPdfLibrary } from './pdfLibrary.js';

// With EXPO_UNSTABLE_HEADLESS, Expo needs no display.
const EXPO_SETTINGS = { ...EXPO_OFFLINE_SETTINGS, EXPO_UNSTABLE_HEADLESS: '1' };

function startMetro({ projectUrl, options, settings, portSettingName }) {
  const expoCliPath = createRequire(projectUrl).resolve('expo/bin/cli');
  const child = spawn(process.execPath, [expoCliPath, 'start', ...options], {
    cwd: projectUrl,
    env: { ...EXPO_SETTINGS, ...process.env, ...settings },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exitPromise = once(child, 'exit');
  // Covers a crash of this process, which skips `stop`.
  process.on('exit', () => child.kill());

  async function rejectOnExit() {
    const [exitCode, signal] = await exitPromise;
    throw new OperatorError(
      `Metro exited (${signal ?? exitCode}); if its port is in use, set ${portSettingName}`,
    );
  }

  async function stop() {
    child.kill();
    await exitPromise;
  }

  return { rejectOnExit, stop };
}

export function startPhoneMetro() {
  return startMetro({
    projectUrl: new URL('../mobile/', import.meta.url),
    options: ['--dev-client', '--port', METRO_PORT],
    settings: { EXPO_PUBLIC_API_URL: LAN_API_URL, REACT_NATIVE_PACKAGER_HOSTNAME: LAN_ADDRESS },
    portSettingName: 'METRO_PORT',
  });
}

export function startPreviewMetro() {
  copyPdfLibrary();
  return startMetro({
    projectUrl: new URL('preview/', import.meta.url),
    options: ['--web', '--port', PREVIEW_PORT],
    settings: { EXPO_PUBLIC_API_URL: LOCAL_API_URL, BROWSER: 'none' },
    portSettingName: 'PREVIEW_PORT',
  });
}
