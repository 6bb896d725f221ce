import { NOTIFICATION_TYPES } from '@tamis/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Children, Fragment } from 'react';
import { buildAnnouncement } from '../../test/announcements';
import { listRequests, mockData, mockError, mockList } from '../../test/apiMock';
import { typeText } from '../../test/fields';
import { pressLabel, pressText } from '../../test/press';
import { buildAccount, buildNotification, buildPushData } from '../../test/records';
import { navigateTo } from '../../test/renderApp';
import { buildSessionAt, family, hugo, lea, mockSchedule, renderSchedule } from '../../test/schedule';
import { navigationRef, Stack } from './navigators';
import { getNotificationRoute } from './notificationRoutes';

const coach = buildAccount({ role: 'coach', players: [lea, hugo] });
const session = buildSessionAt('2027-01-18T17:00', { players: [lea, hugo] });
const familyNotification = buildNotification({ id: 'first', player_id: hugo.id, session_id: session.id });
const staffNotification = buildNotification({ audience: 'staff', session_id: session.id });

beforeEach(() => {
  mockSchedule([session]);
  mockData(`GET /sessions/${session.id}`, session);
});

function findSessionSheet() {
  return screen.findByLabelText('U12 Competition');
}

/** Lists the notification types whose screen or tab is missing from the mounted navigator of `audience`. */
function listTypesWithoutScreen(audience) {
  const stackState = navigationRef.getRootState().routes[0].state;
  const tabsRoute = stackState.routes[0];
  return NOTIFICATION_TYPES.filter((type) => {
    const target = getNotificationRoute(buildNotification({ type, audience, subject_id: 'subject' })).params;
    return target.screen === tabsRoute.name
      ? !tabsRoute.state.routeNames.includes(target.params.screen)
      : !stackState.routeNames.includes(target.screen);
  });
}

function listScreenProps(element) {
  return Children.toArray(element.props.children).flatMap((child) =>
    child.type === Fragment ? listScreenProps(child) : child.props,
  );
}

it.each([
  ['family', family],
  ['staff', buildAccount({ role: 'admin' })],
])('gives a getId to each %s screen that a notification opens on a record', async (audience, account) => {
  await renderSchedule({ account });
  const targetNames = NOTIFICATION_TYPES.map((type) =>
    buildNotification({ type, audience, subject_id: 'subject' }),
  )
    .map((notification) => getNotificationRoute(notification).params)
    .filter((target) => target.params && !target.params.screen)
    .map((target) => target.screen);

  const screens = listScreenProps(screen.UNSAFE_getAllByType(Stack.Navigator).at(-1));

  expect(screens.filter(({ name, getId }) => targetNames.includes(name) && !getId)).toEqual([]);
});

it('lacks a family screen only for types that go to staff alone', async () => {
  await renderSchedule();

  expect(listTypesWithoutScreen('family')).toEqual(['shared_player_added', 'shared_player_removed']);
});

it('lacks a staff screen only for types that go to families alone', async () => {
  await renderSchedule({ account: buildAccount({ role: 'admin' }) });

  expect(listTypesWithoutScreen('staff')).toEqual([
    'remark_added',
    'objectives_set',
    'objectives_changed',
    'review_published',
    'review_corrected',
    'consent_changed',
    'player_deletion_declined',
    'document_expiring',
    'player_archived',
    'player_restored',
    'guardian_linked',
  ]);
});

it('opens the session of the right child from a push', async () => {
  const { pushNotifications } = await renderSchedule();

  pushNotifications.tapPush(buildPushData(family, familyNotification));

  expect(await findSessionSheet()).toHaveTextContent(/Hugo Martin/);
});

it('opens the session of the right child from the inbox', async () => {
  mockList('GET /notifications', [familyNotification]);
  await renderSchedule();
  navigateTo('Inbox');

  await pressText(/was marked absent$/);

  expect(await findSessionSheet()).toHaveTextContent(/Hugo Martin/);
});

it('opens the same session again after its sheet was closed', async () => {
  const { pushNotifications } = await renderSchedule();
  pushNotifications.tapPush(buildPushData(family, familyNotification));
  await pressLabel('Close');

  pushNotifications.tapPush(buildPushData(family, familyNotification));

  expect(await findSessionSheet()).toBeOnTheScreen();
});

it('opens the inbox, not a sibling’s profile, for an erased child', async () => {
  const notification = buildNotification({
    type: 'player_erased',
    player_id: null,
    data: { organisation_name: 'TC des Tilleuls' },
  });
  mockList('GET /notifications', [notification]);
  const { pushNotifications } = await renderSchedule();

  pushNotifications.tapPush(buildPushData(family, notification));

  expect(await screen.findByText('Your child’s record has been erased')).toBeOnTheScreen();
});

