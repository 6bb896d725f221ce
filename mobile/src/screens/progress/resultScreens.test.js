import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listRequests, mockData, mockError, mockList, mockRoute } from '../../../test/apiMock';
import { typeText } from '../../../test/fields';
import { pressButton, pressText } from '../../../test/press';
import { mockRecords, OWN_RECORD_FIELDS, renderProgress } from '../../../test/progress';
import { buildResult, buildStatistics } from '../../../test/records';
import { waitForBody } from '../../../test/requests';

const RESULT = buildResult({ ...OWN_RECORD_FIELDS, id: 'first' });
const STATISTICS = buildStatistics({
  wins: 3,
  losses: 1,
  win_rate: 75,
  recent_form: [true, false, true, true],
  best_win: buildResult({ event_name: 'County Cup' }),
  against: { ...buildStatistics().against, higher: { wins: 1, losses: 1, win_rate: 50 } },
  seasons: [
    { season: 2026, wins: 2, losses: 1, win_rate: 67 },
    { season: 2025, wins: 1, losses: 0, win_rate: 100 },
  ],
});

function getOutcomeChip(name) {
  return screen.getByRole('radio', { name });
}

describe('statistics', () => {
  async function openStatistics(role) {
    mockData('GET /results/statistics', STATISTICS);
    await renderProgress(role);
    await pressText('Statistics');
    await screen.findByText('4 matches');
  }

  it('show a dash as the win rate without matches', async () => {
    await renderProgress();

    expect(await screen.findByLabelText('— Win rate')).toBeOnTheScreen();
  });

  it('detail the recent form, the best win and the opponents’ levels', async () => {
    await openStatistics();

    expect(screen.getByLabelText('Recent form, latest first: Win, Loss, Win, Win')).toBeOnTheScreen();
    expect(screen.getByText('County Cup')).toBeOnTheScreen();
    expect(screen.getByLabelText('Higher ranked, 1 win · 1 loss, 50%')).toBeOnTheScreen();
  });

  it('narrow to the chosen season', async () => {
    await openStatistics();
    mockData('GET /results/statistics', { ...STATISTICS, wins: 1, losses: 0, win_rate: 100 });

    fireEvent.press(screen.getByLabelText('2025–26'));

    expect(await screen.findByText('1 match')).toBeOnTheScreen();
    expect(listRequests('GET /results/statistics').at(-1).params).toEqual({ player_id: 'lea', season: 2025 });
  });

  it('leave out the opponents’ levels for a specialist', async () => {
    await openStatistics('specialist');

    expect(screen.queryByText('Higher ranked')).toBeNull();
  });
});

describe('the latest results', () => {
  it('show each match from the player’s side', async () => {
    mockRecords('/results', [RESULT]);

    await renderProgress();

    expect(await screen.findByText('Semi-final · vs 30 · 10 Jan')).toBeOnTheScreen();
    expect(screen.getByText('6–4 7–6⁵')).toBeOnTheScreen();
  });

  it('name the organisation of a committee’s result', async () => {
    mockRecords('/results', [{ ...RESULT, org_id: 'committee', organisation_name: 'Comité du Rhône' }]);

    await renderProgress();

    expect(await screen.findByText('Comité du Rhône')).toBeOnTheScreen();
  });

  it('load with the other sections on Retry', async () => {
    ['/rankings', '/results', '/results/statistics'].forEach((path) =>
      mockError(`GET ${path}`, 422, 'VALIDATION_FAILED'),
    );
    await renderProgress();
    await screen.findByText('This didn’t load');
    mockList('GET /rankings', []);
    mockList('GET /results', [RESULT]);
    mockData('GET /results/statistics', STATISTICS);

    await pressButton('Retry');

    expect(await screen.findByText('Winter Open')).toBeOnTheScreen();
    expect(await screen.findByText('75%')).toBeOnTheScreen();
  });

  it('offer a specialist nothing to add', async () => {
    await renderProgress('specialist');
    await screen.findByText('No results yet');

    expect(screen.queryByLabelText(/^Add a/)).toBeNull();
  });
});

