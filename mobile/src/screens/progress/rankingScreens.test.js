import { setImmediate } from 'node:timers';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { listRequests, mockData, mockError, mockList } from '../../../test/apiMock';
import { pressButton, pressLabel, pressText } from '../../../test/press';
import { mockRecords, OWN_RECORD_FIELDS, PLAYER, renderProgress } from '../../../test/progress';
import { buildAccount, buildRankingEntry } from '../../../test/records';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { waitForBody } from '../../../test/requests';
import { i18n } from '../../i18n';

const LATEST_ENTRY = buildRankingEntry({
  ...OWN_RECORD_FIELDS,
  id: 'latest',
  date: '2027-01-05',
  ranking: '30/1',
});
const ENTRIES = [
  LATEST_ENTRY,
  buildRankingEntry({ date: '2026-08-04', ranking: '30', points: 240 }),
  buildRankingEntry({ date: '2026-03-03', ranking: '30/5' }),
];

async function pickRanking(ranking) {
  await pressLabel('Ranking');
  await pressText(ranking);
}

describe('the ranking card', () => {
  it('says what comes next without a ranking', async () => {
    await renderProgress();

    expect(await screen.findByText(/as soon as the coach enters a first ranking/)).toBeOnTheScreen();
  });

  it.each([
    ['2026-03-03', '30/5', 'Up 4 since March'],
    ['2026-01-06', '30', 'Down 1 since Jan 2026'],
    ['2026-12-01', '30/1', 'Same as in December'],
  ])('compares with the entry of %s at %s as "%s"', async (date, ranking, expectedText) => {
    mockRecords('/rankings', [LATEST_ENTRY, buildRankingEntry({ date, ranking })]);

    await renderProgress();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('summarises the chart for a screen reader', async () => {
    mockRecords('/rankings', ENTRIES);

    await renderProgress();

    expect(await screen.findByLabelText(/^Ranking chart/)).toHaveAccessibleName(
      'Ranking chart. 3 rankings, from 30/5 on 3 March 2026 to 30/1 on 5 January 2027. Best: 30.',
    );
  });

  async function tapChart(x) {
    fireEvent(await screen.findByTestId('chart-plot'), 'layout', { nativeEvent: { layout: { width: 300 } } });
    // GestureDetector takes the callbacks of a new render asynchronously.
    await act(() => new Promise(setImmediate));
    act(() => fireGestureHandler(getByGestureTestId('chart-tap'), [{ state: State.ACTIVE, x }]));
  }

  it('rests the tooltip of the highest point on the baseline', async () => {
    mockRecords('/rankings', ENTRIES);
    await renderProgress();

    await tapChart(170);

    expect(screen.getByTestId('chart-tooltip')).toHaveStyle({ bottom: 29 });
  });

  it('shows the value nearest to a touch', async () => {
    mockRecords('/rankings', ENTRIES);
    await renderProgress();

    await tapChart(170);

    expect(screen.getByText('30 · 240 points')).toBeOnTheScreen();
    expect(screen.getByText('4 August 2026')).toBeOnTheScreen();
  });

  it('labels the first of a month with an ordinal in French', async () => {
    mockRecords('/rankings', [
      buildRankingEntry({ date: '2027-01-01' }),
      buildRankingEntry({ date: '2026-12-08' }),
    ]);
    await renderProgress();
    fireEvent(await screen.findByTestId('chart-plot'), 'layout', { nativeEvent: { layout: { width: 300 } } });

    await act(() => i18n.changeLanguage('fr'));

    expect(screen.getByText('1er janv.')).toBeOnTheScreen();
  });

  it('follows a change made on another phone', async () => {
    const { realtime } = await renderProgress();
    await screen.findByText('No ranking yet');
    mockRecords('/rankings', [LATEST_ENTRY]);

    act(() => realtime.emitEvent('ranking.changed', { player_id: PLAYER.id }));

    expect(await screen.findByText('First ranking')).toBeOnTheScreen();
  });

  it('is neither shown nor requested for a specialist', async () => {
    await renderProgress('specialist');
    await screen.findByText('No results yet');

    expect(screen.queryByText('No ranking yet')).toBeNull();
    expect(listRequests('GET /rankings')).toEqual([]);
  });
});

describe('adding a ranking', () => {
  async function fillForm(points) {
    await renderProgress('coach');
    await pressButton('Add a ranking');
    await pickRanking('15/5');
    fireEvent.changeText(screen.getByLabelText('Points'), points);
  }

  it.each([
    ['240', 240],
    ['', null],
  ])('sends today’s date and the points %j as %s', async (text, points) => {
    mockData('POST /rankings', LATEST_ENTRY);
    await fillForm(text);

    await pressButton('Save');

    await screen.findByText('Ranking added');
    expect(listRequests('POST /rankings')).toMatchObject([
      { body: { player_id: 'lea', date: '2027-01-13', ranking: '15/5', points } },
    ]);
  });

  it('refuses points that are not a whole number', async () => {
    await fillForm('12,5');

    await pressButton('Save');

    expect(await screen.findByText('Enter a whole number, such as 240.')).toBeOnTheScreen();
  });

  it('keeps the input when the date already has a ranking', async () => {
    mockError('POST /rankings', 409, 'RANKING_DATE_TAKEN');
    await fillForm('240');

    await pressButton('Save');

    expect(await screen.findByText(/already a ranking on this date/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Points')).toHaveDisplayValue('240');
  });
});

describe('the ranking history', () => {
  async function openHistory(entries = ENTRIES) {
    mockRecords('/rankings', entries);
    await renderProgress('coach');
    await pressText('History');
    return screen.findAllByLabelText(/^Actions for the ranking/);
  }

  it('offers actions on a colleague’s entries', async () => {
    expect(await openHistory()).toHaveLength(3);
  });

  it('offers no action on a committee’s entry', async () => {
    expect(await openHistory([LATEST_ENTRY, { ...ENTRIES[1], org_id: 'committee' }])).toHaveLength(1);
  });

  it('corrects an entry', async () => {
    const [actionsButton] = await openHistory();
    fireEvent.press(actionsButton);
    await pressButton('Edit ranking');
    await pickRanking('15/4');
    mockData('PATCH /rankings/latest');
    mockList('GET /rankings', [{ ...LATEST_ENTRY, ranking: '15/4' }, ENTRIES[1]]);

    await pressButton('Save');

    expect(await waitForBody('PATCH /rankings/latest')).toEqual({
      date: '2027-01-05',
      ranking: '15/4',
      points: null,
    });
    expect(await screen.findByText('Up 2')).toBeOnTheScreen();
  });

  it('deletes an entry', async () => {
    const [actionsButton] = await openHistory();
    fireEvent.press(actionsButton);
    mockData('DELETE /rankings/latest');
    mockList('GET /rankings', []);

    await pressButton('Delete');

    expect(await screen.findByText('No ranking yet')).toBeOnTheScreen();
    expect(listRequests('DELETE /rankings/latest')).toHaveLength(1);
  });
});

it.each(['Players', 'Player'])('shows the current ranking as a badge in %s', async (routeName) => {
  mockRecords('/players', [{ ...PLAYER, ranking: 'vert' }]);
  await renderApp({ account: buildAccount({ role: 'coach' }) });

  navigateTo(routeName, { playerId: PLAYER.id });

  expect(await screen.findByLabelText('Ranking Green')).toBeOnTheScreen();
});
