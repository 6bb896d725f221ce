import { randomUUID } from 'node:crypto';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createOwnerContext } from '../../database/context.js';
import { deleteExpiredData } from '../../jobs/cleanUp.job.js';
import { CRONTAB } from '../../jobs/worker.js';
import { enqueueJobs } from '../../repos/jobs.repo.js';
import { createDeliveryFixture } from '../support/deliveryFixture.js';
import { queryAsOwner } from '../support/ownerQueries.js';
import { listNotifications } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

function listJobs(taskName) {
  return queryAsOwner(server, 'SELECT id FROM graphile_worker.jobs WHERE task_identifier = $1', [taskName]);
}

describe('the clean-up of expired data', () => {
  it('is scheduled every night', () => {
    expect(CRONTAB).toContain('0 3 * * * deleteExpiredData');
  });

  it.each([
    [179, 1],
    [181, 0],
  ])('given one notification that is %i days old, keeps %i', async (dayCount, expectedCount) => {
    const { family, markPlayer } = await createDeliveryFixture(server);
    await markPlayer('absent');
    await queryAsOwner(server, 'UPDATE notifications SET created_at = now() - make_interval(days => $1)', [
      dayCount,
    ]);

    await deleteExpiredData(createOwnerContext(server));

    expect(await listNotifications(family)).toHaveLength(expectedCount);
  });

  it.each([
    [4319, 1],
    [4320, 0],
  ])('given one job that has failed %i times, keeps %i', async (attemptCount, expectedCount) => {
    const taskName = `failed${attemptCount}`;
    await enqueueJobs(createOwnerContext(server), taskName, [{}]);
    const [job] = await listJobs(taskName);
    // No worker runs this task, so `waitForJobs` would wait for ever once the crontab has rescheduled it.
    onTestFinished(() => queryAsOwner(server, 'SELECT graphile_worker.complete_jobs($1)', [[job.id]]));
    await queryAsOwner(
      server,
      "SELECT graphile_worker.reschedule_jobs($1, attempts => $2, run_at => now() + interval '6 hours')",
      [[job.id], attemptCount],
    );

    await deleteExpiredData(createOwnerContext(server));

    expect(await listJobs(taskName)).toHaveLength(expectedCount);
  });
});

describe('a job for an account that no longer exists', () => {
  it.each(['deliverNotification', 'sendActivationMail', 'sendEmailChangedMail'])(
    'is not retried: %s',
    async (taskName) => {
      await enqueueJobs(createOwnerContext(server), taskName, [{ account_id: randomUUID() }]);

      await waitForJobs(server);

      expect(await listJobs(taskName)).toEqual([]);
    },
  );
});
