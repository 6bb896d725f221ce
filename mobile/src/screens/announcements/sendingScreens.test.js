import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildTodaySession, renderAppAs, SENT_ANNOUNCEMENT } from '../../../test/announcements';
import { listRequests, mockData, mockList, mockRoute } from '../../../test/apiMock';
import { submitAndFindScrollTarget, typeText } from '../../../test/fields';
import { pressLabel, pressText } from '../../../test/press';
import { buildSeries } from '../../../test/records';
import { navigateTo } from '../../../test/renderApp';
import { waitForBody } from '../../../test/requests';
import { mockSessions } from '../../../test/staff';

const PATH = '/announcements/announcement';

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
    buildTodaySession('08:00', { title: 'Ended' }),
    buildTodaySession('09:30', { id: 'running', title: 'In progress' }),
    buildTodaySession('14:00', { title: 'Already off', cancelled_at: '2027-01-12T08:00:00.000Z' }),
    buildTodaySession('15:00', { id: 'colleague', title: 'A colleague’s', coach_id: 'other' }),
    buildTodaySession('17:00', { id: 'evening', title: 'Evening' }),
  ]);
});

async function openComposer(role) {
  mockData('POST /announcements', SENT_ANNOUNCEMENT);
  await renderAppAs(role);
  navigateTo('NewAnnouncement');
  await typeText('Title', 'Club party');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Bring a cake.');
}

it('previews the reach of the chosen audience', async () => {
  await openComposer('section_head');

  await pressLabel('Everyone');

  expect(await screen.findByText('14 people will be notified.')).toBeOnTheScreen();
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
  await renderAppAs(role);

  await submitRainForm();

  expect(await waitForBody('POST /announcements/cancellations')).toMatchObject({
    session_ids: expectedIds,
    body: 'The rain has made the courts unplayable. See you at the next session!',
  });
});

it('cancels nothing without the confirmation', async () => {
  const { dialogs } = await renderAppAs('coach');
  dialogs.confirm.mockResolvedValue(false);

  await submitRainForm();

  await waitFor(() => expect(dialogs.confirm).toHaveBeenCalled());
  expect(listRequests('POST /announcements/cancellations')).toEqual([]);
});

it('scrolls to the error above the sessions when none is checked', async () => {
  await renderAppAs('coach');
  await pressLabel('Cancel for bad weather');
  await pressLabel('Rain');

  expect(await submitAndFindScrollTarget('Cancel sessions')).toHaveTextContent(
    /Make a choice to continue\.$/,
  );
});
