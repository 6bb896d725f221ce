import { NOTIFICATION_TYPES } from '@tamis/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { mockData, mockList } from '../../../test/apiMock';
import { pressButton } from '../../../test/press';
import { buildAccount, buildNotification } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { APPEARANCES_BY_TYPE } from '../../features/notifications/NotificationRow';

function mockInbox(notifications) {
  const unreadNotifications = notifications.filter((notification) => !notification.read_at);
  mockList('GET /notifications', notifications);
  mockData('GET /notifications/unread-count', { unread_count: unreadNotifications.length });
}

async function openInbox(bellLabel) {
  await renderApp({ account: buildAccount() });
  await pressButton(bellLabel);
}

it('describes each notification', async () => {
  mockInbox([buildNotification()]);

  await openInbox('Notifications, 1 unread');

  expect(await screen.findByText('Session on Wednesday 13 January at 17:00.')).toBeOnTheScreen();
});

it('asks for an update to read a notification of an unknown type', async () => {
  mockInbox([buildNotification({ type: 'racket_restrung' })]);

  await openInbox('Notifications, 1 unread');

  expect(await screen.findByText('Update Tamis to read it.')).toBeOnTheScreen();
});

it('has an icon for every notification type', () => {
  expect(NOTIFICATION_TYPES.filter((type) => !APPEARANCES_BY_TYPE[type]?.icon)).toEqual([]);
});

it('explains an empty inbox', async () => {
  mockInbox([]);

  await openInbox('Notifications');

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

it('marks every notification read', async () => {
  const notification = buildNotification();
  mockInbox([notification]);
  await openInbox('Notifications, 1 unread');
  await screen.findByLabelText('Unread');
  mockData('POST /notifications/read-all');
  mockInbox([{ ...notification, read_at: '2027-01-13T18:00:00.000Z' }]);

  fireEvent.press(screen.getByRole('button', { name: 'Mark all as read' }));

  await waitFor(() => expect(screen.queryByLabelText('Unread')).not.toBeOnTheScreen());
});
