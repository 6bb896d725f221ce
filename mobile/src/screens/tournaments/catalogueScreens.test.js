import { act, fireEvent, screen } from '@testing-library/react-native';
import { mockData, mockError } from '../../../test/apiMock';
import { pickDateTime, typeText } from '../../../test/fields';
import { pressLabel, pressText } from '../../../test/press';
import {
  buildTournament,
  COMMITTEE_FIELDS,
  renderTournaments,
  TOURNAMENT,
  waitForSave,
} from '../../../test/tournaments';

describe('the catalogue', () => {
  it('is a segment of the Admin tab', async () => {
    await renderTournaments('admin', 'Admin');

    await pressText('Catalogue');

    expect(await screen.findByText('Regional Championship')).toBeOnTheScreen();
  });

  it('drops a tournament that is deleted while on screen', async () => {
    const { realtime } = await renderTournaments('coach', 'TournamentPlayers');
    await screen.findByText('No call-ups yet');
    mockError('GET /tournaments/regional', 404, 'NOT_FOUND');

    act(() => realtime.emitEvent('tournament.changed'));

    expect(await screen.findByText(/you no longer have access/)).toBeOnTheScreen();
  });

  it('takes a new tournament with a category of its own', async () => {
    mockData('POST /tournaments', TOURNAMENT);
    await renderTournaments('section_head', 'NewTournament');

    await typeText('Name', 'Winter Open');
    fireEvent.changeText(screen.getByLabelText('Place'), 'Bron');
    await pickDateTime('First day', '2027-02-06T12:00');
    fireEvent.press(screen.getAllByText('Other')[0]);
    fireEvent.changeText(screen.getByLabelText('Name of the category'), '11/12 ans');
    await pressText('Departmental');
    await pressText('Add to catalogue');

    expect(await waitForSave('POST /tournaments', 'No call-ups yet')).toEqual({
      name: 'Winter Open',
      location: 'Bron',
      start_date: '2027-02-06',
      end_date: '2027-02-06',
      category: '11/12 ans',
      level: 'departmental',
    });
  });

  it('keeps the length of a postponed tournament', async () => {
    mockData('PATCH /tournaments/regional', TOURNAMENT);
    await renderTournaments('section_head', 'TournamentPlayers');
    await pressLabel('Tournament actions');
    await pressText('Edit tournament');

    await pickDateTime('First day', '2027-02-06T12:00');
    await pressText('Save');

    expect(await waitForSave('PATCH /tournaments/regional', 'No call-ups yet')).toEqual({
      start_date: '2027-02-06',
      end_date: '2027-02-07',
    });
  });

  it('warns that deleting a future tournament cancels it', async () => {
    mockData('DELETE /tournaments/regional');
    const { dialogs } = await renderTournaments('section_head', 'TournamentPlayers');

    await pressLabel('Tournament actions');
    await pressText('Delete tournament');

    await screen.findByText('Tournament deleted from the catalogue');
    expect(dialogs.confirm.mock.calls[0][0].message).toContain('told that it is cancelled');
  });

  it.each([
    ['a coach', 'coach', TOURNAMENT],
    ['a club for the committee’s tournament', 'section_head', buildTournament(COMMITTEE_FIELDS)],
  ])('offers no actions to %s', async (_description, role, tournament) => {
    await renderTournaments(role, 'TournamentPlayers', { tournament });

    await screen.findByText('No call-ups yet');

    expect(screen.queryByLabelText('Tournament actions')).toBeNull();
  });
});
