import { act, fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { mockData, mockError, mockList } from '../../../test/apiMock';
import { pickDateTime } from '../../../test/fields';
import { pressLabel, pressText } from '../../../test/press';
import {
  ADAM,
  buildCallUp,
  buildEntry,
  renderTournaments,
  TOURNAMENT,
  waitForSave,
} from '../../../test/tournaments';
import { openNotification } from '../../features/notifications/openNotification';

async function choosePlayers(names) {
  await pressLabel('Players');
  for (const name of names) {
    await pressText(name);
  }
  await pressText('Done');
}

describe('call-ups', () => {
  const CALL_UPS = [
    buildCallUp({ id: 'first', status: 'accepted' }),
    buildCallUp({ id: 'second', player: ADAM }),
  ];

  it('are summed up by tournament, one tap from Today', async () => {
    const counts = { accepted_count: 8, declined_count: 1, unanswered_count: 3 };
    mockList('GET /callups/summaries', [
      { ...counts, id: TOURNAMENT.id, tournament: TOURNAMENT, deadline: CALL_UPS[0].deadline },
    ]);
    await renderTournaments('coach');

    await pressText('Tournaments');

    expect(await screen.findByText('3 no answer')).toBeOnTheScreen();
  });

  it('lead a manager from an empty catalogue to the tournament form', async () => {
    await renderTournaments('section_head', 'NewCallUps');
    mockList('GET /tournaments', []);

    await pressLabel('Tournament');
    await pressText('New tournament');

    expect(await screen.findByText('The whole club will see it.')).toBeOnTheScreen();
  });

  it('of a tournament list the players without an answer first', async () => {
    await renderTournaments('coach', 'TournamentPlayers', { callUps: CALL_UPS });

    const texts = await screen.findAllByText(/^(No answer|Accepted|Adam Diallo|Léa Martin)$/);

    expect(texts.map((text) => text.props.children)).toEqual([
      'No answer',
      'Adam Diallo',
      'Accepted',
      'Léa Martin',
    ]);
  });

  it('of a tournament are opened by the notification of an answer', async () => {
    await renderTournaments('coach', null, { callUps: CALL_UPS });

    act(() =>
      openNotification({ id: 'first', type: 'call_up_answered', audience: 'staff', subject_id: 'regional' }),
    );

    expect(await screen.findByText('1 accepted')).toBeOnTheScreen();
  });

  it('go to several players with a deadline and a note', async () => {
    mockData('POST /callups', CALL_UPS);
    await renderTournaments('coach', 'NewCallUps');

    await pressLabel('Tournament');
    await pressText('Regional Championship');
    await choosePlayers(['Adam Diallo', 'Léa Martin']);
    fireEvent.changeText(screen.getByLabelText('Note for the families'), ' Bring lunch. ');
    await pressText('Send 2 call-ups');

    expect(await waitForSave('POST /callups', '2 call-ups sent')).toEqual({
      tournament_id: 'regional',
      player_ids: ['adam', 'lea'],
      deadline: dayjs('2027-01-20T18:00').toISOString(),
      note: 'Bring lunch.',
    });
  });

  it('leave out a player who already has one', async () => {
    mockData('POST /callups', []);
    await renderTournaments('coach', 'TournamentPlayers', { callUps: [buildCallUp()] });
    await pressText('Call up players');

    await choosePlayers(['Adam Diallo', 'Léa Martin']);
    await screen.findByText(/^Léa already has a call-up/);
    await pressText('Send call-up');

    expect(await waitForSave('POST /callups', 'Call-up sent')).toMatchObject({ player_ids: ['adam'] });
  });

  it('show a refused deadline beside its field', async () => {
    mockError('POST /callups', 409, 'DEADLINE_IN_PAST');
    await renderTournaments('coach', 'Tournament');

    await pressText('Call up Léa');
    await pressText('Send call-up');

    await screen.findByText('Some fields need correcting.');
    expect(screen.getByLabelText('Answer by').props.accessibilityHint).toBe(
      'Choose a deadline in the future.',
    );
  });

  it('are edited together, by the changed field only', async () => {
    mockData('PATCH /callups', CALL_UPS);
    await renderTournaments('coach', 'TournamentPlayers', { callUps: CALL_UPS });
    await pressText('Edit all');

    await pickDateTime('Answer by', '2027-01-22T12:00');
    await pressText('Save');

    expect(await waitForSave('PATCH /callups', 'Edit all')).toEqual({
      call_up_ids: ['second', 'first'],
      deadline: dayjs('2027-01-22T18:00').toISOString(),
    });
  });

  it('can be withdrawn', async () => {
    mockData('POST /callups/withdraw');
    await renderTournaments('coach', 'Tournament', { callUps: [CALL_UPS[0]] });

    await pressText('Withdraw');

    expect(await waitForSave('POST /callups/withdraw', 'Call-up withdrawn')).toEqual({
      call_up_ids: ['first'],
    });
  });

  it.each([
    ['coach', []],
    ['section_head', ['Withdraw']],
  ])('of another author offer a %s the actions %j', async (role, expectedLabels) => {
    await renderTournaments(role, 'Tournaments', { callUps: [buildCallUp({ author_id: 'other' })] });
    await screen.findByText('Call up Léa');
    await screen.findByText('Answer by Friday 18:00');

    const labels = screen.queryAllByText(/^(Accept|Edit|Withdraw)$/).map((text) => text.props.children);

    expect(labels).toEqual(expectedLabels);
  });

  it('have no shortcut for a specialist', async () => {
    await renderTournaments('specialist', 'Player');

    await screen.findByText('Progress');

    expect(screen.queryByText('Tournaments')).toBeNull();
  });
});

describe('programmes', () => {
  async function addPlayers(savedEntries) {
    mockData('POST /programme', savedEntries);
    await renderTournaments('coach', 'TournamentPlayers', { segment: 'programme' });
    await pressText('Add players');
    await choosePlayers(['Adam Diallo', 'Léa Martin']);
    await pressText('Entered');
    await pressText('Add to programme');
  }

  it.each([
    [['Léa Martin'], 'The family will be notified.'],
    [['Adam Diallo', 'Léa Martin'], 'The families will be notified.'],
  ])('say who is notified when adding %j', async (playerNames, expectedNote) => {
    await renderTournaments('coach', 'TournamentPlayers', { segment: 'programme' });
    await pressText('Add players');

    await choosePlayers(playerNames);

    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  });

  it('take a tournament for several players', async () => {
    await addPlayers([buildEntry({ player: ADAM }), buildEntry()]);

    expect(await waitForSave('POST /programme', 'Add players')).toEqual({
      tournament_id: 'regional',
      player_ids: ['adam', 'lea'],
      status: 'entered',
    });
  });

  it('report an overlap with the added tournament', async () => {
    await addPlayers([buildEntry({ player: ADAM }), buildEntry({ overlapping_tournaments: [TOURNAMENT] })]);

    expect(await screen.findByText('Added. It overlaps with another tournament for Léa.')).toBeOnTheScreen();
  });

  it('show a new status', async () => {
    const withdrawnEntry = buildEntry({ id: 'first', status: 'withdrawn' });
    await renderTournaments('coach', 'TournamentPlayers', {
      segment: 'programme',
      entries: [buildEntry({ id: 'first' })],
    });
    await pressText('Léa Martin');
    mockData('PATCH /programme/first', withdrawnEntry);
    mockList('GET /programme', [withdrawnEntry]);

    await pressText('Mark as withdrawn');

    expect(await waitForSave('PATCH /programme/first', 'Withdrawn')).toEqual({ status: 'withdrawn' });
  });

  it('lose a deleted entry', async () => {
    mockData('DELETE /programme/first');
    await renderTournaments('coach', 'TournamentPlayers', {
      segment: 'programme',
      entries: [buildEntry({ id: 'first' })],
    });
    await pressText('Léa Martin');
    mockList('GET /programme', []);

    await pressText('Remove from programme');

    expect(await screen.findByText('No players yet')).toBeOnTheScreen();
  });
});
