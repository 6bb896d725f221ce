import {
  listStoredAccountIds,
  readAccountState,
  removeAccountState,
  useAccountStore,
  writeAccountState,
} from '../../services/accountStore';
import { createMutex, ignoreError } from '../../services/async';
import { removePersistedCache, restoreCache, startCachePersistence } from '../../services/cachePersistence';
import { deleteDrafts, loadDrafts } from '../../services/drafts';
import { clearFileCaches } from '../../services/localFiles';
import { loadQueue, unloadQueue } from '../../services/offlineQueue';
import { queryClient } from '../../services/queryClient';
import { startQueueReplay } from '../../services/queueReplay';
import { startSocket } from '../../services/socket';
import { deleteStoredUploads, loadUploads, unloadUploads } from '../../services/uploadQueue';
import { startUploadWorker } from '../../services/uploadWorker';
import { startAccessWatch } from '../me/accessWatch';
import { startAccountRefresh } from '../me/accountRefresh';
import { startLocaleSync } from '../me/language';
import { startDeviceRegistration } from '../notifications/deviceRegistration';
import { QUEUE_HANDLERS } from '../sync/queueHandlers';
import { UPLOAD_HANDLERS } from '../sync/uploadHandlers';
import { startSessionPrefetch } from '../today/sessionPrefetch';
import { addPendingRevocation, sendPendingRevocations } from './tokenRevocation';

const CREDENTIALS_KEY = 'credentials';

const runExclusive = createMutex();
let stopFunctions = [];

export function stopAccountServices() {
  stopFunctions.forEach((stop) => stop());
  stopFunctions = [];
}

// An activation link can be open while another account is signed in, and outlives that account.
function removeAccountQueries() {
  queryClient.removeQueries({ predicate: (query) => query.queryKey[0] !== 'invitation' });
}

async function startAccountServices(adapters, state) {
  // Android remounts the app when it recreates the activity, possibly before the previous start has finished.
  stopAccountServices();
  removeAccountQueries();
  await Promise.all([
    restoreCache(state.account.id),
    loadDrafts(state.account.id),
    loadQueue(state.account.id),
    loadUploads(adapters.fileSystem, state.account.id),
  ]);
  useAccountStore.setState(state);
  stopFunctions = [
    useAccountStore.subscribe((nextState) => writeAccountState(nextState).catch(ignoreError)),
    startCachePersistence(),
    // Before any query is observed, because an opening socket defers refetches.
    startSocket(adapters.realtime, state.token),
    startAccountRefresh(),
    startAccessWatch(adapters.fileSystem),
    startLocaleSync(),
    startQueueReplay(QUEUE_HANDLERS),
    startUploadWorker(adapters.fileSystem, UPLOAD_HANDLERS),
    startSessionPrefetch(),
    startDeviceRegistration(adapters.pushNotifications),
  ];
}

// Waits for storage only, so that signing out works offline. No failed step skips another.
async function removeAccountData({ fileSystem, pushNotifications }, accountId) {
  pushNotifications.unregisterDevice();
  await Promise.allSettled([
    removePersistedCache(accountId),
    deleteDrafts(accountId),
    clearFileCaches(fileSystem),
    fileSystem.clearTemporaryFiles(),
  ]);
  // Last, so that the next launch finds the account and starts again if the app is ended meanwhile.
  await removeAccountState(accountId).catch(ignoreError);
}

async function removeStoredAccount(adapters, { token, accountId }) {
  const { secureStore } = adapters;
  await Promise.allSettled([
    addPendingRevocation(secureStore, token),
    secureStore.removeItem(CREDENTIALS_KEY),
  ]);
  await removeAccountData(adapters, accountId);
  sendPendingRevocations(secureStore).catch(ignoreError);
}

async function removeCurrentAccount(adapters, signOutCode) {
  const { token, account, signInCount } = useAccountStore.getState();
  if (!token) {
    return;
  }
  stopAccountServices();
  useAccountStore.setState({ ...useAccountStore.getInitialState(), signInCount, signOutCode });
  await Promise.all([unloadQueue(), unloadUploads()]);
  await removeStoredAccount(adapters, { token, accountId: account.id });
  removeAccountQueries();
}

/** Signs the last account back in from storage, without the network. */
export function restoreSignIn(adapters) {
  return runExclusive(async () => {
    const credentials = await adapters.secureStore.readJson(CREDENTIALS_KEY);
    if (!credentials) {
      // An account outlives its credentials if a sign-out was interrupted, or Android lost its Keystore key.
      const accountIds = await listStoredAccountIds();
      await Promise.all(accountIds.map((accountId) => removeAccountData(adapters, accountId)));
      return;
    }
    const accountState = await readAccountState(credentials.accountId);
    if (accountState) {
      await startAccountServices(adapters, { ...accountState, token: credentials.token });
    } else {
      // The iOS Keychain outlives an uninstall; a reinstalled app starts signed out.
      await removeStoredAccount(adapters, credentials);
    }
  });
}

/** Signs `account` in, after signing out the account that is signed in, if any. */
export function signIn(adapters, { token, account }) {
  return runExclusive(async () => {
    await removeCurrentAccount(adapters, null);
    await writeAccountState({ account });
    await adapters.secureStore.writeJson(CREDENTIALS_KEY, { token, accountId: account.id });
    const signInCount = useAccountStore.getState().signInCount + 1;
    await startAccountServices(adapters, { token, account, signInCount, signOutCode: null });
    sendPendingRevocations(adapters.secureStore).catch(ignoreError);
  });
}

/** `signOutCode` is the server's error code when the server, not the user, ended the sign-in. */
export function signOut(adapters, signOutCode = null) {
  const { token, account } = useAccountStore.getState();
  return runExclusive(async () => {
    // Another account may have signed in while this call waited for the mutex.
    if (!token || token !== useAccountStore.getState().token) {
      return;
    }
    await removeCurrentAccount(adapters, signOutCode);
    // Only a user who chose to sign out has been warned that unsent files are lost.
    if (signOutCode === null) {
      await deleteStoredUploads(account.id);
    }
  });
}
