import '../../test/resetState';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { enqueueItems, enqueueOrMergeItem, loadQueue, unloadQueue, useQueueStore } from './offlineQueue';

function listPayloads() {
  return useQueueStore.getState().items.map((item) => item.payload);
}

async function reloadQueue(accountId) {
  await unloadQueue();
  await loadQueue(accountId);
}

beforeEach(() => loadQueue('first'));

it('stores concurrent calls in order', async () => {
  await Promise.all([enqueueItems('note', ['a', 'b']), enqueueItems('note', ['c'])]);

  await reloadQueue('first');

  expect(listPayloads()).toEqual(['a', 'b', 'c']);
});

it('continues the sequence after a restart', async () => {
  await enqueueItems('note', ['a', 'b']);
  await reloadQueue('first');

  await enqueueItems('note', ['c']);

  expect(useQueueStore.getState().items.map((item) => item.sequence)).toEqual([1, 2, 3]);
});

it('hides one account’s items from another', async () => {
  await enqueueItems('note', ['a']);

  await reloadQueue('second');

  expect(listPayloads()).toEqual([]);
});

it('evicts the cache when storage is full', async () => {
  await AsyncStorage.setItem('cache:first', '{}');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await enqueueItems('note', ['a']);
  await reloadQueue('first');

  expect(await AsyncStorage.getItem('cache:first')).toBeNull();
  expect(listPayloads()).toEqual(['a']);
});

it('rejects and queues nothing when storage stays full', async () => {
  const error = new Error('SQLITE_FULL');
  AsyncStorage.setItem.mockRejectedValueOnce(error).mockRejectedValueOnce(error);

  await expect(enqueueItems('note', ['a'])).rejects.toMatchObject({ code: 'STORAGE_FAILED' });

  expect(listPayloads()).toEqual([]);
});

it('never merges into the first item of a type, which may be in flight behind a blocked item', async () => {
  await enqueueItems('log', ['blocked']);

  for (const payload of ['a', 'b', 'c']) {
    await enqueueOrMergeItem('note', payload, (lastPayload) => lastPayload + payload);
  }

  expect(listPayloads()).toEqual(['blocked', 'a', 'bc']);
});
