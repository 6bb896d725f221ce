import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { renderAdminTab } from '../../../test/admin';
import { listRequests, mockData, mockError, mockList } from '../../../test/apiMock';
import { pickDateTime } from '../../../test/fields';
import { COACH, renderPlanningScreen } from '../../../test/planning';
import { pressLabel, pressText } from '../../../test/press';
import { buildAccount, buildPlayer, buildSeries } from '../../../test/records';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { waitForBody } from '../../../test/requests';

describe('copying classes', () => {
  const COPY_ROUTE = 'POST /session-series/copies';
  const dates = { start_date: '2026-09-07', end_date: '2027-06-27' };
  const skipped_ranges = [{ start_date: '2026-10-17', end_date: '2026-11-01' }];
  const u10 = buildSeries({ ...dates, title: 'U10', skipped_ranges });
  const u12 = buildSeries({ ...dates, title: 'U12' });
  const u10Copy = buildSeries({
    title: 'U11',
    start_date: '2027-09-06',
    end_date: '2028-06-25',
    source_series_id: u10.id,
  });

  function renderCopyForm(series) {
    mockData(COPY_ROUTE, { series_ids: [u10Copy.id] });
    return renderPlanningScreen('CopySeries', { series });
  }

  it('sends the checked classes, with dates and holidays a year later', async () => {
    await renderCopyForm([u10, u12]);
    await pressText('16 Oct – 31 Oct');
    await pressText('U12');
    await pressText('Empty classes');

    await pressText('Copy 1 class');

    expect(await waitForBody(COPY_ROUTE)).toEqual({
      series: [{ id: u10.id }],
      start_date: '2027-09-06',
      end_date: '2028-06-25',
      skipped_ranges: [{ start_date: '2027-10-16', end_date: '2027-10-31' }],
      include_players: false,
    });
  });

  it('asks before copying without holidays', async () => {
    const { dialogs } = await renderCopyForm([u10]);
    dialogs.confirm.mockResolvedValue(false);

    await pressText('Copy 1 class');

    await waitFor(() =>
      expect(dialogs.confirm).toHaveBeenCalledWith(expect.objectContaining({ title: 'Create 42 sessions?' })),
    );
    expect(listRequests(COPY_ROUTE)).toEqual([]);
  });

  it('leaves a class that ended early unchecked', async () => {
    await renderCopyForm([u10, { ...u12, end_date: '2026-11-30' }]);

    expect(await screen.findByRole('checkbox', { name: /Ended on 30 Nov/ })).not.toBeChecked();
  });

  it('does not offer a class that was already copied', async () => {
    await renderCopyForm([u10, u12, u10Copy]);

    expect(await screen.findByText('Already planned')).toBeOnTheScreen();
    expect(screen.getByText('Copy 1 class')).toBeOnTheScreen();
  });

  it('requires a replacement for a coach who is no longer eligible', async () => {
    await renderCopyForm([{ ...u10, has_eligible_coach: false }]);

    await pressText('Copy 1 class');

    expect(await screen.findByText('Some fields need correcting.')).toBeOnTheScreen();
  });

  it('takes a replacement for a coach who was suspended while the form was open', async () => {
    await renderCopyForm([u10]);
    await pressText('16 Oct – 31 Oct');
    mockError(COPY_ROUTE, 409, 'COACH_NOT_ELIGIBLE');
    mockList('GET /session-series', [{ ...u10, has_eligible_coach: false, coach_name: 'Paul Blanc' }]);
    await pressText('Copy 1 class');

    await pressLabel('New coach for U10');
    await pressText('Julien Roche');
    await pressText('Copy 1 class');

    await waitFor(() => expect(listRequests(COPY_ROUTE)).toHaveLength(2));
    expect(listRequests(COPY_ROUTE)[1].body.series).toEqual([{ id: u10.id, coach_id: COACH.id }]);
  });

  it('explains that there is nothing to copy', async () => {
    await renderCopyForm([]);

    expect(await screen.findByText('No classes to copy')).toBeOnTheScreen();
  });

  it('dates only next season’s classes in the class list', async () => {
    await renderPlanningScreen('Sessions', { series: [u10, u10Copy] });

    expect(await screen.findByText(/^From \d/)).toHaveTextContent('From 6 Sep 2027');
  });
});

describe('archiving', () => {
  const lea = buildPlayer({ id: 'lea' });
  const archivedLea = { ...lea, archived_at: '2027-01-08T12:00:00.000Z' };

  async function renderPlayer(player) {
    const adapters = await renderAdminTab({ players: [player] });
    navigateTo('PlayerAdmin', { playerId: 'lea' });
    await screen.findByText('Link an existing account');
    return adapters;
  }

  it.each([
    ['archive', lea, archivedLea, 'Archive player', 'Restore player'],
    ['restore', archivedLea, lea, 'Restore player', 'Archive player'],
  ])('offers the opposite action after %s', async (action, player, savedPlayer, label, expectedLabel) => {
    await renderPlayer(player);
    mockData(`POST /players/lea/${action}`, savedPlayer);
    mockData('GET /players/lea', savedPlayer);

    await pressText(label);

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('sends nothing when the admin declines', async () => {
    const { dialogs } = await renderPlayer(lea);
    dialogs.confirm.mockResolvedValue(false);

    await pressText('Archive player');

    await waitFor(() => expect(dialogs.confirm).toHaveBeenCalledTimes(1));
    expect(listRequests('POST /players/lea/archive')).toEqual([]);
  });

  it('finds archived players with a filter', async () => {
    await renderAdminTab({ setupProgress: { archived_player_count: 2 } });
    fireEvent.press(within(screen.getByLabelText('Admin sections')).getByText('Players'));

    await pressText('Archived (2)');

    await waitFor(() => expect(listRequests('GET /players').at(-1).params.status).toBe('archived'));
  });

  it('warns before an archived player is entered again', async () => {
    await renderAdminTab({ players: [archivedLea] });
    navigateTo('NewPlayer');

    fireEvent.changeText(screen.getByLabelText('First name'), 'Léa');
    fireEvent.changeText(screen.getByLabelText('Last name'), 'Martin');
    await pickDateTime('Date of birth', '2015-01-01T00:00');

    expect(await screen.findByText(/is archived\. Restore that record/)).toBeOnTheScreen();
    expect(listRequests('GET /players').at(-1).params.status).toBe('all');
  });

  it('explains the empty schedule to the family', async () => {
    await renderApp({ account: buildAccount({ role: 'family', players: [archivedLea] }) });

    expect(await screen.findByText('Léa’s record is archived')).toBeOnTheScreen();
  });
});
