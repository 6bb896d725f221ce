import { randomBytes, randomUUID } from 'node:crypto';
import { getDatabaseUrl } from '@tamis/dev/databases.js';
import { createApiClient, getData } from '@tamis/dev/testing/apiClient.js';
import { createTestDatabase, dropTestDatabase } from '@tamis/dev/testing/testServer.js';
import pg from 'pg';
import { describe, expect, inject, it, onTestFinished } from 'vitest';
import { activateAccount, getMailToken, postAccount } from '../support/accounts.js';
import { createProductionSettings, runNpmScript, startServerProcess } from '../support/processes.js';
import { startSmtpServer } from '../support/smtpServer.js';

const CLUB_ARGUMENTS = [
  '--name=TC Évry',
  '--type=club',
  '--admin-email=Marc@example.org',
  '--admin-name=Marc',
];

async function runAsSuperuser(statements) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(statements);
  } finally {
    await client.end();
  }
}

/** Creates an SMTP server and a database, empty or copied from `templateUrl`, for the current test. */
async function createInstallation(templateUrl) {
  const databaseUrl = await createTestDatabase(templateUrl);
  const smtpServer = await startSmtpServer();
  onTestFinished(() => Promise.all([dropTestDatabase(databaseUrl), smtpServer.stop()]));
  return { smtpServer, settings: createProductionSettings({ databaseUrl, smtpServer }) };
}

/** Creates an installation whose empty database belongs to a new role with `roleAttribute`. */
async function createOrdinaryInstallation(roleAttribute) {
  const ownerName = `tamis_test_${randomBytes(6).toString('hex')}`;
  const password = randomUUID();
  await runAsSuperuser(`CREATE ROLE ${ownerName} LOGIN ${roleAttribute} PASSWORD '${password}'`);
  onTestFinished(() => runAsSuperuser(`DROP ROLE IF EXISTS ${ownerName}_tamis_request, ${ownerName}`));
  const { smtpServer, settings } = await createInstallation();
  const url = Object.assign(new URL(settings.DATABASE_URL), { username: ownerName, password });
  await runAsSuperuser(`ALTER DATABASE ${url.pathname.slice(1)} OWNER TO ${ownerName}`);
  return { smtpServer, settings: { ...settings, DATABASE_URL: url.href } };
}

function getLastLine(text) {
  return text.trimEnd().split('\n').at(-1);
}

describe('a database owner who is not a superuser', { timeout: 60_000 }, () => {
  it('goes from an empty database to an admin who invites a family', async () => {
    const { smtpServer, settings } = await createOrdinaryInstallation('CREATEROLE');

    expect(await runNpmScript('db:migrate', settings)).toMatchObject({ exitCode: 0, stderr: '' });
    const { stdout } = await runNpmScript('organisation:create', settings, CLUB_ARGUMENTS);
    const [invitation] = smtpServer.listMailsTo('marc@example.org');
    const server = await startServerProcess(settings);
    onTestFinished(server.stop);
    const { token } = await getData(activateAccount(server, getMailToken(invitation)));
    const family = await getData(postAccount({ client: createApiClient(server.url, token) }));

    expect(family.org_id).toBe(getLastLine(stdout));
    await expect
      .poll(() => smtpServer.listMailsTo(family.email))
      .toMatchObject([
        {
          subject: 'TC Évry invites you to Tamis',
          from: { value: [{ name: 'Tamis', address: 'tamis@example.org' }] },
        },
      ]);
  });

  it('migrates without CREATEROLE once a superuser has run the printed statements', async () => {
    const { settings } = await createOrdinaryInstallation('NOCREATEROLE');
    const { stderr } = await runNpmScript('db:migrate', settings);

    await runAsSuperuser(stderr.split('run as a superuser: ')[1]);

    expect(await runNpmScript('db:migrate', settings)).toMatchObject({ exitCode: 0, stderr: '' });
  });
});

describe('db:migrate', () => {
  it('finds a migrated database up to date, given only DATABASE_URL', async () => {
    const { settings } = await createInstallation(inject('templateUrl'));

    expect(await runNpmScript('db:migrate', { DATABASE_URL: settings.DATABASE_URL })).toEqual({
      exitCode: 0,
      stdout: 'The database is up to date.\n',
      stderr: '',
    });
  });

  it('names DATABASE_URL in one line when the database is missing', async () => {
    const result = await runNpmScript('db:migrate', { DATABASE_URL: getDatabaseUrl('tamis_test_missing') });

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toMatch(/^Cannot connect to PostgreSQL at [^@\n]+; check DATABASE_URL\n$/);
  });
});

describe('organisation:create', () => {
  it('leaves the invitation to the server when SMTP is down', async () => {
    const { smtpServer, settings } = await createInstallation(inject('templateUrl'));
    smtpServer.isDown = true;
    const result = await runNpmScript('organisation:create', settings, CLUB_ARGUMENTS);

    smtpServer.isDown = false;
    const server = await startServerProcess(settings);
    onTestFinished(server.stop);

    expect(result.exitCode).toBe(0);
    await expect.poll(() => smtpServer.listMailsTo('marc@example.org')).toHaveLength(1);
  });

  it('names an invalid option and prints the usage', async () => {
    const result = await runNpmScript('organisation:create', {}, [...CLUB_ARGUMENTS, '--time-zone=Paris']);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/"time-zone".*\nUsage: /) });
  });
});

describe('start', () => {
  it('stops with the name of a missing setting', async () => {
    expect(await runNpmScript('start', {})).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('"SMTP_URL" is required'),
    });
  });

  it('stops when a migration is pending', async () => {
    const { settings } = await createInstallation();

    expect(await runNpmScript('start', settings)).toMatchObject({
      exitCode: 1,
      stderr: 'Migration 001-accounts.sql is pending; run "npm run db:migrate"\n',
    });
  });
});
