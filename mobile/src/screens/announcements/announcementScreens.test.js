import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAnnouncement } from '../../../test/announcements';
import { listRequests, mockData, mockError, mockList, mockRoute } from '../../../test/apiMock';
import { setServerTime } from '../../../test/clock';
import { setOnline } from '../../../test/device';
import { waitForElementCount } from '../../../test/elements';
import { typeText } from '../../../test/fields';
import { pressLabel, pressText } from '../../../test/press';
import { buildAccount, buildPlayer, buildSeries, buildSession } from '../../../test/records';
import { navigateTo, renderApp, restartApp } from '../../../test/renderApp';
import { waitForBody } from '../../../test/requests';
import { mockSessions } from '../../../test/staff';

const PATH = '/announcements/announcement';
const LEA = buildPlayer({ id: 'lea' });
const SENT_ANNOUNCEMENT = buildAnnouncement({
  author_id: 'me',
  is_recipient: false,
  player_ids: [],
  recipient_count: 3,
  read_count: 2,
});

function renderAs(role) {
  setServerTime('2027-01-13T10:00');
  return renderApp({ account: buildAccount({ id: 'me', role, players: role === 'family' ? [LEA] : [] }) });
}

function buildSessionAt(time, overrides) {
  return buildSession({
    starts_at: new Date(`2027-01-13T${time}`).toISOString(),
    coach_id: 'me',
    players: [LEA],
    ...overrides,
  });
}

describe('a recipient', () => {
  function mockReceived(overrides) {
    const announcement = buildAnnouncement(overrides);
    mockList('GET /announcements', [announcement]);
    mockData(`GET ${PATH}`, announcement);
    mockData(`POST ${PATH}/read`);
  }

  it('sees on the home tab which of the cancelled sessions is back on', async () => {
    const sessions = [
      buildSessionAt('17:00', { cancelled_at: '2027-01-13T08:00:00.000Z' }),
      buildSessionAt('18:00', { title: 'Fitness' }),
    ];
    mockReceived({ is_cancellation: true, sessions });

    await renderAs('family');

    expect(await screen.findByText('Fitness is back on')).toBeOnTheScreen();
  });

  it.each(['family', 'coach', 'specialist'])('who is a %s reads it from the home tab', async (role) => {
    mockReceived({ is_staff_recipient: role !== 'family' });
    await renderAs(role);

    await pressText('Club party');

    await waitFor(() => expect(listRequests(`POST ${PATH}/read`)).toHaveLength(1));
    expect(screen.queryByLabelText('Announcement actions')).toBeNull();
  });

  it('is told which of their children it concerns', async () => {
    mockReceived();
    setServerTime('2027-01-13T10:00');

    await renderApp({ account: buildAccount({ players: [buildPlayer({ first_name: 'Hugo' }), LEA] }) });

    expect(await screen.findByText('For Léa')).toBeOnTheScreen();
  });

  async function readOffline() {
    mockReceived();
    const adapters = await renderAs('family');
    await screen.findByText('Club party');
    setOnline(false);
    await pressText('Club party');
    await screen.findByText('For Léa');
    return adapters;
  }

  it('reports an offline reading after a restart', async () => {
    await restartApp(await readOffline());

    setOnline(true);

    expect(await waitForBody(`POST ${PATH}/read`)).toEqual({ edited_at: null });
  });

  it('sees it as read while still offline', async () => {
    await readOffline();

    await pressLabel('Back');

    await screen.findByText('Club party');
    expect(screen.queryByLabelText('Not read yet')).toBeNull();
  });

  it('is told when the open announcement is deleted', async () => {
    mockReceived();
    const { realtime } = await renderAs('family');
    await pressText('Club party');
    mockError(`GET ${PATH}`, 404, 'NOT_FOUND');

    act(() => realtime.emitEvent('announcement.changed'));

    expect(await screen.findByText('Announcement unavailable')).toBeOnTheScreen();
  });

  it('finds the message in the sheet of the cancelled session', async () => {
    const session = buildSessionAt('17:00', { cancelled_at: '2027-01-13T08:00:00.000Z' });
    mockSessions([session]);
    mockReceived({ is_cancellation: true, title: null, body: 'Flooded courts.', sessions: [session] });
    await renderAs('family');

    await pressText('U12 Competition');

    await waitForElementCount(
      () => screen.queryAllByText('Flooded courts.', { includeHiddenElements: true }),
      2,
    );
  });
});

