import { getData } from '@tamis/dev/testing/apiClient.js';
import { archivePlayer, createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { createMedicalDocument } from '@tamis/dev/testing/medicalFixtures.js';
import { describe, expect, it } from 'vitest';
import { createOwnerContext } from '../../database/context.js';
import { sendMedicalReminders } from '../../jobs/medicalReminders.job.js';
import { CRONTAB } from '../../jobs/worker.js';
import { createMedicalFixture } from '../support/medical.js';
import { listNotificationTypes } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

// Far ahead, so that the server's own hourly run finds nothing to send.
const VALID_UNTIL = '2099-01-31';
const REMINDER_TIME = '2099-01-01T09:05+01:00';

function runJob(time = REMINDER_TIME) {
  return sendMedicalReminders({ ...createOwnerContext(server), now: new Date(time) });
}

async function countReminders(account) {
  const types = await listNotificationTypes(account);
  return types.filter((type) => type === 'document_expiring').length;
}

async function createCertificateFixture(organisationFields) {
  const club = await createClubFixture(server, organisationFields);
  const document = await createMedicalDocument(club.family, club.player, { valid_until: VALID_UNTIL });
  return { ...club, document };
}

describe('the expiry reminder', () => {
  it('is checked every hour', () => {
    expect(CRONTAB).toContain('5 * * * * sendMedicalReminders');
  });

  it('is not sent for an archived player', async () => {
    const club = await createCertificateFixture();
    await archivePlayer(club);

    await runJob();

    expect(await countReminders(club.family)).toBe(0);
  });

  it.each`
    description                | time                        | expectedCount
    ${'31 days before'}        | ${'2098-12-31T12:05+01:00'} | ${0}
    ${'30 days before, at 8'}  | ${'2099-01-01T08:05+01:00'} | ${0}
    ${'30 days before, at 9'}  | ${'2099-01-01T09:05+01:00'} | ${1}
    ${'30 days before, at 20'} | ${'2099-01-01T20:05+01:00'} | ${0}
    ${'on the last valid day'} | ${'2099-01-31T12:05+01:00'} | ${1}
    ${'after the last day'}    | ${'2099-02-01T12:05+01:00'} | ${0}
  `('is sent $expectedCount times by a first run $description', async ({ time, expectedCount }) => {
    const { family } = await createCertificateFixture();

    await runJob(time);

    expect(await countReminders(family)).toBe(expectedCount);
  });

  it("waits for the morning in the club's time zone", async () => {
    const { family } = await createCertificateFixture({ time_zone: 'America/Martinique' });

    await runJob();

    expect(await countReminders(family)).toBe(0);
  });

  it('is sent once, even by concurrent and later runs', async () => {
    const { family } = await createCertificateFixture();

    await Promise.all([runJob(), runJob()]);
    await runJob('2099-01-02T09:05+01:00');

    expect(await countReminders(family)).toBe(1);
  });

  it('goes to every guardian and to no staff member', async () => {
    const { family, otherGuardian, osteopath, coach, player } = await createMedicalFixture(server);
    await createMedicalDocument(osteopath, player, { kind: 'other', valid_until: VALID_UNTIL });

    await runJob();

    expect(await Promise.all([family, otherGuardian, osteopath, coach].map(countReminders))).toEqual([
      1, 1, 0, 0,
    ]);
  });

  it('is not sent for a certificate that a newer one replaces', async () => {
    const { family, player } = await createCertificateFixture();
    await createMedicalDocument(family, player, { valid_until: '2100-01-31' });

    await runJob();

    expect(await countReminders(family)).toBe(0);
  });

  it('is sent for a certificate that outlasts a later one, despite an undated one between them', async () => {
    const { family, player } = await createCertificateFixture();
    await createMedicalDocument(family, player, { valid_until: null });
    await createMedicalDocument(family, player, { valid_until: '2098-06-30' });

    await runJob();

    expect(await countReminders(family)).toBe(1);
  });

  it('is sent again for a corrected date', async () => {
    const { family, document } = await createCertificateFixture();
    await runJob();
    await getData(family.client.patch(`/medical/${document.id}`, { valid_until: '2099-03-15' }));

    await runJob('2099-02-13T09:05+01:00');

    expect(await countReminders(family)).toBe(2);
  });

  it('leaves the inbox with its document', async () => {
    const { family, document } = await createCertificateFixture();
    await runJob();

    await getData(family.client.delete(`/medical/${document.id}`));

    expect(await countReminders(family)).toBe(0);
  });

  it('says nothing medical in its push', async () => {
    const { family } = await createCertificateFixture();

    await runJob();

    await waitForJobs(server);
    const pushes = server.pushSender.listPushesTo(family);
    expect(pushes).toMatchObject([{ title: 'A document needs renewing for Léa' }]);
    expect(JSON.stringify(pushes)).not.toMatch(/medical|certificate|2099-01-31/i);
  });
});
