import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createSeries } from '@tamis/dev/testing/sessionFixtures.js';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

afterEach(() => vi.unstubAllEnvs());

describe('player records', () => {
  it.each(['America/Martinique', 'Pacific/Noumea'])(
    'keeps the birth date on a server in %s',
    async (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      const { admin } = await createClubFixture(server, { time_zone: timeZone });

      const player = await createPlayer(admin, { birth_date: '2015-01-01' });

      expect(player.birth_date).toBe('2015-01-01');
    },
  );

  it.each([
    ['birth_date', '2015-02-29'],
    ['birth_date', '2015-01-01T00:00:00Z'],
    ['birth_date', '1919-12-31'],
    ['birth_date', '2199-01-01'],
    ['first_name', '  '],
    ['first_name', 'a'.repeat(81)],
    ['last_name', null],
    ['emergency_phone', 'call me'],
    ['org_id', 'other'],
  ])('rejects %s %j', async (field, value) => {
    const { admin, player } = await createClubFixture(server);

    const response = await admin.client.patch(`/players/${player.id}`, { [field]: value });

    expect(response).toMatchObject({ status: 422, body: { details: [{ field }] } });
  });

  it.each([
    { first_name: 'Léna' },
    { birth_date: '2014-12-31' },
    { club_coach_id: null },
    { emergency_name: null },
  ])('changes only %j', async (changes) => {
    const { admin, coach } = await createClubFixture(server);
    const fields = {
      first_name: 'Léa',
      birth_date: '2015-04-12',
      club_coach_id: coach.id,
      emergency_name: 'Anne',
    };
    const player = await createPlayer(admin, fields);

    const response = await admin.client.patch(`/players/${player.id}`, changes);

    expect(response.body.data).toMatchObject({ ...fields, ...changes });
  });

  it('refuses a family account as club coach', async () => {
    const { admin, family, player } = await createClubFixture(server);

    const response = await admin.client.patch(`/players/${player.id}`, { club_coach_id: family.id });

    expect(response).toMatchObject({ status: 409, body: { code: 'COACH_NOT_ELIGIBLE' } });
  });

  it('keeps a club coach who has been suspended since', async () => {
    const { admin, coach } = await createClubFixture(server);
    const player = await createPlayer(admin, { club_coach_id: coach.id });
    await getData(admin.client.post(`/accounts/${coach.id}/suspend`));

    const response = await admin.client.patch(`/players/${player.id}`, {
      first_name: 'Léna',
      club_coach_id: coach.id,
    });

    expect(response.body.data).toMatchObject({ first_name: 'Léna', club_coach_name: 'Julien Roche' });
  });

  it('gives the emergency contact to a coach who does not teach the player', async () => {
    const { admin, coach } = await createClubFixture(server);
    const player = await createPlayer(admin, { emergency_name: 'Anne', emergency_phone: '06 12 34 56 78' });

    const response = await coach.client.get(`/players/${player.id}`);

    expect(response.body.data).toMatchObject({
      has_full_record: false,
      emergency_name: 'Anne',
      emergency_phone: '06 12 34 56 78',
    });
  });

  it('stores a pasted phone number without its direction marks and non-breaking hyphens', async () => {
    const { admin } = await createClubFixture(server);

    const player = await createPlayer(admin, { emergency_phone: '\u202a+1 202\u2011555\u20110123\u202c' });

    expect(player.emergency_phone).toBe('+1 202-555-0123');
  });

  it('lists the classes that have not ended', async () => {
    const club = await createClubFixture(server);
    await createSeries(club);
    await createSeries(club, { title: 'Mini-tennis', start_date: '2020-01-01', end_date: '2020-01-31' });

    const response = await club.coach.client.get(`/players/${club.player.id}`);

    expect(response.body.data.classes).toMatchObject([
      { title: 'U12 Competition', weekday_index: 3, start_time: '17:00' },
    ]);
  });
});
