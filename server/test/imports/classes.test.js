import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { previewImport, saveImport } from '@tamis/dev/testing/importFixtures.js';
import { createSeries } from '@tamis/dev/testing/sessionFixtures.js';
import dayjs from 'dayjs';
import { expect, it } from 'vitest';
import { collectEvents } from '../support/events.js';
import { buildCsv } from '../support/imports.js';
import { listSessions } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

/** Creates a club fixture with one empty series per argument, as `seriesList`. */
async function createClubWithSeries(...seriesFields) {
  const club = await createClubFixture(server);
  const seriesList = await Promise.all(
    seriesFields.map((fields) => createSeries(club, { player_ids: [], ...fields })),
  );
  return { ...club, seriesList };
}

it("puts the sessions of a matched class in the family's schedule", async () => {
  const { admin, family } = await createClubWithSeries({ title: 'U12 Compétition' });

  await saveImport(admin, buildCsv({ Groupe: 'u12  competition' }));

  expect(await listSessions(family)).toHaveLength(4);
});

it('makes the family and the staff refetch', async () => {
  const { admin, coach, family } = await createClubWithSeries({ title: 'U12' });

  const events = await collectEvents(server, 'import.saved', { coach, family }, () =>
    saveImport(admin, buildCsv({ Groupe: 'U12' })),
  );

  expect(events).toEqual({ coach: [{}], family: [{}] });
});

it('adds nobody to a past session', async () => {
  const pastDay = dayjs().subtract(3, 'day');
  const { admin, family } = await createClubWithSeries({
    title: 'U12',
    weekday_index: pastDay.day(),
    start_date: pastDay.format('YYYY-MM-DD'),
    end_date: pastDay.add(7, 'day').format('YYYY-MM-DD'),
  });

  await saveImport(admin, buildCsv({ Groupe: 'U12' }));

  expect(await listSessions(family)).toHaveLength(1);
});

it('changes nothing in a second run', async () => {
  const { admin } = await createClubWithSeries({ title: 'U12' });
  await saveImport(admin, buildCsv({ Groupe: 'U12' }));

  expect((await saveImport(admin, buildCsv({ Groupe: 'U12' }))).summary.unchanged_count).toBe(1);
});

it('names an unknown title', async () => {
  const { admin } = await createClubWithSeries();

  const { classes } = await saveImport(
    admin,
    buildCsv({ Prénom: 'Tom', Groupe: 'U10' }, { Prénom: 'Zoé', Groupe: 'u10' }),
  );

  expect(classes).toEqual([{ title: 'U10', status: 'unknown', series_ids: [], player_count: 2 }]);
});

it('imports a player whose class is unknown', async () => {
  const { admin } = await createClubWithSeries();

  await saveImport(admin, buildCsv({ Prénom: 'Tom', Groupe: 'U10' }));

  expect(await getData(admin.client.get('/players'))).toMatchObject([
    { first_name: 'Léa' },
    { first_name: 'Tom' },
  ]);
});

it('does not match a series that has ended', async () => {
  const { admin } = await createClubWithSeries({
    title: 'U12',
    start_date: '2020-09-01',
    end_date: '2020-09-30',
  });

  expect((await previewImport(admin, buildCsv({ Groupe: 'U12' }))).classes).toMatchObject([
    { status: 'unknown' },
  ]);
});

it.each([
  ['U12, Physique', ['U12', 'Physique']],
  ['U12\nStage', ['U12', 'Stage']],
  ['U12/Physique', ['U12', 'Physique']],
  ['U12 et Physique', ['U12', 'Physique']],
  ['U12/U14', ['U12/U14']],
  ['Ados, loisir', ['Ados, loisir']],
])('reads the cell %j as %j', async (cell, expectedTitles) => {
  const { admin } = await createClubWithSeries(
    { title: 'U12' },
    { title: 'Physique' },
    { title: 'Ados, loisir' },
  );

  const { classes } = await previewImport(admin, buildCsv({ Groupe: cell }));

  expect(classes.map(({ title }) => title)).toEqual(expectedTitles);
});

it('enrols nobody when two series have the title', async () => {
  const { admin } = await createClubWithSeries({ title: 'U12' }, { title: 'U12', weekday_index: 6 });

  expect(await previewImport(admin, buildCsv({ Groupe: 'U12' }))).toMatchObject({
    classes: [{ status: 'ambiguous' }],
    summary: { new_enrolment_count: 0 },
  });
});

it('tells two such series apart by a weekday after the title', async () => {
  const { admin, seriesList } = await createClubWithSeries(
    { title: 'U12' },
    { title: 'U12', weekday_index: 6 },
  );

  const { classes } = await previewImport(admin, buildCsv({ Groupe: 'U12 (samedi)' }));

  expect(classes).toMatchObject([{ status: 'matched', series_ids: [seriesList[1].id] }]);
});

it('enrols a player in each series of class_choices', async () => {
  const { admin, family, seriesList } = await createClubWithSeries(
    { title: 'U12' },
    { title: 'U12', weekday_index: 6 },
  );
  const class_choices = [{ title: 'Compét', series_ids: seriesList.map(({ id }) => id) }];

  await saveImport(admin, buildCsv({ Groupe: 'Compét' }), { class_choices });

  expect(await listSessions(family)).toHaveLength(8);
});

it("ignores a choice of another club's series", async () => {
  const { admin } = await createClubWithSeries();
  const { seriesList } = await createClubWithSeries({ title: 'U12' });
  const class_choices = [{ title: 'U12', series_ids: [seriesList[0].id] }];

  const { classes } = await previewImport(admin, buildCsv({ Groupe: 'U12' }), { class_choices });

  expect(classes).toMatchObject([{ status: 'unknown' }]);
});

it('keeps a player in a class that the file does not name', async () => {
  const club = await createClubWithSeries({ title: 'U14' });
  await createSeries(club, { title: 'U12' });

  const { row_results } = await saveImport(club.admin, buildCsv({ Groupe: 'U14' }));

  expect(row_results[0].warnings).toMatchObject([{ code: 'CLASS_KEPT', other_value: 'U12' }]);
  expect(await listSessions(club.family)).toHaveLength(8);
});

it('enrols nobody in a class that would exceed 200 players', async () => {
  const { admin } = await createClubWithSeries({ title: 'U12' });
  const rows = Array.from({ length: 201 }, (_, index) => ({ Prénom: `Tom ${index}`, Groupe: 'U12' }));

  expect(await previewImport(admin, buildCsv(...rows))).toMatchObject({
    classes: [{ status: 'full' }],
    summary: { new_enrolment_count: 0 },
  });
});
