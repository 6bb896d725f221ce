import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestAdapters } from '../../../test/adapters';
import { listRequests, mockData, mockRoute } from '../../../test/apiMock';
import { setAppState } from '../../../test/device';
import { buildAccount } from '../../../test/records';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { retryConnection } from '../../services/connectivity';
import { startDeviceRegistration } from './deviceRegistration';

function listRegisteredTokens() {
  return listRequests('POST /devices').map((request) => request.body.token);
}

async function renderAccountScreen(pushPermission) {
  const { pushNotifications } = await renderApp({ account: buildAccount(), pushPermission });
  navigateTo('Account');
  return pushNotifications;
}

it('registers each device token once', async () => {
  const pushNotifications = await renderAccountScreen('granted');

  pushNotifications.rotateToken('device-token');
  pushNotifications.rotateToken('rotated-token');

  await waitFor(() => expect(listRegisteredTokens()).toEqual(['device-token', 'rotated-token']));
});

it('registers only after the user turns notifications on', async () => {
  await renderAccountScreen('undetermined');
  expect(listRegisteredTokens()).toEqual([]);

  fireEvent.press(screen.getByText('Turn on notifications'));

  await waitFor(() => expect(listRegisteredTokens()).toEqual(['device-token']));
});

it('opens the system settings when the permission is denied', async () => {
  const pushNotifications = await renderAccountScreen('denied');

  fireEvent.press(screen.getByText('Notifications are off'));

  expect(pushNotifications.openSettings).toHaveBeenCalledTimes(1);
});

it('registers on return from the system settings', async () => {
  const pushNotifications = await renderAccountScreen('denied');
  pushNotifications.getPermission.mockResolvedValue('granted');

  setAppState('active');

  await waitFor(() => expect(listRegisteredTokens()).toEqual(['device-token']));
});

describe('after notifications are turned off in the system settings', () => {
  let pushNotifications;
  let stopRegistration;

  beforeEach(async () => {
    ({ pushNotifications } = createTestAdapters());
    mockData('POST /devices');
    mockData('DELETE /devices');
    stopRegistration = startDeviceRegistration(pushNotifications);
    await waitFor(() => expect(listRegisteredTokens()).toEqual(['device-token']));
    await resumeWithPermission('denied');
  });

  afterEach(() => stopRegistration());

  async function resumeWithPermission(permission) {
    pushNotifications.getPermission.mockResolvedValue(permission);
    retryConnection();
    await jest.advanceTimersByTimeAsync(0);
  }

  it('removes the token from the server once', async () => {
    await resumeWithPermission('denied');

    expect(listRequests('DELETE /devices')).toHaveLength(1);
  });

  it('removes a token whose registration got no response', async () => {
    mockRoute('POST /devices').timeout();
    await resumeWithPermission('granted');

    await resumeWithPermission('denied');

    expect(listRequests('DELETE /devices')).toHaveLength(2);
  });

  it('registers the same token again once they are turned on', async () => {
    await resumeWithPermission('granted');

    await waitFor(() => expect(listRegisteredTokens()).toEqual(['device-token', 'device-token']));
  });
});
