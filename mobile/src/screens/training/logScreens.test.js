import { fireEvent, screen } from '@testing-library/react-native';
import { apiMock, mockData, mockError, mockList, mockRoute } from '../../../test/apiMock';
import { setOnline } from '../../../test/device';
import { pickDateTime, typeText } from '../../../test/fields';
import { pressLabel, pressText } from '../../../test/press';
import { navigateTo, restartApp } from '../../../test/renderApp';
import { waitForBody, waitForEmptyQueue, waitForRequest } from '../../../test/requests';
import { buildTrainingLog, PLAYER, renderHome, renderTraining } from '../../../test/training';
import { useQueueStore } from '../../services/offlineQueue';

const LOG = buildTrainingLog({ id: 'log', note: 'Ladder drills' });
const LOGS = [
  LOG,
  buildTrainingLog({ date: '2027-01-11', minutes: 60, effort: 2 }),
  buildTrainingLog({ date: '2027-01-10', minutes: 30, effort: 9 }),
];

async function addLog() {
  await pressLabel('Log a workout');
  await pressLabel('45 min');
  await pressLabel('8, Very hard');
  await pressLabel('Save');
  await screen.findByText('8 · Very hard');
}

describe('the Training tile', () => {
  it('totals the week since Monday, also under an empty schedule', async () => {
    mockList('GET /training/logs', LOGS);

    await renderHome();

    expect(await screen.findByText('1 h 40 this week')).toBeOnTheScreen();
  });

  it('counts the logs beyond the first page', async () => {
    mockRoute('GET /training/logs').reply(({ params: { cursor } }) => [
      200,
      { data: [cursor ? LOGS[1] : LOG], meta: { next_cursor: cursor ? null : 'next' } },
    ]);

    await renderHome();

    expect(await screen.findByText('1 h 40 this week')).toBeOnTheScreen();
  });

  it('opens the follow-up sheet', async () => {
    await renderHome();

    await pressText('None this week');

    expect(await screen.findByText('No workouts logged yet')).toBeOnTheScreen();
  });
});

describe('the follow-up sheet', () => {
  it('describes the chart to a screen reader, latest week first', async () => {
    mockList('GET /training/logs', LOGS);

    await renderTraining();

    const expectedStart =
      'Time and average effort over the last 8 weeks. Week of 11 Jan, 1 h 40 · effort 4/10. ' +
      'Week of 4 Jan, 30 min · effort 9/10. Week of 28 Dec, Nothing logged.';
    expect(await screen.findByLabelText(expectedStart, { exact: false })).toBeOnTheScreen();
  });

  it('is read-only for a specialist', async () => {
    mockList('GET /training/logs', LOGS);
    await renderTraining('specialist');

    await pressText('Ladder drills');

    expect(screen.queryByText(/^(Log a workout|Delete)$/)).toBeNull();
  });

  it('explains why another guardian’s log cannot be changed', async () => {
    mockList('GET /training/logs', [{ ...LOG, author_id: 'other' }]);
    await renderTraining();

    await pressText('Ladder drills');

    expect(screen.getByText('Only the person who logged this workout can change it.')).toBeOnTheScreen();
  });
});

describe('the log form', () => {
  it('sends an earlier date, typed minutes and a note', async () => {
    mockData('POST /training/logs');
    await renderTraining();

    await pressLabel('Log a workout');
    await pressText('Another day');
    await pickDateTime('Date', '2027-01-08T12:00');
    fireEvent.changeText(screen.getByLabelText('How many minutes?'), '52');
    await pressLabel('Increase: How many minutes?');
    await pressLabel('4, Moderate');
    fireEvent.changeText(screen.getByLabelText('Note'), ' Hill run ');
    await pressLabel('Save');

    expect(await waitForBody('POST /training/logs')).toEqual({
      id: expect.any(String),
      player_id: 'lea',
      date: '2027-01-08',
      minutes: 55,
      effort: 4,
      note: 'Hill run',
    });
  });

  it('reports a missing effort and an excessive duration', async () => {
    await renderTraining();
    await pressLabel('Log a workout');

    await typeText('How many minutes?', '601');
    await pressLabel('Save');

    expect(await screen.findByText('Make a choice to continue.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a number from 1 to 600.')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('keeps a new log across a restart, without any cached log', async () => {
    setOnline(false);
    const adapters = await renderTraining();
    await addLog();

    await restartApp(adapters);
    navigateTo('Training', { playerId: PLAYER.id });

    expect(await screen.findByText('Waiting to be sent')).toBeOnTheScreen();
  });

  it('sends the creation, correction and deletion of one log in order', async () => {
    apiMock.onAny(/^\/training\/logs\/.+/).reply(200, { data: null });
    mockData('POST /training/logs');
    setOnline(false);
    await renderTraining();
    await addLog();
    await pressText('8 · Very hard');
    await pressText('Edit');
    await pressLabel('3, Light');
    await pressLabel('Save');
    await pressText('3 · Light');
    await pressText('Delete');
    await screen.findByText('Workout deleted');

    setOnline(true);

    await waitForEmptyQueue();
    const writes = apiMock.history.filter(
      ({ method, url }) => method !== 'get' && url.startsWith('/training'),
    );
    const path = `/training/logs/${JSON.parse(writes[0].data).id}`;
    expect(writes.map(({ method, url }) => `${method} ${url}`)).toEqual([
      'post /training/logs',
      `patch ${path}`,
      `delete ${path}`,
    ]);
    expect(JSON.parse(writes[1].data)).toEqual({ effort: 3, update_id: expect.any(String) });
  });

  it('keeps a sent log on screen when the refetch fails', async () => {
    mockRoute('POST /training/logs').reply(({ data }) => [201, { data: buildTrainingLog(JSON.parse(data)) }]);
    await renderTraining();
    await screen.findByText('No workouts logged yet');
    mockError('GET /training/logs', 500, 'INTERNAL_ERROR');

    await addLog();

    await waitForEmptyQueue();
    expect(screen.getByText('8 · Very hard')).toBeOnTheScreen();
  });

  it('treats the deletion of a missing log as a success', async () => {
    mockList('GET /training/logs', [LOG]);
    mockError('DELETE /training/logs/log', 404, 'NOT_FOUND');
    await renderTraining();

    await pressText('Ladder drills');
    await pressText('Delete');

    await waitForRequest('DELETE /training/logs/log');
    await waitForEmptyQueue();
    expect(useQueueStore.getState().refusals).toEqual([]);
  });

  it('says which log the server refused', async () => {
    mockError('POST /training/logs', 403, 'FORBIDDEN');
    setOnline(false);
    await renderTraining();
    await addLog();

    setOnline(true);

    expect(
      await screen.findByText(/^Léa’s workout on Wednesday 13 January \(45 min\) wasn’t saved/),
    ).toBeOnTheScreen();
  });
});
