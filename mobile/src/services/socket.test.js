import '../../test/resetState';
import { QueryObserver } from '@tanstack/react-query';
import { createFakeRealtime } from '../../../dev/fakeRealtime';
import { queryClient } from './queryClient';
import { startSocket } from './socket';

const RESOURCES = ['announcement-recipients', 'me', 'notifications', 'players', 'sessions'];
const FETCH_DURATION_MS = 200;

let realtime;
let stopSocket;

function listInvalidatedResources() {
  return RESOURCES.filter((resource) => queryClient.getQueryState([resource]).isInvalidated);
}

function fetchSlowly() {
  return new Promise((resolve) => setTimeout(() => resolve([{ id: 'monday' }]), FETCH_DURATION_MS));
}

beforeEach(() => {
  RESOURCES.forEach((resource) => queryClient.setQueryData([resource], []));
  realtime = createFakeRealtime();
  stopSocket = startSocket(realtime, 'token');
});

afterEach(() => {
  stopSocket();
});

it.each([
  ['session.changed', ['notifications', 'players', 'sessions']],
  ['group.changed', ['notifications']],
  ['post.changed', ['notifications']],
  ['tournament.changed', ['notifications']],
  ['announcement.read', ['announcement-recipients']],
  ['notification.new', ['notifications']],
  ['account.changed', RESOURCES],
])('on %s, invalidates %j', (event, expectedResources) => {
  realtime.emitEvent(event);

  expect(listInvalidatedResources()).toEqual(expectedResources);
});

it.each(['callups', 'posts', 'programme'])(
  'on player.changed, invalidates the names and photos in %s',
  (resource) => {
    queryClient.setQueryData([resource], []);

    realtime.emitEvent('player.changed');

    expect(queryClient.getQueryState([resource]).isInvalidated).toBe(true);
  },
);

it('on attendance.changed, invalidates only the queries that hold the session', () => {
  queryClient.setQueryData(['sessions', 'first week'], [{ id: 'monday' }]);
  queryClient.setQueryData(['sessions', 'second week'], [{ id: 'next monday' }]);

  realtime.emitEvent('attendance.changed', { session_id: 'monday' });
  jest.advanceTimersByTime(50);

  expect(queryClient.getQueryState(['sessions', 'first week']).isInvalidated).toBe(true);
  expect(queryClient.getQueryState(['sessions', 'second week']).isInvalidated).toBe(false);
});

it('on attendance.changed, invalidates the profiles that count attendance', () => {
  queryClient.setQueryData(['players', 'detail', 'lea'], { id: 'lea' });

  realtime.emitEvent('attendance.changed', { session_id: 'monday' });
  jest.advanceTimersByTime(50);

  expect(queryClient.getQueryState(['players', 'detail', 'lea']).isInvalidated).toBe(true);
});

it('refetches once for a burst of attendance.changed events', () => {
  const sessions = [{ id: 'monday' }, { id: 'tuesday' }, { id: 'friday' }];
  const queryFn = jest.fn(async () => sessions);
  const observer = new QueryObserver(queryClient, {
    queryKey: ['sessions', 'week'],
    queryFn,
    initialData: sessions,
  });
  const unsubscribe = observer.subscribe(() => {});

  sessions.forEach(({ id }) => realtime.emitEvent('attendance.changed', { session_id: id }));
  jest.advanceTimersByTime(50);
  unsubscribe();

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('on attendance.changed during a first fetch, fetches again', async () => {
  const queryFn = jest.fn(fetchSlowly);
  const observer = new QueryObserver(queryClient, { queryKey: ['sessions', 'week'], queryFn });
  const unsubscribe = observer.subscribe(() => {});

  realtime.emitEvent('attendance.changed', { session_id: 'monday' });
  await jest.advanceTimersByTimeAsync(3 * FETCH_DURATION_MS);
  unsubscribe();

  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('on an event during a prefetch, invalidates its result', async () => {
  queryClient.prefetchQuery({ queryKey: ['sessions', 'week'], queryFn: fetchSlowly });

  realtime.emitEvent('session.changed');
  await jest.advanceTimersByTimeAsync(2 * FETCH_DURATION_MS);

  expect(queryClient.getQueryState(['sessions', 'week']).isInvalidated).toBe(true);
});

it('invalidates every query after a reconnection', () => {
  realtime.reconnectSockets();

  expect(listInvalidatedResources()).toEqual(RESOURCES);
});

it('rechecks the account when the server closes the socket', () => {
  realtime.closeSockets();

  expect(listInvalidatedResources()).toEqual(['me']);
});

it('reopens a socket that the server closed', () => {
  realtime.closeSockets();

  jest.advanceTimersByTime(15_000);

  expect(realtime.listConnectedTokens()).toEqual(['token']);
});

it('stays closed once stopped', () => {
  stopSocket();

  jest.advanceTimersByTime(15_000);

  expect(realtime.listConnectedTokens()).toEqual([]);
});

describe('a stale query that is shown while the socket opens', () => {
  const queryFn = jest.fn(async () => []);
  let socket;
  let unsubscribe;

  beforeEach(() => {
    stopSocket();
    queryFn.mockClear();
    socket = realtime.createSocket().disconnect();
    stopSocket = startSocket({ createSocket: () => socket }, 'token');
    unsubscribe = new QueryObserver(queryClient, { queryKey: ['me'], queryFn, staleTime: 0 }).subscribe(
      () => {},
    );
  });

  afterEach(() => unsubscribe());

  it('is fetched once, when the socket connects', async () => {
    socket.connect();
    await jest.advanceTimersByTimeAsync(2_000);

    expect(queryFn).toHaveBeenCalledTimes(1);
  });

  it('is fetched after 2 s if the socket does not connect', async () => {
    expect(queryFn).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(2_000);

    expect(queryFn).toHaveBeenCalledTimes(1);
  });
});
