import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { listRequests, mockAttendanceSave, mockData, mockRoute } from '../../../test/apiMock';
import { setOnline } from '../../../test/device';
import { buildAccount, buildPlayer, buildSession } from '../../../test/records';
import { renderApp, restartApp } from '../../../test/renderApp';
import { waitForEmptyQueue } from '../../../test/requests';
import { submitSignInForm } from '../../../test/signIn';
import { useQueueStore } from '../../services/offlineQueue';
import { enqueueAttendanceChanges } from '../attendance/queueItems';

function queueReports(reportCount) {
  const change = { session: buildSession(), player: buildPlayer(), status: 'excused', source: 'family' };
  return enqueueAttendanceChanges(Array(reportCount).fill(change));
}

function listQueuedIds() {
  return useQueueStore.getState().items.map(({ id }) => id);
}

function listSentIds() {
  return listRequests('POST /attendance').flatMap(({ body }) => body.attendance_updates.map(({ id }) => id));
}

async function renderOfflineWithQueue(reportCount) {
  setOnline(false);
  const adapters = await renderApp({ account: buildAccount() });
  await queueReports(reportCount);
  return { adapters, queuedIds: listQueuedIds() };
}

function runWithFullStorage(work) {
  return AsyncStorage.setItem.withImplementation(() => Promise.reject(new Error('SQLITE_FULL')), work);
}

describe('a full queue', () => {
  it('repeats only the unanswered request when the app is killed while sending', async () => {
    const { adapters, queuedIds } = await renderOfflineWithQueue(4000);
    let sendLateResponse;
    mockRoute('POST /attendance').reply(() => new Promise((resolve) => (sendLateResponse = resolve)));
    setOnline(true);
    await waitFor(() => expect(listRequests('POST /attendance')).toHaveLength(1));
    mockAttendanceSave();

    await restartApp(adapters);
    sendLateResponse([504]);

    await waitForEmptyQueue();
    expect(listSentIds()).toEqual([...queuedIds.slice(0, 500), ...queuedIds]);
  });

  it('stays unchanged by a write that Android could not read back', async () => {
    const { adapters, queuedIds } = await renderOfflineWithQueue(4000);

    await expect(queueReports(3000)).rejects.toMatchObject({ code: 'QUEUE_FULL' });

    await restartApp(adapters);
    expect(listQueuedIds()).toEqual(queuedIds);
  });
});

describe('with AsyncStorage full', () => {
  it('the restarted app sends its stored queue once', async () => {
    const { adapters, queuedIds } = await renderOfflineWithQueue(3);
    mockAttendanceSave();

    await runWithFullStorage(async () => {
      await restartApp(adapters);
      setOnline(true);
      await waitForEmptyQueue();
    });

    expect(listSentIds()).toEqual(queuedIds);
  });

  it('sign-in names the cause', async () => {
    mockData('POST /auth/login', { token: 'new-token', account: buildAccount() });
    await renderApp();

    await runWithFullStorage(async () => {
      submitSignInForm();

      expect(await screen.findByText(/^This couldn’t be saved on your phone/)).toBeOnTheScreen();
    });
  });
});
