import { getData } from '@tamis/dev/testing/apiClient.js';
import { answerCallUp } from '@tamis/dev/testing/tournamentFixtures.js';
import dayjs from 'dayjs';
import { describe, expect, it } from 'vitest';
import { createOwnerContext } from '../../database/context.js';
import { sendCallUpReminders } from '../../jobs/tournaments.job.js';
import { CRONTAB } from '../../jobs/worker.js';
import { setUpServer } from '../support/server.js';
import { createCallUpFixture, listPushTexts, patchCallUp } from '../support/tournaments.js';

const server = setUpServer();

// Far ahead, so that the server's own runs find nothing to send.
const DEADLINE = '2099-01-23T18:00+01:00';
const REMINDER_TIME = '2099-01-22T18:00+01:00';

function runJob(time = REMINDER_TIME) {
  return sendCallUpReminders({ ...createOwnerContext(server), now: new Date(time) });
}

function createFixture(deadline = DEADLINE) {
  return createCallUpFixture(server, { deadline });
}

function listReminders(account) {
  return listPushTexts(server, account, 'call_up_reminder');
}

describe('the call-up reminder', () => {
  it('is checked every minute', () => {
    expect(CRONTAB).toContain('* * * * * sendCallUpReminders');
  });

  it('is sent 24 hours before the deadline', async () => {
    const { family } = await createFixture();

    await runJob();

    expect(await listReminders(family)).toEqual([
      {
        title: 'Reminder: call-up for Léa',
        body: 'Regional Championship. Please answer by Friday 23 January at 18:00.',
      },
    ]);
  });

  it.each([
    ['a minute too early', '2099-01-22T17:59+01:00'],
    ['at the deadline', DEADLINE],
  ])('is not sent by a first run %s', async (_description, time) => {
    const { family } = await createFixture();

    await runJob(time);

    expect(await listReminders(family)).toEqual([]);
  });

  it('is sent once, even by concurrent and later runs', async () => {
    const { family } = await createFixture();

    await Promise.all([runJob(), runJob()]);
    await runJob('2099-01-22T18:01+01:00');

    expect(await listReminders(family)).toHaveLength(1);
  });

  it.each(['accepted', 'declined'])('is not sent to a family that has %s', async (answer) => {
    const { family, callUp } = await createFixture();
    await answerCallUp(family, callUp, answer);

    await runJob();

    expect(await listReminders(family)).toEqual([]);
  });

  it('is not sent for a cancelled tournament', async () => {
    const { admin, family, tournament } = await createFixture();
    await getData(admin.client.delete(`/tournaments/${tournament.id}`));

    await runJob();

    expect(await listReminders(family)).toEqual([]);
  });

  it('does not follow a call-up that is issued less than 24 hours ahead', async () => {
    const { family } = await createFixture(dayjs().add(5, 'hour'));

    await runJob(dayjs().add(1, 'hour'));

    expect(await listReminders(family)).toEqual([]);
  });

  it.each([
    ['the same deadline', DEADLINE, 1],
    ['a later deadline', '2099-01-23T20:00+01:00', 2],
  ])('after an edit with %s (%s) has been sent %i times', async (_description, deadline, expectedCount) => {
    const { admin, family, callUp } = await createFixture();
    await runJob();
    await getData(patchCallUp(admin, callUp, { deadline }));

    await runJob('2099-01-22T20:00+01:00');

    expect(await listReminders(family)).toHaveLength(expectedCount);
  });
});
