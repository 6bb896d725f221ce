import '../../test/resetState';
import { setAppState, setOnline } from '../../test/device';
import { useAccountStore } from './accountStore';
import { ApiError } from './ApiError';
import { restoreCache } from './cachePersistence';
import { startConnectivity } from './connectivity';
import { enqueueItems, loadQueue, useQueueStore } from './offlineQueue';
import { queryClient } from './queryClient';
import { startQueueReplay } from './queueReplay';

let handler;
let stopFunctions;

function listPayloads(items) {
  return items.map((item) => item.payload);
}

function listSentBatches() {
  return handler.sendItems.mock.calls.map(([items]) => listPayloads(items));
}

async function enqueueAndReplay(payloads, type = 'note') {
  await enqueueItems(type, payloads);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  handler = { maxBatchSize: 3, sendItems: jest.fn(async (items) => items), updateCache: jest.fn() };
  await loadQueue('first');
  stopFunctions = [
    startConnectivity('https://tamis.test'),
    startQueueReplay({ note: handler, log: handler }),
  ];
});

afterEach(() => {
  stopFunctions.forEach((stop) => stop());
});

it('sends nothing while offline', async () => {
  setOnline(false);

  await enqueueAndReplay(['a']);

  expect(listSentBatches()).toEqual([]);
});

it('replays in order on reconnection, in batches of one type', async () => {
  setOnline(false);
  await enqueueItems('note', ['a', 'b', 'c', 'd']);
  await enqueueItems('log', ['e']);
  await enqueueItems('note', ['f']);

  setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentBatches()).toEqual([['a', 'b', 'c'], ['d'], ['e'], ['f']]);
});

it.each([
  [401, 'UNAUTHENTICATED'],
  [403, 'ACCOUNT_SUSPENDED'],
  [408, 'REQUEST_TIMEOUT'],
  [429, 'RATE_LIMITED'],
  [500, 'INTERNAL_ERROR'],
  [null, 'TIMEOUT'],
  [null, 'NETWORK_ERROR'],
])('keeps the item after %s %s', async (status, code) => {
  handler.sendItems.mockRejectedValue(new ApiError({ status, code }));

  await enqueueAndReplay(['a']);

  expect(useQueueStore.getState()).toMatchObject({ items: [{ payload: 'a' }], refusals: [] });
});

it.each([
  [403, 'FORBIDDEN'],
  [404, 'NOT_FOUND'],
  [409, 'THREAD_CLOSED'],
])('refuses the item after %s %s', async (status, code) => {
  handler.sendItems.mockRejectedValue(new ApiError({ status, code }));

  await enqueueAndReplay(['a']);

  expect(useQueueStore.getState()).toMatchObject({ items: [], refusals: [{ payload: 'a', code }] });
});

it('doubles the retry delay up to 30 seconds', async () => {
  const startTime = Date.now();
  const attemptSeconds = [];
  handler.sendItems.mockImplementation(async () => {
    attemptSeconds.push((Date.now() - startTime) / 1000);
    throw new ApiError({ code: 'TIMEOUT' });
  });

  await enqueueAndReplay(['a']);
  await jest.advanceTimersByTimeAsync(100_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

it('retries at once on return to the foreground', async () => {
  handler.sendItems.mockRejectedValueOnce(new ApiError({ code: 'TIMEOUT' }));
  await enqueueAndReplay(['a']);

  setAppState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(useQueueStore.getState().items).toEqual([]);
});

it('turns an entry’s error into a refusal', async () => {
  handler.sendItems.mockResolvedValue([{}, { error: { code: 'SESSION_CANCELLED' } }]);

  await enqueueAndReplay(['a', 'b']);

  expect(useQueueStore.getState()).toMatchObject({
    items: [],
    refusals: [{ payload: 'b', code: 'SESSION_CANCELLED' }],
  });
});

it('refuses only the item that makes a whole request invalid', async () => {
  handler.sendItems.mockImplementation(async (items) => {
    if (listPayloads(items).includes('b')) {
      throw new ApiError({ status: 422, code: 'VALIDATION_FAILED' });
    }
    return items;
  });

  await enqueueAndReplay(['a', 'b', 'c']);

  expect(useQueueStore.getState()).toMatchObject({
    items: [],
    refusals: [{ payload: 'b', code: 'VALIDATION_FAILED' }],
  });
});

it('keeps an accepted item pending until the cache is updated', async () => {
  handler.updateCache.mockReturnValue(new Promise(() => {}));

  await enqueueAndReplay(['a']);

  expect(handler.updateCache).toHaveBeenCalledTimes(1);
  expect(listPayloads(useQueueStore.getState().items)).toEqual(['a']);
});

it('has stored the result of an item that has left the queue', async () => {
  useAccountStore.setState({ account: { id: 'first' } });
  handler.updateCache = (results) => queryClient.setQueryData(['notes'], listPayloads(results));
  await enqueueAndReplay(['a']);

  queryClient.clear();
  await restoreCache('first');

  expect(queryClient.getQueryData(['notes'])).toEqual(['a']);
});

it('sends the items that follow a blocked item', async () => {
  handler.isBlocked = ({ payload }) => payload === 'a';

  await enqueueAndReplay(['a', 'b']);

  expect(listSentBatches()).toEqual([['b']]);
});

it('records no refusal for a silent handler', async () => {
  handler.isSilent = true;
  handler.sendItems.mockRejectedValue(new ApiError({ status: 404, code: 'NOT_FOUND' }));

  await enqueueAndReplay(['a']);

  expect(useQueueStore.getState()).toMatchObject({ items: [], refusals: [] });
});
