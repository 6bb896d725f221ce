import { act, screen, waitFor } from '@testing-library/react-native';
import { renderAdminTab } from '../../../test/admin';
import { listRequests, mockData, mockList } from '../../../test/apiMock';
import { setServerTime } from '../../../test/clock';
import { pickDateTime, submitAndFindScrollTarget } from '../../../test/fields';
import { pressLabel, pressText } from '../../../test/press';
import { buildAccount, buildPlayer, buildSession } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { renderScreen } from '../../../test/renderScreen';
import { FigureTiles } from '../../features/overview/FigureTiles';
import { navigationRef } from '../../navigation/navigators';
import { AttendanceExportScreen } from './AttendanceExportScreen';

const FIGURES = { attendance_counts: { present: 5, late: 0, absent: 2, excused: 1 }, attendance_rate: 63 };

const CLASS = {
  id: 'series-id',
  title: 'Match play',
  weekday_index: 3,
  start_time: '17:00',
  end_time: '18:30',
  ...FIGURES,
};

const OVERVIEW = {
  ...FIGURES,
  from: '2026-12-15',
  to: '2027-01-13',
  player_count: 12,
  session_count: 8,
  weeks: [{ start_date: '2027-01-04', ...FIGURES }],
  classes: [CLASS],
  repeatedly_absent_count: 1,
  unmarked_session_count: 2,
  certificate_counts: { missing: 3, expired: 2, expiring: 1 },
  review_quarter: '2026-Q4',
  due_review_count: 7,
};

async function renderOverview(fields, accountFields) {
  setServerTime('2027-01-13T10:00');
  mockData('GET /overview', { ...OVERVIEW, ...fields });
  const adapters = await renderApp({ account: buildAccount({ role: 'section_head', ...accountFields }) });
  await pressLabel('Overview');
  return adapters;
}

async function submitExport({ fileSystem, sharing }) {
  await pressText('Export for Excel');
  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
  return fileSystem.downloadTemporaryFile.mock.calls[0][0];
}

describe('the overview', () => {
  it('labels a figure of 1 in the singular', () => {
    const certificate_counts = { missing: 1, expired: 0, expiring: 0 };

    renderScreen(<FigureTiles overview={{ ...OVERVIEW, certificate_counts }} periodName="season" />);

    expect(screen.getByText('Certificate')).toBeOnTheScreen();
  });

  it('is not offered to a coach', async () => {
    await renderApp({ account: buildAccount({ role: 'coach' }) });
    await screen.findByLabelText('Tournaments');

    expect(screen.queryByLabelText('Overview')).toBeNull();
  });

  it('offers the admin of an empty club to add a player', async () => {
    mockData('GET /overview', { ...OVERVIEW, player_count: 0 });
    await renderAdminTab();

    await pressText('Overview');

    expect(await screen.findByText('No players to follow yet')).toBeOnTheScreen();
    expect(screen.getByText('Add a player')).toBeOnTheScreen();
  });

  it('tells an empty committee that clubs share players', async () => {
    await renderOverview(
      { player_count: 0 },
      { organisation: { ...buildAccount().organisation, type: 'committee' } },
    );

    expect(await screen.findByText(/Once clubs share players/)).toBeOnTheScreen();
  });

  it('describes its chart', async () => {
    await renderOverview();

    expect(await screen.findByLabelText('Week of 4 Jan, 63%.')).toBeOnTheScreen();
  });

  it('opens the repeated absences of the selected period', async () => {
    mockList('GET /overview/players', [{ ...buildPlayer(), ...FIGURES, missed_count: 3 }]);
    await renderOverview();

    await pressText('Season');
    await pressLabel('Repeated absences, 1, This season');

    expect(await screen.findByText('Missed 3 of 8, 1 excused')).toBeOnTheScreen();
    expect(listRequests('GET /overview/players')[0].params).toEqual({
      from: '2026-09-01',
      to: '2027-01-13',
      has_repeated_absences: true,
    });
  });

  it('leads from an unmarked session to its roster', async () => {
    const session = buildSession({ title: 'Fitness', players: [buildPlayer()] });
    mockList('GET /overview/unmarked-sessions', [session]);
    mockData(`GET /sessions/${session.id}`, session);
    await renderOverview();

    await pressLabel('Attendance not taken, 2, Last 30 days');
    await pressText('Fitness');

    expect(await screen.findByLabelText('Present, Léa Martin')).toBeOnTheScreen();
  });

  it('leads from an expired certificate to its player', async () => {
    const player = buildPlayer();
    mockList('GET /overview/certificates', [{ ...player, status: 'expired', valid_until: '2027-01-02' }]);
    mockData(`GET /players/${player.id}`, player);
    await renderOverview();

    await pressLabel('Certificates, 6, Missing or expiring');
    await pressText('Expired on 2 Jan 2027');

    await waitFor(() =>
      expect(navigationRef.getCurrentRoute()).toMatchObject({
        name: 'Player',
        params: { playerId: player.id },
      }),
    );
  });

  it('is refetched after going back to it', async () => {
    mockList('GET /reviews/worklist', []);
    await renderOverview();
    await pressLabel('Reviews due, 7, October – December 2026');
    await waitFor(() => expect(listRequests('GET /reviews/worklist')).toHaveLength(1));
    mockData('GET /overview', { ...OVERVIEW, due_review_count: 6 });

    act(() => navigationRef.goBack());

    expect(await screen.findByLabelText(/^Reviews due, 6/)).toBeOnTheScreen();
  });
});

describe('the export', () => {
  it('starts from the period and class that were open', async () => {
    mockList('GET /overview/players', []);
    const adapters = await renderOverview();
    await pressText('Match play');

    await pressText('Export attendance');

    expect(await submitExport(adapters)).toBe(
      'https://tamis.test/attendance/export?from=2026-12-15&to=2027-01-13&layout=totals&class_id=series-id',
    );
  });

  it('takes another period and layout', async () => {
    const adapters = await renderOverview();
    await pressLabel('Export attendance');

    await pressText('Last season');
    await pressText('Each session');

    expect(await submitExport(adapters)).toBe(
      'https://tamis.test/attendance/export?from=2025-09-01&to=2026-08-31&layout=sessions',
    );
  });

  async function renderTooLongExport() {
    const adapters = renderScreen(<AttendanceExportScreen route={{ params: { periodName: 'season' } }} />);
    await pickDateTime('First day', '2026-01-12T12:00');
    return adapters;
  }

  it('refuses more than a year', async () => {
    const { fileSystem } = await renderTooLongExport();

    await pressText('Export for Excel');

    expect(await screen.findByText('Choose a period of one year at most.')).toBeOnTheScreen();
    expect(fileSystem.downloadTemporaryFile).not.toHaveBeenCalled();
  });

  it('scrolls to the error of its period', async () => {
    await renderTooLongExport();

    expect(await submitAndFindScrollTarget('Export for Excel')).toHaveTextContent(/^Last day/);
  });
});