describe('a push about deleted sessions', () => {
  async function tapDeletionPush({ account = family, session_count = 1, isInInbox = true }) {
    const notification = buildNotification({
      type: 'session_cancelled',
      audience: account === family ? 'family' : 'staff',
      player_id: lea.id,
      session_id: null,
      data: { session_count, starts_at: session.starts_at },
    });
    mockList('GET /notifications', isInInbox ? [notification] : []);
    const { pushNotifications } = await renderSchedule({ account });
    pushNotifications.tapPush(buildPushData(account, notification));
  }

  it.each([
    [{ session_count: 1 }, 'The session on Monday 18 January at 17:00 is no longer on the schedule.'],
    [{ session_count: 12 }, '12 sessions will not take place, starting Monday 18 January at 17:00.'],
    [{ isInInbox: false }, 'It’s no longer on the schedule.'],
  ])('explains the deletion, given %j', async (options, expectedMessage) => {
    await tapDeletionPush(options);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('leads a coach to the day of the first one', async () => {
    await tapDeletionPush({ account: coach });
    await screen.findByText(/^The session on/);

    await pressText('See the schedule');

    expect(await screen.findByRole('radio', { name: /^Monday 18 January/ })).toBeChecked();
  });
});

it('tells a coach who became a specialist that a session is unavailable, not deleted', async () => {
  const account = buildAccount({ role: 'specialist' });
  const notification = { ...staffNotification, type: 'cancellation_announced' };
  mockError(`GET /sessions/${session.id}`, 404, 'NOT_FOUND');

  await renderSchedule({ account, launchPushData: buildPushData(account, notification) });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

it('marks an opened notification read', async () => {
  const { pushNotifications } = await renderSchedule();

  pushNotifications.tapPush(buildPushData(family, familyNotification));

  await waitFor(() => expect(listRequests('POST /notifications/first/read')).toHaveLength(1));
});

it('switches a coach to the family tabs at a cold start', async () => {
  await renderSchedule({ account: coach, launchPushData: buildPushData(coach, familyNotification) });

  expect(await findSessionSheet()).toHaveTextContent(/Hugo Martin/);
});

it('switches back to the staff tabs and opens the roster above them', async () => {
  const { pushNotifications } = await renderSchedule({ account: coach });
  pushNotifications.tapPush(buildPushData(coach, familyNotification));

  pushNotifications.tapPush(buildPushData(coach, staffNotification));

  expect(await screen.findByText('Mark all present')).toBeOnTheScreen();
  expect(navigationRef.canGoBack()).toBe(true);
});

it('opens an announcement to a coach’s family in the staff tabs', async () => {
  mockData('GET /announcements/announcement', buildAnnouncement({ read_at: '2027-01-12T12:00:00.000Z' }));
  const { pushNotifications } = await renderSchedule({ account: coach });
  const notification = buildNotification({ type: 'announcement_added', subject_id: 'announcement' });

  pushNotifications.tapPush(buildPushData(coach, notification));

  await screen.findByText('Bring a cake.');
  expect(navigationRef.getRootState().routes[0].name).toBe('Staff');
});

describe('a push for the other tabs, over an unsent remark', () => {
  async function tapPushOverRemark(isDiscardConfirmed) {
    const { dialogs, pushNotifications } = await renderSchedule({ account: coach });
    navigateTo('NewRemark', { players: [lea] });
    await typeText('Remark', 'Good footwork');
    dialogs.confirm.mockResolvedValueOnce(isDiscardConfirmed);
    await act(async () => pushNotifications.tapPush(buildPushData(coach, familyNotification)));
  }

  it('keeps the text if the coach continues editing', async () => {
    await tapPushOverRemark(false);

    expect(screen.getByDisplayValue('Good footwork')).toBeOnTheScreen();
  });

  it('opens if the coach discards the text', async () => {
    await tapPushOverRemark(true);

    expect(await findSessionSheet()).toBeOnTheScreen();
  });
});

it('ignores a tap on another account’s push', async () => {
  const { pushNotifications } = await renderSchedule();

  pushNotifications.tapPush(buildPushData(coach, familyNotification));

  expect(screen.getByLabelText('Léa, switch child')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Close')).not.toBeOnTheScreen();
});

it('presents only the signed-in account’s pushes in the foreground', async () => {
  const { pushNotifications } = await renderSchedule();
  const [shouldShow] = pushNotifications.setForegroundFilter.mock.lastCall;

  expect(shouldShow(buildPushData(family, familyNotification))).toBe(true);
  expect(shouldShow(buildPushData(coach, familyNotification))).toBe(false);
});

it('opens the inbox only for an erased player and for an unknown type', () => {
  const inboxTypes = [...NOTIFICATION_TYPES, 'racket_restrung'].filter(
    (type) => getNotificationRoute(buildNotification({ type })).params.screen === 'Inbox',
  );

  expect(inboxTypes).toEqual(['player_erased', 'racket_restrung']);
});
