import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { TEST_POOL_SIZE } from '@tamis/dev/testing/concurrency.js';
import { getStorageDirectory } from '@tamis/dev/testing/testServer.js';
import { vi } from 'vitest';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../..');
const START_TIMEOUT_MS = 25_000;

export function createProductionSettings({ databaseUrl, smtpServer }) {
  return {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: String(TEST_POOL_SIZE),
    // Tells the connections of a server process from those of the test.
    PGAPPNAME: 'tamis_server',
    PUBLIC_URL: 'https://tamis.example.org',
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'Tamis <tamis@example.org>',
    STORAGE_DIRECTORY: getStorageDirectory(databaseUrl),
    URL_SIGNING_SECRET: randomUUID(),
    HOST: '127.0.0.1',
    PORT: '0',
  };
}

function spawnProcess(command, commandArguments, settings) {
  const env = { PATH: process.env.PATH, npm_config_update_notifier: 'false', ...settings };
  const child = spawn(command, commandArguments, { cwd: ROOT_DIRECTORY, env });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  return { child, output, result };
}

/** Runs a script of the root package and resolves to `{ exitCode, stdout, stderr }`. */
export function runNpmScript(scriptName, settings, scriptArguments = []) {
  return spawnProcess('npm', ['run', '--silent', scriptName, '--', ...scriptArguments], settings).result;
}

/** Starts the production entry. `stop` sends SIGTERM and resolves to `{ exitCode, stdout, stderr }`. */
export async function startServerProcess(settings) {
  const { child, output, result } = spawnProcess(process.execPath, ['server/server.js'], settings);

  function getPort() {
    const match = output.stdout.match(/"port":(\d+)/);
    if (!match) {
      throw new Error(`The server has not logged its port; stderr: ${output.stderr}`);
    }
    return match[1];
  }

  function stop() {
    child.kill('SIGTERM');
    return result;
  }

  function kill() {
    child.kill('SIGKILL');
    return result;
  }

  try {
    const port = await vi.waitFor(getPort, { timeout: START_TIMEOUT_MS });
    return { url: `http://127.0.0.1:${port}`, output, result, stop, kill };
  } catch (error) {
    await stop();
    throw error;
  }
}
