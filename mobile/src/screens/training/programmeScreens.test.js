import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listRequests, mockData, mockError } from '../../../test/apiMock';
import { submitAndFindScrollTarget, typeText } from '../../../test/fields';
import { pressLabel, pressText } from '../../../test/press';
import { buildNotification, buildPushData } from '../../../test/records';
import { buildExercise, buildPhysicalProgramme, renderHome, renderTraining } from '../../../test/training';

const LIST_ROUTE = 'GET /training/programmes';
const CREATE_ROUTE = 'POST /training/programmes';
const UPDATE_ROUTE = 'PATCH /training/programmes/programme';

const SPRINTS = buildExercise();
const WALL_SIT = buildExercise({ name: 'Wall sit', reps: 30, reps_unit: 'seconds', per_week: 7 });
const PROGRAMME = buildPhysicalProgramme({ exercises: [SPRINTS, WALL_SIT] });
const COMMITTEE_PROGRAMME = buildPhysicalProgramme({
  id: 'other',
  org_id: 'committee',
  organisation_name: 'Comité du Rhône',
});

async function openEditor() {
  mockData(LIST_ROUTE, [PROGRAMME]);
  mockData(UPDATE_ROUTE, PROGRAMME);
  await renderTraining('specialist', 'programmes');
  await pressLabel('Edit programme');
}

/** Presses Save, and resolves to the body that it sends to `route`. */
async function saveProgramme(route = UPDATE_ROUTE) {
  const requestCount = listRequests(route).length;
  await pressLabel('Save');
  await waitFor(() => expect(listRequests(route)).toHaveLength(requestCount + 1));
  return listRequests(route).at(-1).body;
}

describe('the programmes', () => {
  it('open from a push, with each organisation’s and no way for the family to edit', async () => {
    mockData(LIST_ROUTE, [PROGRAMME, COMMITTEE_PROGRAMME]);
    const { pushNotifications } = await renderHome();

    pushNotifications.tapPush(
      buildPushData({ id: 'me' }, buildNotification({ type: 'physical_programme_added', player_id: 'lea' })),
    );

    expect(await screen.findByText('Comité du Rhône')).toBeOnTheScreen();
    expect(screen.getByText('3 × 30 s · every day')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/programme$/)).toBeNull();
  });

  it('come without the logs for the coach of a shared player', async () => {
    await renderTraining('coach', 'logs', { org_id: 'other-club' });

    expect(await screen.findByText('No physical programme yet')).toBeOnTheScreen();
    expect(listRequests('GET /training/logs')).toEqual([]);
  });

  it('are deleted at the version on screen', async () => {
    mockData(LIST_ROUTE, [PROGRAMME, COMMITTEE_PROGRAMME]);
    mockData('DELETE /training/programmes/programme');
    await renderTraining('coach', 'programmes');

    await pressLabel('Delete programme');

    await screen.findByText('Programme deleted');
    expect(listRequests('DELETE /training/programmes/programme')).toMatchObject([{ params: { version: 1 } }]);
  });
});

describe('the editor', () => {
  it('creates the club’s programme beside a committee’s, from a suggestion and a new exercise', async () => {
    mockData(LIST_ROUTE, [COMMITTEE_PROGRAMME]);
    mockData(CREATE_ROUTE, PROGRAMME);
    await renderTraining('coach', 'programmes');

    await pressLabel('Create a programme');
    await pressLabel('Plank');
    await pressLabel('Add an exercise');
    fireEvent.changeText(screen.getByLabelText('Exercise'), 'Burpees ');
    await pressLabel('Decrease: Sets');

    expect(await saveProgramme(CREATE_ROUTE)).toEqual({
      player_id: 'lea',
      exercises: [
        { name: 'Plank', sets: 3, reps: 30, reps_unit: 'seconds', per_week: 3, note: null },
        { name: 'Burpees', sets: 2, reps: 10, reps_unit: 'repetitions', per_week: 2, note: null },
      ],
    });
  });

  it('scrolls to a collapsed exercise that is invalid', async () => {
    await openEditor();
    await pressText('Wall sit');
    await typeText('Sets', '');
    await pressLabel('Done');

    expect(await submitAndFindScrollTarget('Save')).toHaveTextContent(/^2Wall sit/);
  });

  it('scrolls to the error of an empty list', async () => {
    await renderTraining('coach', 'programmes');
    await pressLabel('Create a programme');

    expect(await submitAndFindScrollTarget('Save')).toHaveTextContent(/Add at least one exercise/);
  });

  it('reorders the exercises', async () => {
    await openEditor();

    await pressLabel('Reorder');
    await pressLabel('Move Wall sit up');

    expect(await saveProgramme()).toEqual({ version: 1, exercises: [WALL_SIT, SPRINTS] });
  });

  it('removes an exercise', async () => {
    await openEditor();

    await pressText('Sprints');
    await pressLabel('Remove');

    expect((await saveProgramme()).exercises).toEqual([WALL_SIT]);
  });

  it('undoes a removal', async () => {
    await openEditor();
    await pressText('Sprints');
    await pressLabel('Remove');

    await pressText('Undo');

    expect((await saveProgramme()).exercises).toEqual([SPRINTS, WALL_SIT]);
  });

  it('flags a collapsed exercise without a name', async () => {
    await openEditor();
    await pressLabel('Add an exercise');
    await pressLabel('Done');

    await pressLabel('Save');

    expect(await screen.findByText('Needs correcting')).toBeOnTheScreen();
  });
});

describe('when another editor acted first', () => {
  async function saveConflictingEdit(savedExercises = [{ ...SPRINTS, sets: 5 }]) {
    await openEditor();
    await pressLabel('Plank');
    mockData(LIST_ROUTE, [{ ...PROGRAMME, version: 2, exercises: savedExercises }]);
    mockError(UPDATE_ROUTE, 409, 'EDIT_CONFLICT');
    await saveProgramme();
    await screen.findByText(/^Sofia Benali saved first/);
    await screen.findByRole('button', { name: 'Save', busy: false });
  }

  it('explains the merge in a single alert', async () => {
    await saveConflictingEdit();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Sofia Benali saved first.* Removed: Wall sit\.$/);
  });

  it('saves both edits over the new version', async () => {
    await saveConflictingEdit();
    mockData(UPDATE_ROUTE, PROGRAMME);

    expect(await saveProgramme()).toEqual({
      version: 2,
      exercises: [{ ...SPRINTS, sets: 5 }, expect.objectContaining({ name: 'Plank' })],
    });
  });

  it('scrolls to the error of a merged list that exceeds 30 exercises', async () => {
    const exercises = Array.from({ length: 30 }, (_value, index) =>
      buildExercise({ name: `Drill ${index}` }),
    );
    await saveConflictingEdit(exercises);

    expect(await submitAndFindScrollTarget('Save')).toHaveTextContent(/Remove 1 exercise to save/);
  });

  it('recreates a deleted programme from the draft', async () => {
    await openEditor();
    mockData(LIST_ROUTE, []);
    mockError(UPDATE_ROUTE, 404, 'NOT_FOUND');
    mockData(CREATE_ROUTE, PROGRAMME);

    await saveProgramme();

    expect(await screen.findByText(/^This programme was deleted/)).toBeOnTheScreen();
    await screen.findByRole('button', { name: 'Save', busy: false });
    expect((await saveProgramme(CREATE_ROUTE)).exercises).toEqual([SPRINTS, WALL_SIT]);
  });
});
