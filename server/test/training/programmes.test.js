import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import {
  buildExercise,
  createPhysicalProgramme,
  patchPhysicalProgramme,
  postPhysicalProgramme,
} from '@tamis/dev/testing/trainingFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { queryAsOwner } from '../support/ownerQueries.js';
import { listNotificationTypes } from '../support/records.js';
import { backdateNotification } from '../support/reviews.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

const PLANK = buildExercise({ name: 'Plank', reps: 30, reps_unit: 'seconds', note: 'Keep the back flat.' });
const LUNGES = buildExercise({ name: 'Lunges' });

async function createProgrammeFixture() {
  const club = await createClubFixture(server);
  return { ...club, programme: await createPhysicalProgramme(club.admin, club.player) };
}

async function listExerciseNames({ family, player }) {
  const programmes = await getData(family.client.get('/training/programmes', { player_id: player.id }));
  return programmes.flatMap((programme) => programme.exercises.map((exercise) => exercise.name));
}

describe('a physical programme', () => {
  it('is created with its organisation and editor', async () => {
    const { programme } = await createProgrammeFixture();

    expect(programme).toMatchObject({
      exercises: [{ name: 'Squats', sets: 3, reps: 12, reps_unit: 'repetitions', per_week: 2, note: null }],
      version: 1,
      organisation_name: 'TC des Tilleuls',
      editor_name: 'Marc Girard',
    });
  });

  it('keeps its exercises in the saved order', async () => {
    const club = await createProgrammeFixture();

    await patchPhysicalProgramme(club.admin, club.programme, [PLANK, buildExercise(), LUNGES]);

    expect(await listExerciseNames(club)).toEqual(['Plank', 'Squats', 'Lunges']);
  });

  it('is deleted with its notifications', async () => {
    const club = await createProgrammeFixture();

    await getData(club.admin.client.delete(`/training/programmes/${club.programme.id}?version=1`));

    expect(await listExerciseNames(club)).toEqual([]);
    expect(await listNotificationTypes(club.family)).toEqual([]);
  });
});

describe('concurrent editors', () => {
  it('refuses a save that started from an earlier version', async () => {
    const club = await createProgrammeFixture();
    await patchPhysicalProgramme(club.admin, club.programme, [PLANK]);

    const response = await patchPhysicalProgramme(club.admin, club.programme, [LUNGES]);

    expect([response.status, response.body.code]).toEqual([409, 'EDIT_CONFLICT']);
    expect(await listExerciseNames(club)).toEqual(['Plank']);
  });

  it('accepts one of two simultaneous saves', async () => {
    const { admin, programme } = await createProgrammeFixture();

    const responses = await Promise.all(
      [PLANK, LUNGES].map((exercise) => patchPhysicalProgramme(admin, programme, [exercise])),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('accepts one of two simultaneous creations', async () => {
    const { admin, player } = await createClubFixture(server);

    const responses = await Promise.all(
      [PLANK, LUNGES].map((exercise) => postPhysicalProgramme(admin, player, [exercise])),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
  });

  it('refuses to delete a version that the caller has not seen', async () => {
    const { admin, programme } = await createProgrammeFixture();
    await patchPhysicalProgramme(admin, programme, [PLANK]);

    const response = await admin.client.delete(`/training/programmes/${programme.id}?version=1`);

    expect(response.body.code).toBe('EDIT_CONFLICT');
  });

  it('accepts the retry of a save without a new version', async () => {
    const { admin, programme } = await createProgrammeFixture();
    await patchPhysicalProgramme(admin, programme, [PLANK]);

    expect(await getData(patchPhysicalProgramme(admin, programme, [PLANK]))).toMatchObject({ version: 2 });
  });

  it('accepts the retry of a creation without a second notification', async () => {
    const { admin, family, player } = await createProgrammeFixture();

    await createPhysicalProgramme(admin, player);

    expect(await listNotificationTypes(family)).toEqual(['physical_programme_added']);
  });
});

describe('the family', () => {
  it('gets a push that names no exercise', async () => {
    const { family } = await createProgrammeFixture();
    await waitForJobs(server);

    expect(server.pushSender.listPushesTo(family)).toMatchObject([
      { title: 'New physical programme for Léa', body: 'Prepared by Marc Girard.' },
    ]);
  });

  it.each([
    ['11 hours 59 minutes', 1],
    ['12 hours', 2],
  ])('has, after a change %s later, %i notifications', async (interval, expectedCount) => {
    const { admin, family, programme } = await createProgrammeFixture();
    const statement = 'UPDATE physical_programmes SET notified_at = notified_at - $1::interval WHERE id = $2';
    await queryAsOwner(server, statement, [interval, programme.id]);

    await getData(patchPhysicalProgramme(admin, programme, [PLANK]));

    expect(await listNotificationTypes(family)).toHaveLength(expectedCount);
  });

  it('is notified once of two consecutive changes', async () => {
    const { admin, family, programme } = await createProgrammeFixture();
    await backdateNotification(server, 'physical_programmes', programme);

    const savedProgramme = await getData(patchPhysicalProgramme(admin, programme, [PLANK]));
    await getData(patchPhysicalProgramme(admin, savedProgramme, [PLANK, LUNGES]));

    expect(await listNotificationTypes(family)).toEqual([
      'physical_programme_changed',
      'physical_programme_added',
    ]);
  });
});

describe('invalid exercises', () => {
  let club;

  beforeAll(async () => {
    club = await createClubFixture(server);
  });

  it.each([
    ['exercises', []],
    ['exercises', Array(31).fill(LUNGES)],
    ['exercises.0.name', [buildExercise({ name: ' ' })]],
    ['exercises.0.sets', [buildExercise({ sets: 0 })]],
    ['exercises.0.reps', [buildExercise({ reps: 1.5 })]],
    ['exercises.0.per_week', [buildExercise({ per_week: 15 })]],
  ])('are refused, naming %s', async (field, exercises) => {
    const response = await postPhysicalProgramme(club.admin, club.player, exercises);

    expect([response.status, response.body.details[0].field]).toEqual([422, field]);
  });
});