describe('the result form', () => {
  async function openForm(score) {
    mockData('POST /results', RESULT);
    await renderProgress();
    await pressText('Add a result');
    await typeText('Score', score);
  }

  it('shows how it read the score', async () => {
    await openForm('64 76(5)');

    expect(await screen.findByLabelText('Score for Léa: 6–4 7–6⁵')).toBeOnTheScreen();
  });

  it.each([
    ['4/6 6/3 10/8', 'Win'],
    ['4/6 3/6', 'Loss'],
  ])('proposes for %s a %s', async (score, expectedOutcome) => {
    await openForm(score);

    expect(getOutcomeChip(expectedOutcome)).toBeChecked();
  });

  it('withdraws its proposal for a retirement', async () => {
    await openForm('6-4');

    await typeText('Score', '6-4 2-3 ab.');

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('shows a loss typed winner first from the player’s side', async () => {
    await openForm('');
    fireEvent.press(getOutcomeChip('Loss'));

    await typeText('Score', '6-4 6-3');

    expect(await screen.findByLabelText('Score for Léa: 4–6 3–6')).toBeOnTheScreen();
  });

  it('swaps the sides of a retirement on request', async () => {
    await openForm('6-4 2-3 ab.');

    await pressText('Swap sides');

    expect(await screen.findByLabelText('Score for Léa: 4–6 3–2 ret.')).toBeOnTheScreen();
  });

  it('answers an unreadable score with an example', async () => {
    await openForm('six four');

    await pressText('Save');

    expect(await screen.findByText(/can’t be read.*such as 6-4 3-6 10-8/)).toBeOnTheScreen();
  });

  it('saves an unusual score after pointing it out', async () => {
    await openForm('7-2 6-1');
    await screen.findByText('Unusual score: check it before saving.');
    mockList('GET /results', [RESULT]);

    await pressText('Save');

    await screen.findByText('Winter Open');
    expect(listRequests('POST /results')).toMatchObject([
      { body: { player_id: 'lea', date: '2027-01-13', score: '7-2 6-1', won: true, event_name: null } },
    ]);
  });

  async function countDistinctIds(requestCount) {
    await waitFor(() => expect(listRequests('POST /results')).toHaveLength(requestCount));
    return new Set(listRequests('POST /results').flatMap(({ body }) => body.id ?? [])).size;
  }

  it('repeats the id when a lost response is retried', async () => {
    await openForm('6-4 6-3');
    mockRoute('POST /results').networkError();
    await pressText('Save');
    await screen.findByText(/^Tamis can’t be reached/);

    await pressText('Save');

    expect(await countDistinctIds(2)).toBe(1);
  });

  it('gives a new id to a second match with the same fields', async () => {
    await openForm('4-2 4-1');
    mockData('POST /results', { ...RESULT, date: '2027-01-13', event_name: null });
    await pressText('Save and add another');
    await waitFor(() => expect(screen.getByLabelText('Score')).toHaveDisplayValue(''));
    await typeText('Score', '4-2 4-1');

    await pressText('Save');

    expect(await countDistinctIds(2)).toBe(2);
  });

  it('keeps the event for the next match', async () => {
    await openForm('6-4 6-3');

    await pressText('Save and add another');

    expect(await screen.findByDisplayValue('Winter Open')).toBeOnTheScreen();
    expect(screen.getByLabelText('Score')).toHaveDisplayValue('');
  });
});

describe('a result', () => {
  async function openResult(result = RESULT) {
    mockRecords('/results', [result]);
    const adapters = await renderProgress();
    await pressText('Winter Open');
    await screen.findByLabelText(/^Score for Léa/);
    return adapters;
  }

  it('has no actions for another account than its author', async () => {
    await openResult({ ...RESULT, author_id: null, author_name: null });

    expect(screen.queryByText(/^(Edit|Delete)$/)).toBeNull();
  });

  it('is edited by its author', async () => {
    mockData('PATCH /results/first', RESULT);
    await openResult();
    await pressText('Edit');
    await pressText('Semi-final');
    await pressText('Final');

    await pressText('Save');

    expect(await waitForBody('PATCH /results/first')).toMatchObject({
      round: 'final',
      score: '6-4 7-6(5)',
      won: true,
    });
    await screen.findByText('Latest results');
  });

  it('is deleted by its author', async () => {
    await openResult();
    mockData('DELETE /results/first');
    mockList('GET /results', []);

    await pressText('Delete');

    expect(await screen.findByText('No results yet')).toBeOnTheScreen();
    expect(listRequests('DELETE /results/first')).toHaveLength(1);
  });

  it('closes when it is deleted on another phone', async () => {
    const { realtime } = await openResult();
    mockList('GET /results', []);

    act(() => realtime.emitEvent('result.changed', { player_id: 'lea' }));

    await waitFor(() => expect(screen.queryByText('Added by Julien Roche')).not.toBeOnTheScreen());
  });
});
