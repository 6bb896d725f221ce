import { addDays, isSeriesActiveOn, countDaysBetween } from '@tamis/domain';
import { setUpServer } from '@tamis/server/test/support/server.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { isDatabaseEmpty, seedDemoData } from '../seed/index.js';
import { TEST_LOGINS } from '../seed/logins.js';
import { getClassDates } from '../seed/season.js';
import { createApiClient, getData } from '../testing/apiClient.js';
import { waitForJobs } from '../testing/jobs.js';

describe('demo data seeded on a Sunday of the Christmas holidays', () => {
  const server = setUpServer();
  beforeAll(() => seedDemoData(server, new Date('2025-12-28T09:00Z')));

  async function signIn({ email, password }) {
    const { token, account } = await getData(
      createApiClient(server.url).post('/auth/login', { email, password }),
    );
    return { ...account, client: createApiClient(server.url, token) };
  }

  it.each(Object.values(TEST_LOGINS))('signs $email in', async (login) => {
    expect(await signIn(login)).toMatchObject({ email: login.email, status: 'active' });
  });

  it('gives the main coach sessions that day', async () => {
    const { id, client } = await signIn(TEST_LOGINS.coach);

    const sessions = await getData(
      client.get('/sessions', { coach_id: id, from: '2025-12-28T00:00Z', to: '2025-12-29T00:00Z' }),
    );

    expect(sessions.map(({ title }) => title)).toEqual([
      'Mini-tennis',
      'U10 Vert',
      'U12 Compétition',
      'U14 Club',
    ]);
  });

  it('gives the main family three unread notifications', async () => {
    const { client } = await signIn(TEST_LOGINS.family);

    expect(await getData(client.get('/notifications/unread-count'))).toEqual({ unread_count: 3 });
  });

  it('leaves the main club a few reviews to finish', async () => {
    const { client } = await signIn(TEST_LOGINS.sectionHead);

    const counts = await getData(client.get('/reviews/worklist/counts', { quarter: '2025-Q4' }));

    expect(counts).toEqual({ total: 36, to_write: 4, draft: 2, published: 30 });
  });

  it('sends no push', async () => {
    const family = await signIn(TEST_LOGINS.family);

    await waitForJobs(server);

    expect(server.pushSender.listPushesTo(family)).toEqual([]);
  });
});

describe('a seed that fails halfway', () => {
  const server = setUpServer({ isDedicated: true });

  it('leaves the database empty', async () => {
    await server.database.owner.query('ALTER TABLE players ADD CONSTRAINT reject_all CHECK (false)');

    await expect(seedDemoData(server)).rejects.toThrow('reject_all');

    expect(await isDatabaseEmpty(server)).toBe(true);
  });
});

describe('getClassDates', () => {
  const dates = Array.from({ length: 366 }, (_, index) => addDays('2027-09-01', index));

  it('runs classes from a week before to a week after any date', () => {
    const hasClassesAround = (date) =>
      [-7, 0, 7].every((dayOffset) => isSeriesActiveOn(getClassDates(date), addDays(date, dayOffset)));

    expect(dates.filter((date) => !hasClassesAround(date))).toEqual([]);
  });

  it('stays within the longest series that the server accepts', () => {
    const dayCounts = dates
      .map(getClassDates)
      .map((range) => countDaysBetween(range.start_date, range.end_date));

    expect(Math.max(...dayCounts)).toBeLessThanOrEqual(400);
  });
});