describe('the author', () => {
  async function openSentAnnouncement() {
    mockList('GET /announcements/sent', [SENT_ANNOUNCEMENT]);
    mockData(`GET ${PATH}`, SENT_ANNOUNCEMENT);
    mockRoute(`GET ${PATH}/recipients`).reply(({ params }) => {
      const display_name = params.is_read ? 'Claire Martin' : 'Nathalie Petit';
      const recipient = {
        id: display_name,
        display_name,
        role: 'family',
        player_names: ['Léa'],
        read_at: null,
      };
      return [200, { data: [recipient], meta: { next_cursor: null } }];
    });
    await renderAs('coach');
    await pressLabel('Announcements');
    await pressText('Read by 2 of 3');
  }

  it('sees who has not read it', async () => {
    await openSentAnnouncement();

    expect(await screen.findByText('Nathalie Petit')).toBeOnTheScreen();
  });

  it('sees who has read it', async () => {
    await openSentAnnouncement();

    await pressText('Read (2)');

    expect(await screen.findByText('Claire Martin')).toBeOnTheScreen();
  });

  it('corrects it without notifying again', async () => {
    mockData(`PATCH ${PATH}`, SENT_ANNOUNCEMENT);
    await openSentAnnouncement();

    await pressLabel('Announcement actions');
    await pressText('Edit');
    await typeText('Message', 'Bring two cakes.');
    await pressLabel('No, it’s minor');
    await pressLabel('Save');

    expect(await waitForBody(`PATCH ${PATH}`)).toEqual({
      title: 'Club party',
      body: 'Bring two cakes.',
      is_resent: false,
    });
  });

  it('deletes it, and returns to the updated list', async () => {
    mockData(`DELETE ${PATH}`);
    await openSentAnnouncement();
    mockList('GET /announcements/sent', []);

    await pressLabel('Announcement actions');
    await pressText('Delete');

    expect(await screen.findByText('No announcements yet')).toBeOnTheScreen();
  });
});

describe('sending', () => {
  beforeEach(() => {
    mockData('POST /announcements/preview', { recipient_count: 14, unreachable_player_names: ['Adam'] });
    mockData(`GET ${PATH}`, SENT_ANNOUNCEMENT);
    mockList(`GET ${PATH}/recipients`, []);
    mockList('GET /session-series', [
      buildSeries({ id: 'u10', title: 'U10', coach_id: 'me' }),
      buildSeries({ id: 'u12', title: 'U12', coach_id: 'me' }),
      buildSeries({ title: 'U18' }),
    ]);
    mockSessions([
      buildSessionAt('08:00', { title: 'Ended' }),
      buildSessionAt('09:30', { id: 'running', title: 'In progress' }),
      buildSessionAt('14:00', { title: 'Already off', cancelled_at: '2027-01-12T08:00:00.000Z' }),
      buildSessionAt('15:00', { id: 'colleague', title: 'A colleague’s', coach_id: 'other' }),
      buildSessionAt('17:00', { id: 'evening', title: 'Evening' }),
    ]);
  });

  async function openComposer(role) {
    mockData('POST /announcements', SENT_ANNOUNCEMENT);
    await renderAs(role);
    navigateTo('NewAnnouncement');
    await typeText('Title', 'Club party');
    fireEvent.changeText(screen.getByLabelText('Message'), 'Bring a cake.');
  }

  it('says how many will receive it, and whose family cannot', async () => {
    await openComposer('section_head');

    await pressLabel('Everyone');

    expect(await screen.findByText('14 people will receive it.')).toBeOnTheScreen();
    expect(screen.getByText(/^No active family account for Adam/)).toBeOnTheScreen();
  });

  it('lets a coach address their own classes only', async () => {
    await openComposer('coach');
    expect(screen.queryByLabelText('Everyone')).toBeNull();

    await pressLabel('The families of these classes');
    await pressLabel('Select all');
    await pressLabel('Done');
    await pressLabel('Send');

    expect(await waitForBody('POST /announcements')).toMatchObject({
      scope: 'classes',
      series_ids: ['u10', 'u12'],
    });
  });

  it('lets a coach address one session', async () => {
    await openComposer('coach');

    await pressLabel('Sessions');
    await pressLabel('The families of these sessions');
    await pressText('Evening');
    await pressLabel('Done');
    await pressLabel('Send');

    expect(await waitForBody('POST /announcements')).toMatchObject({
      scope: 'sessions',
      session_ids: ['evening'],
    });
  });

  it('repeats the id when a lost response is retried', async () => {
    await openComposer('section_head');
    mockRoute('POST /announcements').networkError();
    await pressLabel('Staff');
    await pressLabel('Send');
    await screen.findByText('Tamis is slow to answer');

    await pressLabel('Send');

    await waitFor(() => expect(listRequests('POST /announcements')).toHaveLength(2));
    const [firstRequest, secondRequest] = listRequests('POST /announcements');
    expect(secondRequest.body).toEqual({
      ...firstRequest.body,
      id: expect.stringContaining(firstRequest.body.id),
    });
  });

  async function submitRainForm() {
    mockData('POST /announcements/cancellations', SENT_ANNOUNCEMENT);
    await pressLabel('Cancel for bad weather');
    await pressLabel('Select all');
    await pressLabel('Rain');
    await pressLabel(/^Cancel \d sessions$/);
  }

  it.each([
    ['coach', ['running', 'evening']],
    ['section_head', ['running', 'colleague', 'evening']],
  ])('lets a %s cancel %j for rain in one request', async (role, expectedIds) => {
    await renderAs(role);

    await submitRainForm();

    expect(await waitForBody('POST /announcements/cancellations')).toMatchObject({
      session_ids: expectedIds,
      body: 'The rain has made the courts unplayable. See you at the next session!',
    });
  });

  it('cancels nothing without the confirmation', async () => {
    const { dialogs } = await renderAs('coach');
    dialogs.confirm.mockResolvedValue(false);

    await submitRainForm();

    await waitFor(() => expect(dialogs.confirm).toHaveBeenCalled());
    expect(listRequests('POST /announcements/cancellations')).toEqual([]);
  });
});
