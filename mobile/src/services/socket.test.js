import '../../test/resetState';
import { createFakeRealtime } from '../../../dev/fakeRealtime';
import { queryClient } from './queryClient';
import { startSocket } from './socket';

const RESOURCES = ['attendance', 'me', 'notifications', 'sessions'];

let realtime;
let stopSocket;

function listInvalidatedResources() {
  return RESOURCES.filter((resource) => queryClient.getQueryState([resource]).isInvalidated);
}

beforeEach(() => {
  jest.useFakeTimers();
  RESOURCES.forEach((resource) => queryClient.setQueryData([resource], []));
  realtime = createFakeRealtime();
  stopSocket = startSocket(realtime, 'token');
});

afterEach(() => {
  stopSocket();
  jest.useRealTimers();
});

it.each([
  ['attendance.changed', ['attendance', 'sessions']],
  ['session.changed', ['attendance', 'sessions']],
  ['notification.new', ['notifications']],
  ['account.changed', RESOURCES],
])('on %s, invalidates %j', (event, expectedResources) => {
  realtime.emitEvent(event);

  expect(listInvalidatedResources()).toEqual(expectedResources);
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
