import { randomUUID } from 'node:crypto';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { getDateInDays } from '@tamis/dev/testing/dates.js';
import { createTrainingLog, postTrainingLog } from '@tamis/dev/testing/trainingFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { listPages } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

async function createLogFixture() {
  const { family, player } = await createClubFixture(server);
  const log = await createTrainingLog(family, player, { id: randomUUID(), note: 'Ladder drills' });
  const path = `/training/logs/${log.id}`;
  return {
    log,
    replayCreation: () => createTrainingLog(family, player, { id: log.id, note: 'Ladder drills' }),
    updateLog: (body) => getData(family.client.patch(path, body)),
    deleteLog: () => getData(family.client.delete(path)),
    listLogs: () => getData(family.client.get('/training/logs', { player_id: player.id })),
  };
}

describe('a training log', () => {
  it('is listed with its fields', async () => {
    const { listLogs } = await createLogFixture();

    expect(await listLogs()).toMatchObject([
      { date: '2025-10-14', minutes: 30, effort: 6, note: 'Ladder drills' },
    ]);
  });

  it('keeps the fields that a correction leaves out', async () => {
    const { updateLog } = await createLogFixture();

    expect(await updateLog({ effort: 9, note: null })).toMatchObject({ minutes: 30, effort: 9, note: null });
  });

  it('cannot take the id of another account’s log', async () => {
    const { log } = await createLogFixture();
    const { family, player } = await createClubFixture(server);

    expect((await postTrainingLog(family, player, { id: log.id })).status).toBe(403);
  });

  it('is paged by date, then by entry, latest first', async () => {
    const { family, player } = await createClubFixture(server);
    await createTrainingLog(family, player, { date: '2025-10-14', minutes: 10 });
    await createTrainingLog(family, player, { date: '2025-10-20', minutes: 20 });
    await createTrainingLog(family, player, { date: '2025-10-14', minutes: 30 });

    const pages = await listPages(family, '/training/logs', { player_id: player.id, limit: 2 });

    expect(pages.map((page) => page.map((log) => log.minutes))).toEqual([[20, 30], [10]]);
  });
});

describe('a replay', () => {
  it('of a creation that is still running adds one log', async () => {
    const { family, player } = await createClubFixture(server);
    const id = randomUUID();

    const logs = await Promise.all([
      createTrainingLog(family, player, { id }),
      createTrainingLog(family, player, { id }),
    ]);

    expect(logs.map((log) => log.id)).toEqual([id, id]);
  });

  it('of a creation keeps a later correction', async () => {
    const { replayCreation, updateLog } = await createLogFixture();
    await updateLog({ minutes: 45 });

    expect(await replayCreation()).toMatchObject({ minutes: 45 });
  });

  it('of a creation does not restore a deleted log', async () => {
    const { replayCreation, deleteLog, listLogs } = await createLogFixture();
    await deleteLog();

    await replayCreation();

    expect(await listLogs()).toEqual([]);
  });

  it('of a correction keeps a later correction', async () => {
    const { updateLog } = await createLogFixture();
    const correction = { update_id: randomUUID(), minutes: 45 };
    await updateLog(correction);
    await updateLog({ minutes: 60 });

    expect(await updateLog(correction)).toMatchObject({ minutes: 60 });
  });

  it('of a correction succeeds after the deletion', async () => {
    const { updateLog, deleteLog } = await createLogFixture();
    const correction = { update_id: randomUUID(), minutes: 45 };
    await updateLog(correction);
    await deleteLog();

    expect(await updateLog(correction)).toBeNull();
  });
});

describe('an invalid log', () => {
  let club;

  beforeAll(async () => {
    club = await createClubFixture(server);
  });

  it.each([
    ['effort', 0],
    ['effort', 11],
    ['minutes', 0],
    ['minutes', 601],
    ['date', '2025-02-30'],
    ['date', getDateInDays(3)],
    ['note', 'a'.repeat(501)],
  ])('is refused, naming %s', async (field, value) => {
    const response = await postTrainingLog(club.family, club.player, { [field]: value });

    expect([response.status, response.body.details[0].field]).toEqual([422, field]);
  });
});
