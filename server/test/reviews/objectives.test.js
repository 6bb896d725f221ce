import { getData } from '@tamis/dev/testing/apiClient.js';
import { createCoachedClub } from '@tamis/dev/testing/clubFixtures.js';
import { postObjective } from '@tamis/dev/testing/reviewFixtures.js';
import { describe, expect, it } from 'vitest';
import { listPages } from '../support/records.js';
import { backdateNotification, listNotificationsOfType, listPlayerRecords } from '../support/reviews.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

async function createObjectiveFixture(fields) {
  const club = await createCoachedClub(server);
  const objective = await getData(
    postObjective(club.coach, club.player, { items: ['Serve', 'Volley'], ...fields }),
  );
  return { ...club, objective };
}

function postAchievement(account, objective, item, is_achieved = true) {
  return account.client.post(`/objectives/${objective.id}/achievement`, { item, is_achieved });
}

describe('saving objectives', () => {
  it('lists the latest quarter first, page by page', async () => {
    const { coach, family, player } = await createObjectiveFixture({ quarter: '2026-Q1' });
    await getData(postObjective(coach, player, { quarter: '2025-Q4' }));

    const pages = await listPages(family, '/objectives', { player_id: player.id, limit: 1 });

    expect(pages).toMatchObject([
      [{ quarter: '2026-Q1', items: ['Serve', 'Volley'] }],
      [{ quarter: '2025-Q4' }],
    ]);
  });

  it('keeps the achievement of each item that remains', async () => {
    const { admin, player } = await createObjectiveFixture({ achieved_items: ['Serve', 'Volley'] });

    const objective = await getData(postObjective(admin, player, { items: ['Lob', 'Volley'], version: 1 }));

    expect(objective).toMatchObject({ items: ['Lob', 'Volley'], achieved_items: ['Volley'], version: 2 });
  });

  it.each([
    { quarter: '2025-Q5' },
    { items: [] },
    { items: ['Serve', ' Serve '] },
    { items: Array.from({ length: 13 }, (_, index) => String(index)) },
    { achieved_items: ['Unlisted'] },
  ])('refuses %j', async (fields) => {
    const { coach, player } = await createCoachedClub(server);

    expect((await postObjective(coach, player, fields)).status).toBe(422);
  });

  it('withdraws an achievement', async () => {
    const { coach, objective } = await createObjectiveFixture({ achieved_items: ['Serve', 'Volley'] });

    const { achieved_items } = await getData(postAchievement(coach, objective, 'Serve', false));

    expect(achieved_items).toEqual(['Volley']);
  });
});

describe('concurrent edits', () => {
  it('accepts only one of two first saves', async () => {
    const { admin, coach, player } = await createCoachedClub(server);

    const responses = await Promise.all([
      postObjective(coach, player, { items: ['Serve'] }),
      postObjective(admin, player, { items: ['Volley'] }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('accepts only one of two saves of the same version', async () => {
    const { admin, coach, player } = await createObjectiveFixture();

    const responses = await Promise.all([
      postObjective(coach, player, { items: ['Serve'], version: 1 }),
      postObjective(admin, player, { items: ['Volley'], version: 1 }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('accepts the retry of a save that was applied', async () => {
    const { coach, player } = await createObjectiveFixture();
    await getData(postObjective(coach, player, { items: ['Lob'], version: 1 }));

    const objective = await getData(postObjective(coach, player, { items: ['Lob'], version: 1 }));

    expect(objective.version).toBe(2);
  });

  it('keeps two simultaneous achievements', async () => {
    const { admin, coach, player, objective } = await createObjectiveFixture();

    await Promise.all([
      postAchievement(coach, objective, 'Serve'),
      postAchievement(admin, objective, 'Volley'),
    ]);

    expect(await listPlayerRecords(coach, 'objectives', player)).toMatchObject([
      { achieved_items: ['Serve', 'Volley'] },
    ]);
  });

  it('refuses the achievement of an item that was removed', async () => {
    const { coach, objective } = await createObjectiveFixture();

    expect((await postAchievement(coach, objective, 'Lob')).body.code).toBe('EDIT_CONFLICT');
  });

  it.each([
    [1, 409],
    [2, 200],
  ])('answers the deletion of version %i of 2 with %i', async (version, expectedStatus) => {
    const { admin, coach, player, objective } = await createObjectiveFixture();
    await getData(postObjective(admin, player, { items: ['Lob'], version: 1 }));

    const response = await coach.client.delete(`/objectives/${objective.id}?version=${version}`);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('notifications', () => {
  it('tells the family who set the objectives, without their text', async () => {
    const { family } = await createObjectiveFixture();

    const [notification] = await listNotificationsOfType(family, 'objectives_set');

    expect(notification.data).toEqual({ player_name: 'Léa', author_name: 'Julien Roche' });
  });

  it.each([
    [1, 'an added item', ['Serve', 'Volley', 'Lob']],
    [1, 'a rewritten list', ['Lob', 'Smash']],
    [0, 'one reworded item', ['Serve', 'Volleys']],
    [0, 'a removed item', ['Serve']],
  ])('sends %i notifications the next day for %s', async (expectedCount, _title, items) => {
    const { coach, family, player, objective } = await createObjectiveFixture();
    await backdateNotification(server, 'objectives', objective);

    await getData(postObjective(coach, player, { items, version: 1 }));

    expect(await listNotificationsOfType(family, 'objectives_changed')).toHaveLength(expectedCount);
  });

  it('sends none for an item added just after the last one', async () => {
    const { coach, family, player } = await createObjectiveFixture();

    await getData(postObjective(coach, player, { items: ['Serve', 'Volley', 'Lob'], version: 1 }));

    expect(await listNotificationsOfType(family, 'objectives_changed')).toEqual([]);
  });
});
